import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {ToggleChip} from 'common/Chip/Chip';
import {TextField} from 'common/TextField/TextField';
import {useDismissKeyboard} from 'hooks/useKeyboard';
import {useLayout} from 'hooks/useLayout';
import {selectActiveDraft, selectChangeCount} from 'store/git/gitSelectors';
import {draftChanged} from 'store/git/gitSlice';
import {useStyles} from '../styles';
import {useGitOperation, useIsOperationRunning} from '../useGitOperation';

const COMMIT_LABEL_KEYS = {
  commit: 'git.changes.commit',
  amend: 'git.changes.commitAmend',
  merge: 'git.changes.commitMerge',
};

export const CommitComposer = ({
  status: {canAmend, headMessage, conflicts},
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const runOperation = useGitOperation();
  const dismissKeyboard = useDismissKeyboard();
  const {isShort} = useLayout();
  const {kind, message} = useSelector(selectActiveDraft);
  const hasChanges = useSelector(selectChangeCount) > 0;
  const isCommitting = useIsOperationRunning('commit');
  const canCommit =
    message.trim() !== '' &&
    conflicts.length === 0 &&
    (hasChanges || kind !== 'commit');

  const toggleAmend = () =>
    dispatch(
      draftChanged({
        kind: 'amend',
        message: kind === 'amend' ? null : headMessage.trim(),
      }),
    );
  const commit = () => {
    dismissKeyboard();
    runOperation('commit', {kind, message});
  };

  return (
    <View style={[styles.composer, isShort && styles.composerActions]}>
      <TextField
        multiline
        isProse
        isLabelHidden
        label={t('git.changes.message')}
        placeholder={t('git.changes.message')}
        value={message}
        readOnly={isCommitting}
        style={isShort && styles.fill}
        inputStyle={styles.messageInput}
        onChangeText={text => dispatch(draftChanged({kind, message: text}))}
      />
      <View style={styles.composerActions}>
        {canAmend && (
          <>
            <Button
              variant="plain"
              accessibilityHint={t('git.changes.undoHint')}
              label={t('git.changes.undo')}
              onPress={() => runOperation('undoCommit')}
            />
            <ToggleChip
              icon="pencil-outline"
              label={t('git.changes.amend')}
              isChecked={kind === 'amend'}
              onPress={toggleAmend}
            />
          </>
        )}
        <Button
          variant="primary"
          label={t(COMMIT_LABEL_KEYS[kind])}
          disabled={!canCommit}
          isBusy={isCommitting}
          style={!isShort && styles.composerButton}
          onPress={commit}
        />
      </View>
    </View>
  );
};
