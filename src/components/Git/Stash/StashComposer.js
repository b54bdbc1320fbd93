import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {ToggleChip} from 'common/Chip/Chip';
import {TextField} from 'common/TextField/TextField';
import {useDismissKeyboard} from 'hooks/useKeyboard';
import {useLayout} from 'hooks/useLayout';
import {selectDrafts} from 'store/git/gitSelectors';
import {draftChanged} from 'store/git/gitSlice';
import {useStyles} from '../styles';
import {useGitOperation, useIsOperationRunning} from '../useGitOperation';

export const StashComposer = ({status}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const runOperation = useGitOperation();
  const dismissKeyboard = useDismissKeyboard();
  const {isShort} = useLayout();
  const message = useSelector(selectDrafts).stash;
  const isBusy = useIsOperationRunning('pushStash');
  const [includeUntracked, setIncludeUntracked] = useState(false);
  const hasUntrackedFiles = status.unstaged.some(
    change => change.status === 'untracked',
  );

  const pushStash = () => {
    dismissKeyboard();
    runOperation('pushStash', {message: message.trim(), includeUntracked});
  };

  return (
    <View style={[styles.composer, isShort && styles.composerActions]}>
      <TextField
        isLabelHidden
        label={t('git.stash.message')}
        placeholder={t('git.stash.message')}
        enterKeyHint="done"
        value={message}
        style={isShort && styles.fill}
        onChangeText={text =>
          dispatch(draftChanged({kind: 'stash', message: text}))
        }
        onSubmitEditing={pushStash}
      />
      <View style={styles.composerActions}>
        {hasUntrackedFiles && (
          <ToggleChip
            label={t('git.stash.includeUntracked')}
            isChecked={includeUntracked}
            onPress={() => setIncludeUntracked(!includeUntracked)}
          />
        )}
        <Button
          variant="primary"
          label={t('git.stash.push')}
          isBusy={isBusy}
          style={!isShort && styles.composerButton}
          onPress={pushStash}
        />
      </View>
    </View>
  );
};
