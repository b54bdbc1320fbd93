import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {ProgressBar} from 'common/Progress/ProgressBar';
import {getErrorMessage} from 'localization/i18n';
import {describeProgress} from 'store/git/describeProgress';
import {
  selectOperationError,
  selectRemoteProgress,
} from 'store/git/gitSelectors';
import {
  operationErrorDismissed,
  remoteCancelRequested,
} from 'store/git/gitSlice';
import {useTheme} from 'theme/useTheme';
import {useStyles} from './styles';
import {useGitOperation} from './useGitOperation';

export const RemoteProgress = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const progress = useSelector(selectRemoteProgress);
  if (!progress) {
    return null;
  }
  const {label, fraction} = describeProgress(progress);

  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden size="small" color={colors.accent} />
      <AppText variant="label">{label}</AppText>
      <View style={styles.fill}>
        {fraction > 0 && <ProgressBar label={label} fraction={fraction} />}
      </View>
      <Button
        variant="plain"
        label={t('common.cancel')}
        onPress={() => dispatch(remoteCancelRequested())}
      />
    </View>
  );
};

/** Scrolls, since a remote's message can be of any length. */
export const OperationErrorBanner = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const error = useSelector(selectOperationError);
  return (
    error && (
      <ScrollView style={styles.errorBanner}>
        <Banner
          tone={error.code === 'GIT_NO_LOCAL_CHANGES' ? 'info' : 'danger'}
          message={getErrorMessage(error)}
          actions={[
            {
              label: t('git.dismiss'),
              onPress: () => dispatch(operationErrorDismissed()),
            },
          ]}
        />
      </ScrollView>
    )
  );
};

/** Explains an unfinished merge or a detached HEAD. */
export const HeadBanner = ({status: {operation, conflicts, branch}}) => {
  const {t} = useTranslation();
  const runOperation = useGitOperation();

  if (operation) {
    const count = conflicts.length;
    return (
      <Banner
        tone={count > 0 ? 'warning' : 'info'}
        icon="source-merge"
        message={
          count > 0
            ? t('git.conflicts.remaining', {count})
            : t('git.conflicts.readyToCommit')
        }
        actions={[
          {
            label: t('git.conflicts.abort'),
            onPress: () => runOperation('abortMerge'),
          },
        ]}
      />
    );
  }
  return (
    !branch && (
      <Banner
        tone="warning"
        message={t('git.detachedMessage')}
        actions={[
          {
            label: t('git.branches.create'),
            onPress: () => runOperation('createBranch'),
          },
        ]}
      />
    )
  );
};
