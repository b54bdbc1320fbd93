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

/** Returns the user's text for an AppError or its `{code, details}` form. */
export function getErrorMessage({code, details}) {
  return i18n.t([`errors.${code}`, 'errors.UNEXPECTED'], {
    replace: details,
    count: details?.count,
  });
}
