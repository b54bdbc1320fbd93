import {runWithRecovery} from 'services/gitPrompts/runWithRecovery';
import {createShellError} from '../../shellErrors';

/** Returns the `context` that services/gitPrompts takes. */
const getPromptContext = ({shell: {services}}, repository) => ({
  services,
  prompts: services.prompts,
  repository,
});

/**
 * Like `runWithRecovery`, but a dismissed dialog throws the error that opened
 * it, so that the command prints why it did nothing.
 */
export async function runWithPrompts(context, repository, attempt, recoveries) {
  let attemptError = null;
  const recordFailure = error => {
    attemptError = error;
    throw error;
  };
  try {
    return await runWithRecovery(
      getPromptContext(context, repository),
      options => attempt(options).catch(recordFailure),
      recoveries,
    );
  } catch (error) {
    throw error.code === 'CANCELLED' ? attemptError : error;
  }
}

/** Returns the result of `askUser(promptContext)`, or throws `dismissalCode` if its dialog is dismissed. */
export async function requireConfirmation(
  context,
  askUser,
  dismissalCode = 'NOTHING_DISCARDED',
) {
  try {
    return await askUser(getPromptContext(context));
  } catch (error) {
    throw error.code === 'CANCELLED' ? createShellError(dismissalCode) : error;
  }
}
