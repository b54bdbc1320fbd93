import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from 'common/TextField/TextField';
import {getErrorMessage} from 'localization/i18n';
import {serializeError} from 'utils/AppError';
import {Dialog} from './Dialog';

/**
 * Asks for one name. `getNameError(name)` validates while typing. The dialog
 * closes when `onSubmit(name)` resolves, and shows the error if it rejects.
 */
export const NameDialog = ({
  initialName = '',
  placeholder,
  submitLabel,
  getNameError,
  onSubmit,
  children,
  ...dialogProps
}) => {
  const {t} = useTranslation();
  const [text, setText] = useState(initialName);
  const [submission, setSubmission] = useState({isBusy: false, error: null});
  const name = text.trim().normalize('NFC');
  const nameError = getNameError(name);
  // After a successful submission the name exists, which is not an error.
  const showsNameError = text !== '' && !submission.isBusy;
  const visibleError = submission.error ?? (showsNameError ? nameError : null);

  const changeText = newText => {
    setText(newText);
    setSubmission({isBusy: false, error: null});
  };

  const submitName = async () => {
    if (submission.isBusy) {
      return;
    }
    if (nameError) {
      setSubmission({isBusy: false, error: nameError});
      return;
    }
    setSubmission({isBusy: true, error: null});
    try {
      await onSubmit(name);
      dialogProps.onClose();
    } catch (error) {
      setSubmission({isBusy: false, error: serializeError(error)});
    }
  };

  const submitAction = {
    label: submitLabel,
    variant: 'primary',
    disabled: Boolean(nameError) || submission.isBusy,
    onPress: submitName,
  };

  return (
    <Dialog actions={[submitAction]} {...dialogProps}>
      <TextField
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        enterKeyHint="done"
        label={t('common.name')}
        placeholder={placeholder}
        value={text}
        error={visibleError && getErrorMessage(visibleError)}
        onChangeText={changeText}
        onSubmitEditing={submitName}
      />
      {children}
    </Dialog>
  );
};
