import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {FileIcon} from 'common/Icon/FileIcon';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {ScrollPage} from 'common/Screen/ScrollPage';
import {useTrashItems} from 'components/RecentlyDeleted/useTrashItems';
import {useServices} from 'hooks/useServices';
import {formatFileSize, formatRelativeTime} from 'localization/formatters';
import {
  MAX_HISTORY_MEGABYTES,
  MAX_VERSION_AGE_DAYS,
  MAX_VERSION_MEGABYTES,
  MAX_VERSIONS_PER_FILE,
  PERIODIC_INTERVAL_MINUTES,
} from 'services/history/historyLimits';
import {RETENTION_DAYS} from 'services/trash/trashItems';
import {fileHistoryOpened, trashOpened} from 'store/history/historySlice';
import {selectOpenProject} from 'store/projects/projectsSelectors';

const MAX_RECENT_FILE_COUNT = 30;

/** Reads the usage, and the project's files that have versions, each time the page shows. */
function useHistoryOverview(projectId) {
  const {history, prompts} = useServices();
  const [overview, setOverview] = useState({usage: null, recentFiles: []});
  const reloadOverview = useCallback(() => {
    Promise.all([
      history.records.getUsage(),
      history.records.listRecentFiles(projectId, MAX_RECENT_FILE_COUNT),
    ]).then(
      ([usage, recentFiles]) => setOverview({usage, recentFiles}),
      error => prompts.showError(error),
    );
  }, [history, prompts, projectId]);
  useFocusEffect(reloadOverview);
  return {...overview, reloadOverview};
}

export const HistorySettings = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {history, prompts} = useServices();
  const project = useSelector(selectOpenProject);
  const {usage, recentFiles, reloadOverview} = useHistoryOverview(
    project?.id ?? null,
  );
  const {items} = useTrashItems();

  const clearHistory = async () => {
    const isConfirmed = await prompts.confirm({
      title: t('history.clearTitle'),
      message: t('history.clearMessage'),
      label: t('history.clearConfirm'),
    });
    if (isConfirmed) {
      await history.clearVersions();
      reloadOverview();
      prompts.showToast(t('history.cleared'));
    }
  };

  return (
    <ScrollPage>
      <ListGroup footer={t('trash.retention', {count: RETENTION_DAYS})}>
        <ListRow
          hasChevron
          title={t('trash.title')}
          value={items && t('trash.itemCount', {count: items.length})}
          onPress={() => dispatch(trashOpened())}
        />
      </ListGroup>
      <ListGroup
        title={t('commands.showFileHistory')}
        footer={t('history.limits', {
          minutes: PERIODIC_INTERVAL_MINUTES,
          versionCount: MAX_VERSIONS_PER_FILE,
          megabytes: MAX_VERSION_MEGABYTES,
        })}>
        <ListRow
          title={t('history.keptFor')}
          value={t('history.days', {count: MAX_VERSION_AGE_DAYS})}
        />
        <ListRow
          title={t('history.spaceUsed')}
          subtitle={
            usage && t('history.versionCount', {count: usage.versionCount})
          }
          value={
            usage &&
            t('history.usage', {
              size: formatFileSize(usage.byteCount),
              megabytes: MAX_HISTORY_MEGABYTES,
            })
          }
        />
        <ListRow
          title={t('history.clear')}
          titleColor="danger"
          disabled={!usage?.versionCount}
          onPress={() =>
            clearHistory().catch(error => prompts.showError(error))
          }
        />
      </ListGroup>
      {project && recentFiles.length > 0 && (
        <ListGroup title={t('history.recentFiles', {name: project.name})}>
          {recentFiles.map(({path, versionCount, createdAt}) => (
            <ListRow
              key={path}
              hasChevron
              leading={<FileIcon path={path} />}
              title={path}
              subtitle={`${t('history.versionCount', {count: versionCount})} · ${formatRelativeTime(createdAt)}`}
              onPress={() => dispatch(fileHistoryOpened(path))}
            />
          ))}
        </ListGroup>
      )}
    </ScrollPage>
  );
};
