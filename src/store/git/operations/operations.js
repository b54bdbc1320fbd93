import * as branches from './branches';
import * as changes from './changes';
import * as conflicts from './conflicts';
import * as remotes from './remotes';
import * as stash from './stash';

/**
 * What the Git screen can do, with the questions and messages around each call.
 * An operation is `async (context, parameters)`, where `context` is
 * `{services, prompts, repository, status, drafts, signal, dispatch}`.
 */
export const OPERATIONS = {
  ...branches,
  ...changes,
  ...conflicts,
  ...remotes,
  ...stash,
};
