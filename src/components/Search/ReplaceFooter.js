import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {ProgressBar} from 'common/Progress/ProgressBar';
import {getErrorMessage} from 'localization/i18n';
import {selectCanReplace, selectSearch} from 'store/search/searchSelectors';
import {
  replaceCancelRequested,
  replaceEnded,
  replaceUndoRequested,
} from 'store/search/searchSlice';
import {useStyles} from './styles';

function describeOutcome(t, {isUndo, matchCount, fileCount, failures}) {
  const success = t(isUndo ? 'search.undone' : 'search.replaced', {
    matches: t('search.matchCount', {count: matchCount}),
    files: t('search.fileCount', {count: fileCount}),
  });
  if (failures.length === 0) {
    return success;
  }
  const failure = t('search.replaceFailure', {
    count: failures.length,
    path: failures[0].path,
    reason: getErrorMessage(failures[0].error),
  });
  return fileCount > 0 ? `${success} ${failure}` : failure;
}

const OutcomeBanner = ({outcome}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const hasFailures = outcome.failures.length > 0;
  const actions = [
    {label: t('search.dismiss'), onPress: () => dispatch(replaceEnded(null))},
  ];
  if (!outcome.isUndo && outcome.fileCount > 0) {
    actions.unshift({
      label: t('search.undo'),
      onPress: () => dispatch(replaceUndoRequested()),
    });
  }
  return (
    <Banner
      tone={hasFailures ? 'warning' : 'info'}
      icon={hasFailures ? undefined : 'check-circle-outline'}
      message={describeOutcome(t, outcome)}
      actions={actions}
    />
  );
};

/** Replace all, its progress, and the outcome with Undo. */
export const ReplaceFooter = ({onPreview}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {results, isReplaceVisible, replaceProgress, replaceOutcome} =
    useSelector(selectSearch);
  const canReplace = useSelector(selectCanReplace);

  if (replaceProgress > 0) {
    return (
      <View style={styles.footer}>
        <ProgressBar label={t('search.replacing')} fraction={replaceProgress} />
        <Button
          label={t('search.stop')}
          onPress={() => dispatch(replaceCancelRequested())}
        />
      </View>
    );
  }
  return (
    <>
      {replaceOutcome && <OutcomeBanner outcome={replaceOutcome} />}
      {isReplaceVisible && results.length > 0 && (
        <View style={styles.footer}>
          <Button
            variant="primary"
            label={t('editor.find.replaceAll')}
            disabled={!canReplace}
            onPress={() => onPreview(results)}
          />
        </View>
      )}
    </>
  );
};
