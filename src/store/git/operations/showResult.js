import {i18n} from 'localization/i18n';

/** Shows the string `git.results.<key>` as a toast. */
export function showResult({prompts}, key, values) {
  prompts.showToast(i18n.t(`git.results.${key}`, values));
}
