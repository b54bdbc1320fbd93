import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Dialog/Dialog';
import {Icon} from 'common/Icon/Icon';
import {openExternalLink} from 'common/Markdown/openExternalLink';
import {TextField} from 'common/TextField/TextField';
import {RequestError} from 'components/Assistant/RequestError';
import {useDismissKeyboard} from 'hooks/useKeyboard';
import {useServices} from 'hooks/useServices';
import {getErrorMessage} from 'localization/i18n';
import {formatMaskedKey} from './ProviderRow';
import {useStyles} from './styles';
import {useProviderForm} from './useProviderForm';

// An empty field is not yet a mistake; it only disables the buttons.
const getFieldError = code =>
  code && code !== 'AI_KEY_EMPTY' ? getErrorMessage({code}) : null;

export const ProviderDialog = ({provider, account, isVisible, onClose}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {prompts} = useServices();
  const dismissKeyboard = useDismissKeyboard();
  const {form, errorCodes, isChanged, outcome, ...actions} = useProviderForm({
    provider,
    account,
    onClose,
  });
  const isValid = !errorCodes.apiKey && !errorCodes.address;
  const saveAction = {
    label: t('common.save'),
    variant: 'primary',
    disabled: !isValid || !isChanged,
    onPress: actions.saveKey,
  };
  const testKey = () => {
    // The keyboard would cover the result.
    dismissKeyboard();
    actions.testKey();
  };
  const openKeyPage = () =>
    openExternalLink(provider.keyPageUrl).catch(error =>
      prompts.showError(error),
    );

  return (
    <Dialog
      title={provider.name}
      actions={[saveAction]}
      isVisible={isVisible}
      onClose={actions.cancelForm}>
      <View>
        <TextField
          secureTextEntry
          autoComplete="off"
          label={t('assistant.providers.apiKey')}
          placeholder={
            account
              ? formatMaskedKey(account)
              : t('assistant.providers.keyPlaceholder')
          }
          hint={account && t('assistant.providers.keySavedHint')}
          error={getFieldError(errorCodes.apiKey)}
          value={form.apiKey}
          onChangeText={text => actions.changeField('apiKey', text)}
        />
        <Button
          role="link"
          variant="plain"
          icon="open-in-new"
          label={t('assistant.providers.getKey', {name: provider.name})}
          style={styles.link}
          onPress={openKeyPage}
        />
      </View>
      <TextField
        inputMode="url"
        label={t('assistant.providers.address')}
        placeholder={provider.baseUrl}
        hint={t('assistant.providers.addressHint')}
        error={getFieldError(errorCodes.address)}
        value={form.address}
        onChangeText={text => actions.changeField('address', text)}
      />
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          label={t('assistant.providers.testKey')}
          disabled={!isValid}
          isBusy={outcome?.status === 'testing'}
          onPress={testKey}
        />
        {outcome?.status === 'works' && (
          <View role="alert" style={styles.success}>
            <Icon name="check-circle" size={18} color="success" />
            <AppText variant="label" weight="medium" color="success">
              {t('assistant.providers.keyWorks')}
            </AppText>
          </View>
        )}
        {account && (
          <Button
            variant="plain"
            label={t('assistant.providers.remove')}
            style={styles.removeButton}
            onPress={actions.removeKey}
          />
        )}
      </View>
      {outcome?.error && <RequestError error={outcome.error} />}
    </Dialog>
  );
};
