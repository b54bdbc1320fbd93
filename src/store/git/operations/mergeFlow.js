import {askQuestion} from 'services/gitPrompts/questions';
import {tabSelected} from '../gitSlice';
import {showResult} from './showResult';

export const showConflicts = ({dispatch}) => dispatch(tabSelected('changes'));

/** Offers to resolve the changes that were stashed for a merge, if they no longer apply. */
export async function offerStashResolution(context, stash) {
  if (stash?.state === 'conflict') {
    await askQuestion(context, 'restoreConflict', {paths: stash.paths});
    await context.repository.popStash(0, {
      allowConflicts: true,
    });
    showConflicts(context);
  }
}

/** Reports a MergeResult. `resultKey` is the toast for one that brought commits. */
export async function reportMerge(
  context,
  {outcome, stash},
  resultKey,
  values,
) {
  if (outcome === 'conflicts') {
    showConflicts(context);
    if (stash) {
      showResult(context, 'stashPending');
    }
    return;
  }
  showResult(context, outcome === 'upToDate' ? 'upToDate' : resultKey, values);
  await offerStashResolution(context, stash);
}
