import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Header} from 'common/Header/Header';
import {LoadingState} from 'common/Progress/LoadingState';
import {useIsTypingInShortWindow} from 'hooks/useIsTypingInShortWindow';
import {
  selectGitStatus,
  selectGitTab,
  selectStatusError,
  selectStatusVersion,
} from 'store/git/gitSelectors';
import {screenHidden, screenShown} from 'store/git/gitSlice';
import {BranchesTab} from './Branches/BranchesTab';
import {ChangesTab} from './Changes/ChangesTab';
import {GitHeader} from './GitHeader';
import {HeadBanner, OperationErrorBanner, RemoteProgress} from './GitNotices';
import {GraphTab} from './Graph/GraphTab';
import {ReadFallback} from './ReadFallback';
import {StashTab} from './Stash/StashTab';
import {useGitOperation, useIsOperationRunning} from './useGitOperation';

const TAB_COMPONENTS = {
  changes: ChangesTab,
  branches: BranchesTab,
  stash: StashTab,
  graph: GraphTab,
};

const MissingStatus = () => {
  const {t} = useTranslation();
  const runOperation = useGitOperation();
  const error = useSelector(selectStatusError);
  const hasLoaded = useSelector(selectStatusVersion) > 0;
  const isBusy = useIsOperationRunning('initRepository');

  if (error) {
    return <ReadFallback error={error} />;
  }
  if (!hasLoaded) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon="source-branch"
      title={t('git.noRepositoryTitle')}
      message={t('git.noRepositoryMessage')}
      actions={[
        {
          label: t('git.initialise'),
          isBusy,
          onPress: () => runOperation('initRepository'),
        },
      ]}
    />
  );
};

export const GitScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showsBars = !useIsTypingInShortWindow();
  const status = useSelector(selectGitStatus);
  const Tab = TAB_COMPONENTS[useSelector(selectGitTab)];

  useFocusEffect(
    useCallback(() => {
      dispatch(screenShown());
      return () => dispatch(screenHidden());
    }, [dispatch]),
  );

  if (!status) {
    return (
      <>
        <Header title={t('git.title')} />
        <OperationErrorBanner />
        <MissingStatus />
      </>
    );
  }
  return (
    <>
      {showsBars && <GitHeader status={status} />}
      <RemoteProgress />
      <OperationErrorBanner />
      {showsBars && <HeadBanner status={status} />}
      <Tab status={status} />
    </>
  );
};
