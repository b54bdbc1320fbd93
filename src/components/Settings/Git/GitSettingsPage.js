import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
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
  const {gitSettings, prompts} = useServices();
  const dismissKeyboard = useDismissKeyboard();
  const form = useAuthorForm(author, () => dismissKeyboard());
  const {values} = form;
  const isValid = Object.keys(form.errors).length === 0;

  // Like every setting, a valid author applies at once.
  useEffect(() => {
    if (isValid && values !== author) {
      gitSettings.setAuthor(values).catch(error => prompts.showError(error));
    }
  }, [isValid, values, author, gitSettings, prompts]);

  return (
    <ListGroup
      title={t('git.author.title')}
      footer={t(isValid ? 'git.author.message' : 'git.author.incomplete')}>
      <View style={styles.form}>
        <FormError error={form.submitError} />
        <AuthorFields form={form} />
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
  const {value: settings, error, retry} = useAsyncValue(readSettings);

  if (error) {
    return (
      <ErrorState
        title={t('git.settingsFailed')}
        error={error}
        onRetry={retry}
      />
    );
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
