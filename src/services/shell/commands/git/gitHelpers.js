import {resolveOperand} from '../../fileOperations';
import {createShellError, EXIT_CODES} from '../../shellErrors';
import {getShellText} from '../../shellMessages';

export const getGitText = (key, values) => getShellText(`git.${key}`, values);

export const resolvePaths = (context, operands = context.operands) =>
  operands.map(operand => resolveOperand(context.shell, operand));

export async function getRequiredStatus(repository) {
  const status = await repository.getStatus();
  if (!status) {
    throw createShellError('GIT_NO_REPOSITORY');
  }
  return status;
}

/** Returns `{revisions, paths}`. Without "--", the paths begin at the first operand that exists. */
export async function splitRevisionsAndPaths(context) {
  const {files, operands, separatorIndex} = context;
  let pathIndex = separatorIndex ?? 0;
  while (
    separatorIndex === null &&
    pathIndex < operands.length &&
    !(await files.exists(resolveOperand(context.shell, operands[pathIndex])))
  ) {
    pathIndex++;
  }
  return {
    revisions: operands.slice(0, pathIndex),
    paths: resolvePaths(context, operands.slice(pathIndex)),
  };
}

export async function reportConflicts(context, paths) {
  for (const path of paths) {
    context.exitCode = EXIT_CODES.failure;
    await context.writeErrorLine(
      getGitText('conflict', {path: context.shell.getRelativePath(path)}),
    );
  }
}

/** Says what became of changes that were stashed for a merge. */
export async function reportAutoStash(context, stash) {
  if (stash) {
    await context.writeLine(getGitText(`autoStash.${stash.state}`));
  }
}

export async function reportMerge(context, {outcome, conflictPaths, stash}) {
  await reportConflicts(context, conflictPaths ?? []);
  await context.writeLine(getGitText(`merge.${outcome}`));
  await reportAutoStash(context, stash);
}
