import {useRef, useState} from 'react';
import {getErrorMessage} from 'localization/i18n';
import {serializeError} from 'utils/AppError';

/**
 * The state of a form. `getErrors(values)` returns an AppError, or null, by field
 * name; it shows once the field has text or `submit` has been tried.
 * `submitError` is what `onSubmit(values)` rejected with.
 */
export function useForm({
  initialValues,
  initialError = null,
  getErrors,
  onSubmit,
}) {
  const [values, setValues] = useState(initialValues);
  const [submission, setSubmission] = useState({
    wasTried: false,
    isBusy: false,
    error: initialError,
  });
  const inputsRef = useRef({});
  const errors = getErrors(values);

  const changeValues = changedValues => {
    setValues(previousValues => ({...previousValues, ...changedValues}));
    setSubmission(previous => ({...previous, error: null}));
  };

  const submit = async () => {
    if (submission.isBusy) {
      return;
    }
    const isValid = !Object.values(errors).some(Boolean);
    setSubmission({wasTried: true, isBusy: isValid, error: null});
    if (isValid) {
      const error = await onSubmit(values).then(() => null, serializeError);
      setSubmission({wasTried: true, isBusy: false, error});
    }
  };

  /** The return key moves to the next text field, in the order of `initialValues`, and submits from the last. */
  const finishField = name => {
    const names = Object.keys(initialValues);
    const nextInput = names
      .slice(names.indexOf(name) + 1)
      .map(nextName => inputsRef.current[nextName])
      .find(Boolean);
    return nextInput ? nextInput.focus() : submit();
  };

  const getFieldProps = name => ({
    ref: input => {
      inputsRef.current[name] = input;
    },
    value: values[name],
    error:
      errors[name] && (submission.wasTried || values[name] !== '')
        ? getErrorMessage(errors[name])
        : undefined,
    submitBehavior: 'submit',
    onChangeText: text => changeValues({[name]: text}),
    onSubmitEditing: () => finishField(name),
  });

  return {
    values,
    errors,
    isBusy: submission.isBusy,
    submitError: submission.error,
    changeValues,
    getFieldProps,
    submit,
  };
}

/** Converts the result of a validator that names one `details.field` to the form of `getErrors`. */
export const indexErrorByField = error =>
  error ? {[error.details.field]: error} : {};
