import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/Button/IconButton';
import {useFollowEnd} from 'hooks/useFollowEnd';
import {selectMessages} from 'store/assistant/assistantSelectors';
import {Answer} from './Answer';
import {Question} from './Question';
import {useStyles} from './styles';

const PAGE_MESSAGE_COUNT = 10;

export const MessageList = ({codeActions, onChooseModel}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const messages = useSelector(selectMessages);
  const [hiddenCount, setHiddenCount] = useState(
    Math.max(0, messages.length - PAGE_MESSAGE_COUNT),
  );
  const {scrollViewProps, isFollowing, followEnd} = useFollowEnd();
  const lastId = messages.at(-1).id;

  useEffect(followEnd, [followEnd, lastId]);

  return (
    <View style={styles.filling}>
      <ScrollView
        {...scrollViewProps}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.messages}>
        {hiddenCount > 0 && (
          <Button
            variant="plain"
            label={t('assistant.showEarlier')}
            onPress={() =>
              setHiddenCount(Math.max(0, hiddenCount - PAGE_MESSAGE_COUNT))
            }
          />
        )}
        {messages
          .slice(hiddenCount)
          .map(message =>
            message.role === 'user' ? (
              <Question key={message.id} message={message} />
            ) : (
              <Answer
                key={message.id}
                message={message}
                isLast={message.id === lastId}
                codeActions={codeActions}
                onChooseModel={onChooseModel}
              />
            ),
          )}
      </ScrollView>
      {!isFollowing && (
        <IconButton
          variant="secondary"
          icon="arrow-down"
          label={t('assistant.jumpToEnd')}
          style={styles.jumpButton}
          onPress={followEnd}
        />
      )}
    </View>
  );
};
