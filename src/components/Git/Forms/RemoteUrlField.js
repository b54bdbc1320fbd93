import {useTranslation} from 'react-i18next';
import {Button} from 'common/Button/Button';
import {TextField} from 'common/TextField/TextField';
import {parseRemoteUrl} from 'services/git/remoteUrls';

/** Returns `{name}` for a usable URL, and otherwise `{error}`. */
export function checkRemoteUrl(text) {
  try {
    return {name: parseRemoteUrl(text).name};
  } catch (error) {
    return {error};
  }
}

/** The "url" field of `form`. For an SSH URL it offers the HTTPS form. */
export const RemoteUrlField = ({
  form,
  onChangeUrl = url => form.changeValues({url}),
}) => {
  const {t} = useTranslation();
  const httpsUrl = form.errors.url?.details.httpsUrl;
  return (
    <>
      <TextField
        autoFocus
        inputMode="url"
        label={t('git.remote.url')}
        placeholder={t('git.remote.urlPlaceholder')}
        {...form.getFieldProps('url')}
        onChangeText={onChangeUrl}
      />
      {Boolean(httpsUrl) && (
        <Button
          icon="swap-horizontal"
          label={t('git.remote.useHttps')}
          onPress={() => onChangeUrl(httpsUrl)}
        />
      )}
    </>
  );
};
