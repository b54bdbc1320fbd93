import {useTranslation} from 'react-i18next';
import {TextField} from 'common/TextField/TextField';
import {useServices} from 'hooks/useServices';
import {getTokenError} from 'services/git/GitSettings';
import {FormDialog} from './FormDialog';
import {indexErrorByField, useForm} from './useForm';

function getTitleKey({host, reason}) {
  if (reason) {
    return 'git.tokens.signInTitle';
  }
  return host ? 'git.tokens.replaceTitle' : 'git.tokens.add';
}

/**
 * Saves a token to the keychain, and asks for its host unless `host` is given.
 * `reason` is "required" or "rejected" when a remote is waiting for it.
 */
export const TokenDialog = ({
  host = '',
  username = '',
  reason,
  onSubmit,
  ...dialogProps
}) => {
  const {t} = useTranslation();
  const {gitSettings} = useServices();
  const form = useForm({
    initialValues: {host, username, token: ''},
    getErrors: values => indexErrorByField(getTokenError(values)),
    onSubmit: async values => {
      await gitSettings.setToken(values);
      onSubmit({host: values.host});
    },
  });

  return (
    <FormDialog
      form={form}
      title={t(getTitleKey({host, reason}), {host})}
      message={t(`git.tokens.${reason ?? 'required'}`, {host})}
      submitLabel={t(reason ? 'git.tokens.signIn' : 'common.save')}
      {...dialogProps}>
      {host === '' && (
        <TextField
          autoFocus
          inputMode="url"
          label={t('git.tokens.host')}
          placeholder={t('git.tokens.hostPlaceholder')}
          {...form.getFieldProps('host')}
        />
      )}
      <TextField
        autoFocus={host !== ''}
        label={t('git.tokens.username')}
        {...form.getFieldProps('username')}
      />
      <TextField
        secureTextEntry
        label={t('git.tokens.token')}
        {...form.getFieldProps('token')}
      />
    </FormDialog>
  );
};
