import {createInstance} from 'i18next';
import en from './en';

/** Components translate with `useTranslation`; sagas and services call `i18n.t`. */
export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // Strings go to native Text, never to HTML.
  interpolation: {escapeValue: false},
});

const MAX_LISTED_PATH_COUNT = 5;

// "{{paths, pathList}}" names the first few of an array.
i18n.services.formatter.add('pathList', paths => {
  const names = paths.slice(0, MAX_LISTED_PATH_COUNT).join(', ');
  const count = paths.length - MAX_LISTED_PATH_COUNT;
  return count > 0 ? `${names} ${i18n.t('common.andMore', {count})}` : names;
});

/** Returns the user's text for an AppError or its `{code, details}` form. */
export function getErrorMessage({code, details}) {
  return i18n.t([`errors.${code}`, 'errors.UNEXPECTED'], {
    replace: details,
    count: details?.count,
  });
}
