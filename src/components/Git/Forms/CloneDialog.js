import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SwitchRow} from 'common/List/SwitchRow';
import {TextField} from 'common/TextField/TextField';
import {getProjectNameError} from 'services/files/fileNames';
import {selectTakenProjectNames} from 'store/projects/projectsSelectors';
import {useStyles} from '../styles';
import {FormDialog} from './FormDialog';
import {checkRemoteUrl, RemoteUrlField} from './RemoteUrlField';
import {useForm} from './useForm';

const EMPTY_VALUES = {url: '', name: '', isShallow: false};

const normalizeName = name => name.trim().normalize('NFC');

/** `previousError` is why the clone with `initialValues` failed. */
export const CloneDialog = ({
  initialValues = EMPTY_VALUES,
  previousError,
  onSubmit,
  ...dialogProps
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const takenNames = useSelector(selectTakenProjectNames);
  const form = useForm({
    initialValues,
    initialError: previousError,
    getErrors: ({url, name}) => ({
      url: checkRemoteUrl(url).error,
      name: getProjectNameError(normalizeName(name), takenNames),
    }),
    onSubmit: async values =>
      onSubmit({...values, name: normalizeName(values.name)}),
  });

  // The name follows the URL until the user types their own.
  const changeUrl = url => {
    const {name, url: previousUrl} = form.values;
    const isSuggested =
      name === '' || name === checkRemoteUrl(previousUrl).name;
    form.changeValues({
      url,
      name: isSuggested ? (checkRemoteUrl(url).name ?? '') : name,
    });
  };

  return (
    <FormDialog
      form={form}
      title={t('git.clone.title')}
      submitLabel={t('git.clone.action')}
      {...dialogProps}>
      <RemoteUrlField form={form} onChangeUrl={changeUrl} />
      <TextField
        label={t('common.name')}
        placeholder={t('projects.namePlaceholder')}
        {...form.getFieldProps('name')}
      />
      <SwitchRow
        title={t('git.clone.shallow')}
        subtitle={t('git.clone.shallowHint')}
        value={form.values.isShallow}
        style={styles.switchRow}
        onValueChange={isShallow => form.changeValues({isShallow})}
      />
    </FormDialog>
  );
};
