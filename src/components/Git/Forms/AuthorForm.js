import {useTranslation} from 'react-i18next';
import {TextField} from 'common/TextField/TextField';
import {useServices} from 'hooks/useServices';
import {getAuthorError} from 'services/git/GitSettings';
import {FormDialog} from './FormDialog';
import {indexErrorByField, useForm} from './useForm';

/** Returns a form that saves the author, and then calls `onSaved(values)`. */
export function useAuthorForm(author, onSaved) {
  const {gitSettings} = useServices();
  return useForm({
    initialValues: author ?? {name: '', email: ''},
    getErrors: values => indexErrorByField(getAuthorError(values)),
    onSubmit: async values => {
      await gitSettings.setAuthor(values);
      onSaved(values);
    },
  });
}

export const AuthorFields = ({form, autoFocus}) => {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="name"
        label={t('common.name')}
        {...form.getFieldProps('name')}
      />
      <TextField
        inputMode="email"
        autoComplete="email"
        label={t('git.author.email')}
        {...form.getFieldProps('email')}
      />
    </>
  );
};

export const AuthorDialog = ({onSubmit, ...dialogProps}) => {
  const {t} = useTranslation();
  const form = useAuthorForm(null, onSubmit);
  return (
    <FormDialog
      form={form}
      title={t('git.author.requestTitle')}
      message={t('git.author.message')}
      submitLabel={t('common.save')}
      {...dialogProps}>
      <AuthorFields autoFocus form={form} />
    </FormDialog>
  );
};
