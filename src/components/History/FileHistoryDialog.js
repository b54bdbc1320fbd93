import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {IconButton} from 'common/Button/IconButton';
import {Dialog} from 'common/Dialog/Dialog';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {ErrorState} from 'common/EmptyState/ErrorState';
import {ListRow} from 'common/List/ListRow';
import {LoadingState} from 'common/Progress/LoadingState';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {useLayout} from 'hooks/useLayout';
import {useServices} from 'hooks/useServices';
import {formatFileSize} from 'localization/formatters';
import {selectFileHistory} from 'store/history/historySelectors';
import {fileHistoryClosed} from 'store/history/historySlice';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {getBaseName} from 'utils/paths';
import {formatVersionTime} from './formatVersionTime';
import {useStyles} from './styles';
import {VersionDetail} from './VersionDetail';

const MAX_DIALOG_WIDTH = 920;
const WINDOW_MARGIN = 24;

const VersionList = ({versions, selectedVersion, onSelect, style}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <FlatList
      data={versions}
      extraData={selectedVersion}
      style={style}
      contentContainerStyle={styles.list}
      renderItem={({item: version}) => (
        <ListRow
          title={t(`history.reasons.${version.reason}`)}
          subtitle={`${formatVersionTime(version.createdAt)} · ${formatFileSize(version.size)}`}
          isSelected={version === selectedVersion}
          hasChevron={!selectedVersion}
          style={styles.row}
          onPress={() => onSelect(version)}
        />
      )}
    />
  );
};

/** The list beside the chosen version, or in the compact layout one after the other. */
const VersionBrowser = ({versions, onRestored}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isCompact} = useLayout();
  const [chosenVersion, setChosenVersion] = useState(null);
  const version = chosenVersion ?? (isCompact ? null : versions[0]);
  const detail = version && (
    <VersionDetail key={version.id} version={version} onRestored={onRestored} />
  );

  if (!isCompact) {
    return (
      <View style={styles.columns}>
        <VersionList
          versions={versions}
          selectedVersion={version}
          style={styles.listColumn}
          onSelect={setChosenVersion}
        />
        <View style={styles.column}>{detail}</View>
      </View>
    );
  }
  if (!version) {
    return <VersionList versions={versions} onSelect={setChosenVersion} />;
  }
  return (
    <>
      <View style={styles.detailHeader}>
        <IconButton
          icon="chevron-left"
          color="text"
          label={t('common.back')}
          onPress={() => setChosenVersion(null)}
        />
        <AppText weight="medium" style={styles.column}>
          {formatVersionTime(version.createdAt)}
        </AppText>
      </View>
      {detail}
    </>
  );
};

const HistoryContent = ({path, onRestored}) => {
  const {t} = useTranslation();
  const {history} = useServices();
  const projectId = useSelector(selectOpenProjectId);
  const {
    value: versions,
    error,
    retry,
  } = useAsyncValue(
    useCallback(
      () => history.listVersions(projectId, path),
      [history, projectId, path],
    ),
  );

  if (error) {
    return (
      <ErrorState
        title={t('history.loadFailed')}
        error={error}
        onRetry={retry}
      />
    );
  }
  if (!versions) {
    return <LoadingState />;
  }
  return versions.length > 0 ? (
    <VersionBrowser versions={versions} onRestored={onRestored} />
  ) : (
    <EmptyState
      icon="history"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    />
  );
};

/** Shows the file that `fileHistoryOpened` names. */
export const FileHistoryDialog = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {width} = useLayout();
  const {isVisible, path, key} = useSelector(selectFileHistory);
  const closeDialog = () => dispatch(fileHistoryClosed());

  return (
    <Dialog
      isFullHeight
      width={Math.min(MAX_DIALOG_WIDTH, width - 2 * WINDOW_MARGIN)}
      title={t('history.title', {name: getBaseName(path ?? '')})}
      isVisible={isVisible}
      onClose={closeDialog}>
      <HistoryContent key={key} path={path} onRestored={closeDialog} />
    </Dialog>
  );
};
