import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/Button/IconButton';
import {PlainTextInput} from 'common/TextField/PlainTextInput';
import {useCommandItems} from 'hooks/useCommandItems';
import {useDismissKeyboard} from 'hooks/useKeyboard';
import {useLayout} from 'hooks/useLayout';
import {
  selectActiveAccount,
  selectCanSend,
  selectConversationId,
  selectDraft,
  selectIsOffline,
  selectIsStreaming,
} from 'store/assistant/assistantSelectors';
import {
  draftChanged,
  draftSubmitted,
  QUICK_ACTIONS,
  stopRequested,
} from 'store/assistant/assistantSlice';
import {ContextNotices, ContextToggle} from './ContextToggle';
import {useStyles} from './styles';
import {useEditorContext} from './useEditorContext';
import {useOpenProviderSettings} from './useOpenProviderSettings';

const QuickActions = () => {
  const styles = useStyles();
  const getCommandItem = useCommandItems();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.chipScroller}
      contentContainerStyle={styles.chipRow}>
      {QUICK_ACTIONS.map(getCommandItem).map(({label, icon, onPress}) => (
        <Button
          key={label}
          variant="tonal"
          icon={icon}
          iconColor="accentText"
          label={label}
          style={styles.quickActionButton}
          onPress={onPress}
        />
      ))}
    </ScrollView>
  );
};

/** Says why sending is disabled. Without a conversation, the empty state asks for the key. */
const SendingBanner = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const openSettings = useOpenProviderSettings();
  const hasKey = useSelector(selectActiveAccount) !== null;
  const hasConversation = useSelector(selectConversationId) !== null;
  const isOffline = useSelector(selectIsOffline);

  if (!hasKey && hasConversation) {
    const actions = [
      {label: t('assistant.openSettings'), onPress: openSettings},
    ];
    return (
      <Banner
        icon="key-outline"
        message={t('assistant.noKeyTitle')}
        actions={actions}
        style={styles.banner}
      />
    );
  }
  return (
    hasKey &&
    isOffline && (
      <Banner
        tone="warning"
        icon="wifi-off"
        message={t('assistant.offline')}
        style={styles.banner}
      />
    )
  );
};

export const Composer = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const canSend = useSelector(selectCanSend);
  const isStreaming = useSelector(selectIsStreaming);
  const context = useEditorContext();
  const [isFocused, setIsFocused] = useState(false);
  const hasDraft = draft.trim() !== '';
  const {isShort, isCompact} = useLayout();
  const dismissKeyboard = useDismissKeyboard();
  const showsQuickActions =
    canSend && !hasDraft && !isShort && context?.isSelection;

  const sendDraft = () => {
    dispatch(draftSubmitted());
    // On a phone the keyboard would cover most of the answer.
    if (isCompact) {
      dismissKeyboard();
    }
  };
  const buttonProps = isStreaming
    ? {
        icon: 'stop',
        label: t('assistant.stop'),
        onPress: () => dispatch(stopRequested()),
      }
    : {
        icon: 'arrow-up',
        label: t('assistant.send'),
        disabled: !canSend || !hasDraft,
        onPress: sendDraft,
      };

  return (
    <View style={styles.composer}>
      {showsQuickActions && <QuickActions />}
      <SendingBanner />
      {context && <ContextNotices context={context} />}
      <View
        style={[
          styles.composerFrame,
          isShort && styles.inlineFrame,
          isFocused && styles.focusedFrame,
        ]}>
        <PlainTextInput
          multiline
          isProse
          label={t('assistant.prompt')}
          placeholder={t('assistant.prompt')}
          value={draft}
          style={[styles.promptInput, isShort && styles.inlinePromptInput]}
          onChangeText={text => dispatch(draftChanged(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        <View style={[styles.composerBar, isShort && styles.inlineBar]}>
          {context && <ContextToggle context={context} />}
          <IconButton
            variant="primary"
            style={styles.sendButton}
            {...buttonProps}
          />
        </View>
      </View>
    </View>
  );
};
