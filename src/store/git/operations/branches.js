import {confirmDestruction} from 'services/gitPrompts/questions';
import {
  DELETE_BRANCH_RECOVERIES,
  MERGE_RECOVERIES,
  requestBranchName,
  SWITCH_RECOVERIES,
} from 'services/gitPrompts/recoveries';
import {runWithRecovery} from 'services/gitPrompts/runWithRecovery';
import {reportMerge} from './mergeFlow';
import {showResult} from './showResult';

/** Creates a branch at the revision `startPoint`, or at HEAD, and switches to it. */
export async function createBranch(
  context,
  {startPoint, startLabel = startPoint},
) {
  const {repository, status} = context;
  const name = await requestBranchName(
    context,
    startLabel ?? status.branch ?? 'HEAD',
  );
  const {didStash} = await runWithRecovery(
    context,
    options =>
      repository.createBranch(name, {
        ...options,
        startPoint,
        shouldSwitch: true,
      }),
    SWITCH_RECOVERIES,
  );
  showResult(context, didStash ? 'stashedAndSwitched' : 'switched', {name});
}

/** With `detach`, `name` is a revision, which the user knows as `label`. */
export async function switchBranch(context, {name, label, detach}) {
  const {branch, didStash} = await runWithRecovery(
    context,
    options => context.repository.switchBranch(name, {...options, detach}),
    SWITCH_RECOVERIES,
  );
  showResult(context, didStash ? 'stashedAndSwitched' : 'switched', {
    name: branch ?? label,
  });
}

export async function deleteBranch(context, {name}) {
  await confirmDestruction(context, 'deleteBranch', {name});
  await runWithRecovery(
    context,
    options => context.repository.deleteBranch(name, options),
    DELETE_BRANCH_RECOVERIES,
  );
  showResult(context, 'branchDeleted', {name});
}

export async function mergeBranch(context, {name}) {
  const result = await runWithRecovery(
    context,
    options => context.repository.merge(name, options),
    MERGE_RECOVERIES,
  );
  await reportMerge(context, result, 'merged', {name});
}
