import {i18n} from 'localization/i18n';
import {serializeError} from 'utils/AppError';

const UNPREFIXED_CODES = [
  'OUTSIDE_PROJECT',
  'GIT_NO_LOCAL_CHANGES',
  'RUN_NOT_SUPPORTED',
];

export function getShellText(key, values = {}) {
  return i18n.t(`shell.${key}`, {replace: values, count: values.count});
}

/** Returns a line that says what to use instead of the missing command `name`, or "". */
export function formatAlternative(name) {
  const alternatives = i18n.t('shell.alternatives', {returnObjects: true});
  return Object.keys(alternatives).includes(name)
    ? `${alternatives[name]}\n`
    : '';
}

/** Returns the user's text for `{code, details}`, in the shell's wording if it has one. */
export function getShellErrorText({code, details = {}}) {
  return i18n.t(
    [`shell.errors.${code}`, `errors.${code}`, 'errors.UNEXPECTED'],
    {replace: details, count: details.count},
  );
}

/** Returns a line such as "cat: a.txt: Is a directory". Undefined `subjects` are left out. */
export function formatError(error, subjects = []) {
  const serializedError = serializeError(error);
  const prefixes = UNPREFIXED_CODES.includes(serializedError.code)
    ? []
    : subjects.filter(subject => subject !== undefined);
  return [...prefixes, getShellErrorText(serializedError)].join(': ');
}
