import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {selectCanSend} from 'store/assistant/assistantSelectors';
import {
  conversationChosen,
  retryRequested,
} from 'store/assistant/assistantSlice';
import {Notice} from './Notice';
import {RequestError} from './RequestError';
import {useStyles} from './styles';
import {useOpenProviderSettings} from './useOpenProviderSettings';

const REMEDIES = {
  AI_ACCESS_DENIED: 'chooseModel',
  AI_CONTEXT_TOO_LONG: 'newChat',
  AI_KEY_MISSING: 'openSettings',
  AI_KEY_REJECTED: 'openSettings',
  AI_NO_CREDIT: 'chooseModel',
  AI_UNEXPECTED_RESPONSE: 'openSettings',
  AI_UNKNOWN_MODEL: 'chooseModel',
};

/** Says why an answer is missing or partial. Only the last answer offers Retry and a remedy. */
export const AnswerError = ({error, isLast, onChooseModel}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const canSend = useSelector(selectCanSend);
  const remedyHandlers = {
    chooseModel: onChooseModel,
    newChat: () => dispatch(conversationChosen(null)),
    openSettings: useOpenProviderSettings(),
  };
  const remedy = REMEDIES[error.code];
  const retryAction = {
    label: t('common.retry'),
    icon: 'refresh',
    disabled: !canSend,
    onPress: () => dispatch(retryRequested()),
  };

  if (error.code === 'CANCELLED') {
    return (
      <View style={styles.stopped}>
        <Notice icon="stop-circle-outline">{t('assistant.stopped')}</Notice>
        {isLast && <Button variant="plain" {...retryAction} />}
      </View>
    );
  }
  const remedyActions = remedy
    ? [
        {
          label: t(`assistant.${remedy}`),
          onPress: () => remedyHandlers[remedy](),
        },
      ]
    : [];
  return (
    <RequestError
      error={error}
      actions={isLast ? [retryAction, ...remedyActions] : []}
    />
  );
};
