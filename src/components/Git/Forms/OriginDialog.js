import {useTranslation} from 'react-i18next';
import {FormDialog} from './FormDialog';
import {checkRemoteUrl, RemoteUrlField} from './RemoteUrlField';
import {useForm} from './useForm';

export const OriginDialog = ({initialUrl = '', onSubmit, ...dialogProps}) => {
  const {t} = useTranslation();
  const form = useForm({
    initialValues: {url: initialUrl},
    getErrors: ({url}) => ({url: checkRemoteUrl(url).error}),
    onSubmit: async values => onSubmit(values),
  });
  return (
    <FormDialog
      form={form}
      title={t(initialUrl ? 'git.remote.changeOrigin' : 'git.remote.addOrigin')}
      message={t('git.remote.originMessage')}
      submitLabel={t('common.save')}
      {...dialogProps}>
      <RemoteUrlField form={form} />
    </FormDialog>
  );
};
