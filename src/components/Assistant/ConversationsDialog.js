import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'common/Button/IconButton';
import {Dialog} from 'common/Dialog/Dialog';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {ListRow} from 'common/List/ListRow';
import {formatRelativeTime} from 'localization/formatters';
import {
  selectConversationId,
  selectConversations,
} from 'store/assistant/assistantSelectors';
import {
  conversationChosen,
  conversationDeleteRequested,
} from 'store/assistant/assistantSlice';
import {getBaseName} from 'utils/paths';
import {useStyles} from './styles';

export const ConversationsDialog = ({isVisible, onClose}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const conversations = useSelector(selectConversations);
  const openId = useSelector(selectConversationId);

  const openConversation = conversationId => {
    dispatch(conversationChosen(conversationId));
    onClose();
  };
  const renderRow = ({item: {id, title, model, updatedAt}}) => (
    <View
      style={[
        styles.conversationRow,
        id === openId && styles.openConversationRow,
      ]}>
      <ListRow
        title={title}
        subtitle={`${formatRelativeTime(updatedAt)} · ${getBaseName(model)}`}
        style={[styles.dialogRow, styles.filling]}
        onPress={() => openConversation(id)}
      />
      <IconButton
        icon="delete-outline"
        label={t('assistant.deleteChat', {title})}
        onPress={() => dispatch(conversationDeleteRequested({id, title}))}
      />
    </View>
  );

  return (
    <Dialog
      isFullHeight
      title={t('assistant.chats')}
      isVisible={isVisible}
      onClose={onClose}>
      {conversations.length > 0 ? (
        <FlatList
          data={conversations}
          extraData={openId}
          renderItem={renderRow}
        />
      ) : (
        <EmptyState
          icon="message-outline"
          title={t('assistant.noChatsTitle')}
          message={t('assistant.noChatsMessage')}
        />
      )}
    </Dialog>
  );
};
