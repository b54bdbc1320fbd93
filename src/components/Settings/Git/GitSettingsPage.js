import {useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {ErrorState} from 'common/EmptyState/ErrorState';
import {ListGroup} from 'common/List/ListGroup';
import {LoadingState} from 'common/Progress/LoadingState';
import {ScrollPage} from 'common/Screen/ScrollPage';
import {AuthorFields, useAuthorForm} from 'components/Git/Forms/AuthorForm';
import {FormError} from 'components/Git/Forms/FormDialog';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {useDismissKeyboard} from 'hooks/useKeyboard';
import {useServices} from 'hooks/useServices';
import {useStyles} from './styles';
import {TokenGroup} from './TokenGroup';

const AuthorGroup = ({author}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {prompts} = useServices();
  const dismissKeyboard = useDismissKeyboard();
  const form = useAuthorForm(author, () => {
    dismissKeyboard();
    prompts.showToast(t('git.author.saved'));
  });

  return (
    <ListGroup title={t('git.author.title')} footer={t('git.author.message')}>
      <View style={styles.form}>
        <FormError error={form.submitError} />
        <AuthorFields form={form} />
        <Button
          variant="primary"
          label={t('common.save')}
          isBusy={form.isBusy}
          style={styles.saveButton}
          onPress={form.submit}
        />
      </View>
    </ListGroup>
  );
};

export const GitSettingsPage = () => {
  const {t} = useTranslation();
  const {gitSettings} = useServices();
  const isFocused = useIsFocused();
  // A commit or a push may have stored an author or a token since the page last showed.
  const readSettings = useCallback(
    async () =>
      isFocused && {
        author: await gitSettings.getAuthor(),
        tokens: await gitSettings.listTokens(),
      },
    [gitSettings, isFocused],
  );
  const {value: settings, error} = useAsyncValue(readSettings);

  if (error) {
    return <ErrorState title={t('git.settingsFailed')} error={error} />;
  }
  if (!settings) {
    return <LoadingState />;
  }
  return (
    <ScrollPage>
      <AuthorGroup author={settings.author} />
      <TokenGroup initialTokens={settings.tokens} />
    </ScrollPage>
  );
};
