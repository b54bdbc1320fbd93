import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {ErrorState} from 'common/EmptyState/ErrorState';
import {LoadingState} from 'common/Progress/LoadingState';
import {getErrorMessage} from 'localization/i18n';
import {statusRefreshRequested} from 'store/git/gitSlice';
import {useGitOperation} from './useGitOperation';

/** Stands in for data of the repository that is still loading, or that failed with `error`. */
export const ReadFallback = ({error}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const runOperation = useGitOperation();

  if (!error) {
    return <LoadingState />;
  }
  if (error.code === 'GIT_INDEX_DAMAGED') {
    return (
      <EmptyState
        icon="wrench-outline"
        iconColor="warning"
        title={t('git.loadFailed')}
        message={getErrorMessage(error)}
        actions={[
          {
            label: t('git.rebuildIndex'),
            onPress: () => runOperation('rebuildIndex'),
          },
        ]}
      />
    );
  }
  return (
    <ErrorState
      title={t('git.loadFailed')}
      error={error}
      onRetry={() => dispatch(statusRefreshRequested())}
    />
  );
};
