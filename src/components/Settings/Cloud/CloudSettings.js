import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {SwitchRow} from 'common/List/SwitchRow';
import {LoadingState} from 'common/Progress/LoadingState';
import {ScrollPage} from 'common/Screen/ScrollPage';
import {useServices} from 'hooks/useServices';
import {getErrorMessage} from 'localization/i18n';
import {selectCloud} from 'store/cloud/cloudSelectors';
import {
  syncDirectoryChangeRequested,
  syncRequested,
  syncToggleRequested,
} from 'store/cloud/cloudSlice';
import {selectProjects} from 'store/projects/projectsSelectors';
import {useStyles} from '../styles';
import {PausedProjectBanner} from './PausedProjectBanner';
import {ProjectSyncRow} from './ProjectSyncRow';
import {useCloudRefresh} from './useCloudRefresh';

export const CloudSettings = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {usesSyncDirectory} = useServices().cloud;
  const {isAvailable, isEnabled, isSyncRunning, syncDirectoryName, syncError} =
    useSelector(selectCloud);
  const projects = useSelector(selectProjects) ?? [];
  const isInUse =
    isEnabled || projects.some(project => project.storage === 'cloud');
  const textKey = usesSyncDirectory ? 'cloud.syncDirectory' : 'cloud.iCloud';
  useCloudRefresh();

  if (isAvailable === null) {
    return <LoadingState />;
  }
  return (
    <ScrollPage>
      {isAvailable && syncError && (
        <Banner
          tone="danger"
          message={getErrorMessage(syncError)}
          style={styles.banner}
        />
      )}
      {projects.map(project => (
        <PausedProjectBanner key={project.id} project={project} />
      ))}
      <ListGroup
        footer={t(
          isAvailable ? `${textKey}Footer` : `${textKey}UnavailableFooter`,
        )}>
        <SwitchRow
          title={t('cloud.cloudSync')}
          subtitle={t(
            isAvailable ? `${textKey}Hint` : 'errors.CLOUD_UNAVAILABLE',
          )}
          value={isEnabled}
          disabled={!isAvailable}
          onValueChange={value => dispatch(syncToggleRequested(value))}
        />
        {syncDirectoryName !== null && (
          <ListRow
            title={t('cloud.syncDirectory')}
            subtitle={syncDirectoryName}
            hasChevron
            onPress={() => dispatch(syncDirectoryChangeRequested())}
          />
        )}
      </ListGroup>
      {projects.length > 0 && (
        <ListGroup title={t('cloud.projects')}>
          {projects.map(project => (
            <ProjectSyncRow key={project.id} project={project} />
          ))}
        </ListGroup>
      )}
      {isInUse && (
        <Button
          label={t('cloud.syncNow')}
          icon="sync"
          isBusy={isSyncRunning}
          onPress={() => dispatch(syncRequested())}
        />
      )}
    </ScrollPage>
  );
};
