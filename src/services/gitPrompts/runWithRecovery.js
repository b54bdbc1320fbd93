import {requestForm} from './requestForm';

const SHARED_RECOVERIES = {
  GIT_AUTHOR_MISSING: async ({services}) => {
    await requestForm(services, 'author');
  },
  GIT_AUTH_REQUIRED: async ({services}, {host}) => {
    await requestForm(services, 'token', {host, reason: 'required'});
  },
  GIT_AUTH_REJECTED: async ({services}, {host}) => {
    await requestForm(services, 'token', {host, reason: 'rejected'});
  },
};

/**
 * Calls `attempt(options)` until it succeeds. For an error code with a recovery,
 * `recovery(context, details)` asks the user, and resolves with any options to
 * add to the next attempt. Other errors, and CANCELLED from a recovery, are thrown.
 */
export async function runWithRecovery(context, attempt, recoveries = {}) {
  const options = {};
  while (true) {
    try {
      return await attempt(options);
    } catch (error) {
      const recover = recoveries[error.code] ?? SHARED_RECOVERIES[error.code];
      if (!recover) {
        throw error;
      }
      Object.assign(options, await recover(context, error.details));
    }
  }
}
