import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'common/Button/IconButton';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {ErrorState} from 'common/EmptyState/ErrorState';
import {Header} from 'common/Header/Header';
import {LoadingState} from 'common/Progress/LoadingState';
import {useOverlayState} from 'hooks/useOverlayState';
import {
  selectActiveAccount,
  selectChatProjectId,
  selectConversationId,
  selectLoadError,
} from 'store/assistant/assistantSelectors';
import {
  assistantOpened,
  conversationChosen,
} from 'store/assistant/assistantSlice';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {Composer} from './Composer';
import {ConversationsDialog} from './ConversationsDialog';
import {MessageList} from './MessageList';
import {ModelButton} from './ModelButton';
import {ModelPicker} from './ModelPicker';
import {ReplaceDialog} from './ReplaceDialog';
import {useStyles} from './styles';
import {useCodeActions} from './useCodeActions';
import {useOpenProviderSettings} from './useOpenProviderSettings';

const EmptyChat = ({hasKey}) => {
  const {t} = useTranslation();
  const openSettings = useOpenProviderSettings();
  return hasKey ? (
    <EmptyState
      icon="creation-outline"
      iconColor="accent"
      title={t('assistant.emptyTitle')}
      message={t('assistant.emptyMessage')}
    />
  ) : (
    <EmptyState
      icon="key-outline"
      iconColor="accent"
      title={t('assistant.noKeyTitle')}
      message={t('assistant.noKeyMessage')}
      actions={[{label: t('assistant.openSettings'), onPress: openSettings}]}
    />
  );
};

const Chat = ({hasKey, onChooseModel}) => {
  const conversationId = useSelector(selectConversationId);
  const replaceDialog = useOverlayState();
  const codeActions = useCodeActions(replaceDialog.open);

  return (
    <>
      {conversationId ? (
        <MessageList
          key={conversationId}
          codeActions={codeActions}
          onChooseModel={onChooseModel}
        />
      ) : (
        <EmptyChat hasKey={hasKey} />
      )}
      <Composer />
      <ReplaceDialog
        isVisible={replaceDialog.isVisible}
        replacement={replaceDialog.subject}
        onConfirm={codeActions.applyReplacement}
        onClose={replaceDialog.close}
      />
    </>
  );
};

/** The assistant for the open project: a pane on tablets, and the body of a screen on phones. */
export const AssistantPane = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const projectId = useSelector(selectOpenProjectId);
  const isLoaded = useSelector(selectChatProjectId) === projectId;
  const loadError = useSelector(selectLoadError);
  const account = useSelector(selectActiveAccount);
  const modelPicker = useOverlayState();
  const conversationsDialog = useOverlayState();

  useEffect(() => {
    dispatch(assistantOpened());
  }, [dispatch, projectId]);

  return (
    <View role="region" aria-label={t('assistant.title')} style={styles.pane}>
      <Header
        title={t('assistant.title')}
        content={
          account && (
            <ModelButton account={account} onPress={() => modelPicker.open()} />
          )
        }>
        <IconButton
          icon="history"
          label={t('assistant.chats')}
          disabled={!isLoaded}
          onPress={() => conversationsDialog.open()}
        />
        <IconButton
          icon="square-edit-outline"
          label={t('assistant.newChat')}
          disabled={!isLoaded}
          onPress={() => dispatch(conversationChosen(null))}
        />
      </Header>
      {isLoaded && (
        <Chat hasKey={account !== null} onChooseModel={modelPicker.open} />
      )}
      {!isLoaded && !loadError && <LoadingState />}
      {!isLoaded && loadError && (
        <ErrorState
          title={t('assistant.loadFailed')}
          error={loadError}
          onRetry={() => dispatch(assistantOpened())}
        />
      )}
      {account && (
        <ModelPicker
          key={`models${modelPicker.key}`}
          isVisible={modelPicker.isVisible}
          onClose={modelPicker.close}
        />
      )}
      <ConversationsDialog
        isVisible={conversationsDialog.isVisible}
        onClose={conversationsDialog.close}
      />
    </View>
  );
};
