import {i18n} from 'localization/i18n';
import {AppError} from 'utils/AppError';

/**
 * Shows the `title` and `message` of the strings at `git.questions.<key>`, and
 * resolves with the id of one of `choices`, which names its label there.
 * Throws CANCELLED if the user cancels.
 */
export async function askQuestion(
  {prompts},
  key,
  values,
  choices = [{id: 'confirm'}],
) {
  const translate = name => i18n.t(`git.questions.${key}.${name}`, values);
  const choiceId = await prompts.ask({
    title: translate('title'),
    message: translate('message'),
    choices: choices.map(choice => ({...choice, label: translate(choice.id)})),
  });
  if (!choiceId) {
    throw new AppError('CANCELLED', `question was cancelled: ${key}`);
  }
  return choiceId;
}

export const confirmDestruction = (context, key, values) =>
  askQuestion(context, key, values, [{id: 'confirm', variant: 'danger'}]);

/** `operation` is that of the repository's status: "merge" or "stash". */
export const confirmAbort = (context, operation) =>
  confirmDestruction(
    context,
    operation === 'merge' ? 'abortMerge' : 'abortStash',
  );
