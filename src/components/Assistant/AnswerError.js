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

const ACTION_IDS_BY_ERROR_CODE = {
  AI_ACCESS_DENIED: 'chooseModel',
  AI_CONTEXT_TOO_LONG: 'newChat',
  AI_KEY_MISSING: 'openSettings',
  AI_KEY_REJECTED: 'openSettings',
  AI_NO_CREDIT: 'chooseModel',
  AI_UNEXPECTED_RESPONSE: 'openSettings',
  AI_UNKNOWN_MODEL: 'chooseModel',
};

/** Says why an answer is missing or partial. Only the last answer offers Retry and a recovery action. */
export const AnswerError = ({error, isLast, onChooseModel}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const canSend = useSelector(selectCanSend);
  const actionHandlers = {
    chooseModel: onChooseModel,
    newChat: () => dispatch(conversationChosen(null)),
    openSettings: useOpenProviderSettings(),
  };
  const actionId = ACTION_IDS_BY_ERROR_CODE[error.code];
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
  const recoveryActions = actionId
    ? [
        {
          label: t(`assistant.${actionId}`),
          onPress: () => actionHandlers[actionId](),
        },
      ]
    : [];
  return (
    <RequestError
      error={error}
      actions={isLast ? [retryAction, ...recoveryActions] : []}
    />
  );
};
