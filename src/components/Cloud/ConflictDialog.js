import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Dialog} from 'common/Dialog/Dialog';
import {DiffView} from 'common/DiffView/DiffView';
import {ErrorState} from 'common/EmptyState/ErrorState';
import {Icon} from 'common/Icon/Icon';
import {LoadingState} from 'common/Progress/LoadingState';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {useOpenProjectFiles} from 'hooks/useOpenProjectFiles';
import {useServices} from 'hooks/useServices';
import {formatFileSize, formatRelativeTime} from 'localization/formatters';
import {readConflictVersions} from 'services/cloud/conflictCopies';
import {getOriginalPath} from 'services/cloud/conflictNames';
import {
  comparisonClosed,
  conflictResolutionRequested,
} from 'store/cloud/cloudSlice';
import {READING_WIDTH} from 'theme/tokens';
import {getBaseName} from 'utils/paths';
import {useStyles} from './styles';

const VersionSummary = ({path, version, icon, color}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.version}>
      <Icon name={icon} color={color} />
      <View style={styles.versionText}>
        <AppText weight="medium" numberOfLines={1} ellipsizeMode="middle">
          {getBaseName(path)}
        </AppText>
        <AppText variant="small" color="textMuted">
          {version
            ? t('cloud.conflict.details', {
                size: formatFileSize(version.size),
                time: formatRelativeTime(version.modifiedAt),
              })
            : t('cloud.conflict.missing')}
        </AppText>
      </View>
    </View>
  );
};

/** Shows how a conflict copy differs from its original, and keeps either one. */
export const ConflictDialog = ({isVisible, conflictPath}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {documents} = useServices();
  const files = useOpenProjectFiles();
  const originalPath = getOriginalPath(conflictPath);
  const {
    value: versions,
    error,
    isLoading,
    retry,
  } = useAsyncValue(
    useCallback(async () => {
      await documents.flushDocuments();
      return readConflictVersions(files, conflictPath);
    }, [documents, files, conflictPath]),
  );
  const {original, copy} = versions ?? {};

  const createKeepAction = ({path}) => ({
    label: t('cloud.conflict.keepNamed', {name: getBaseName(path)}),
    onPress: () => {
      dispatch(comparisonClosed());
      dispatch(
        conflictResolutionRequested({
          conflictPath,
          keepsCopy: path === conflictPath,
          isConfirmed: true,
        }),
      );
    },
  });

  return (
    <Dialog
      isVisible={isVisible}
      title={t('cloud.conflict.title')}
      width={READING_WIDTH}
      actions={copy && [original, copy].filter(Boolean).map(createKeepAction)}
      onClose={() => dispatch(comparisonClosed())}>
      {isLoading && <LoadingState />}
      {error && (
        <ErrorState
          title={t('cloud.conflict.loadFailed')}
          error={error}
          onRetry={retry}
        />
      )}
      {versions && (
        <>
          <VersionSummary
            path={originalPath}
            version={original}
            icon="minus-box-outline"
            color="danger"
          />
          <VersionSummary
            path={conflictPath}
            version={copy}
            icon="plus-box-outline"
            color="success"
          />
          <DiffView
            path={originalPath}
            oldText={original?.text ?? ''}
            newText={copy?.text ?? ''}
            status={original?.status ?? copy?.status}
          />
        </>
      )}
    </Dialog>
  );
};
