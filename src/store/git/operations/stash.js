import {confirmDestruction} from 'services/gitPrompts/questions';
import {POP_RECOVERIES} from 'services/gitPrompts/recoveries';
import {runWithRecovery} from 'services/gitPrompts/runWithRecovery';
import {AppError} from 'utils/AppError';
import {draftChanged} from '../gitSlice';
import {showConflicts} from './mergeFlow';
import {showResult} from './showResult';

/** Indexes shift when the stash changes, so an entry is found again by its commit. */
async function findStashIndex({repository}, {commit, index}) {
  const entry = (await repository.listStashes()).find(
    candidate => candidate.commit === commit,
  );
  if (!entry) {
    throw new AppError('GIT_STASH_NOT_FOUND', `no entry has commit ${commit}`, {
      index,
    });
  }
  return entry.index;
}

export async function pushStash(context, {message, includeUntracked}) {
  await runWithRecovery(context, () =>
    context.repository.pushStash({message, includeUntracked}),
  );
  context.dispatch(draftChanged({kind: 'stash', message: ''}));
  showResult(context, 'stashed');
}

export async function popStash(context, {entry, keepEntry}) {
  const {conflictPaths} = await runWithRecovery(
    context,
    async options =>
      context.repository.popStash(await findStashIndex(context, entry), {
        ...options,
        keepEntry,
      }),
    POP_RECOVERIES,
  );
  if (conflictPaths.length > 0) {
    showConflicts(context);
  } else {
    showResult(context, 'stashRestored');
  }
}

export async function dropStash(context, {entry}) {
  await confirmDestruction(context, 'dropStash', {label: entry.label});
  await context.repository.dropStash(await findStashIndex(context, entry));
  showResult(context, 'stashDropped');
}
