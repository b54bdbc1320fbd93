import {computeDiff} from 'services/diff/computeDiff';
import {isSameOrDescendant} from 'utils/paths';
import {assertOperandCount} from '../../syntax/parseArguments';
import {
  getGitText,
  getRequiredStatus,
  splitRevisionsAndPaths,
} from './gitHelpers';

const CONTEXT_LINE_COUNT = 3;
const LINE_STYLES = {'-': 'red', '+': 'green'};

// Changes whose context lines touch share a hunk.
function groupChanges(changes) {
  const groups = [];
  for (const change of changes) {
    const previousChange = groups.at(-1)?.at(-1);
    if (change.oldStart - previousChange?.oldEnd <= 2 * CONTEXT_LINE_COUNT) {
      groups.at(-1).push(change);
    } else {
      groups.push([change]);
    }
  }
  return groups;
}

function formatRange(start, end) {
  const count = end - start;
  return count === 1
    ? String(start + 1)
    : `${count === 0 ? start : start + 1},${count}`;
}

async function writeLines(context, marker, lines) {
  for (const line of lines) {
    const hasNewline = line.endsWith('\n');
    const text = marker + (hasNewline ? line.slice(0, -1) : line);
    await context.writeLine(
      marker === ' ' ? text : context.styleText(LINE_STYLES[marker], text),
    );
    if (!hasNewline) {
      await context.writeLine('\\ No newline at end of file');
    }
  }
}

async function writeHunk(context, {oldLines, newLines}, changes) {
  const first = changes[0];
  const last = changes.at(-1);
  const beforeCount = Math.min(CONTEXT_LINE_COUNT, first.oldStart);
  const afterCount = Math.min(
    CONTEXT_LINE_COUNT,
    oldLines.length - last.oldEnd,
  );
  const oldRange = formatRange(
    first.oldStart - beforeCount,
    last.oldEnd + afterCount,
  );
  const newRange = formatRange(
    first.newStart - beforeCount,
    last.newEnd + afterCount,
  );
  await context.writeLine(
    context.styleText('cyan', `@@ -${oldRange} +${newRange} @@`),
  );

  let oldIndex = first.oldStart - beforeCount;
  for (const {oldStart, oldEnd, newStart, newEnd} of changes) {
    await writeLines(context, ' ', oldLines.slice(oldIndex, oldStart));
    await writeLines(context, '-', oldLines.slice(oldStart, oldEnd));
    await writeLines(context, '+', newLines.slice(newStart, newEnd));
    oldIndex = oldEnd;
  }
  await writeLines(
    context,
    ' ',
    oldLines.slice(oldIndex, oldIndex + afterCount),
  );
}

async function writeFileDiff(context, {status}, fileDiff) {
  const {path, kind, oldText, newText, oldMode, newMode} = fileDiff;
  const writeHeader = text =>
    context.writeLine(context.styleText('bold', text));
  await writeHeader(`diff --git a/${path} b/${path}`);
  if (status === 'added') {
    await writeHeader(`new file mode ${newMode.toString(8)}`);
  } else if (status === 'deleted') {
    await writeHeader(`deleted file mode ${oldMode.toString(8)}`);
  }
  if (kind !== 'text') {
    await context.writeLine(getGitText(`diff.${kind}`));
    return;
  }
  await writeHeader(status === 'added' ? '--- /dev/null' : `--- a/${path}`);
  await writeHeader(status === 'deleted' ? '+++ /dev/null' : `+++ b/${path}`);
  const diff = await computeDiff(oldText, newText, {signal: context.signal});
  for (const changes of groupChanges(diff.changes)) {
    await writeHunk(context, diff, changes);
  }
}

// Returns items that `getFileDiff` accepts.
async function listChanges(repository, revisions, isStaged) {
  if (revisions.length > 0) {
    const [from, to = isStaged ? 'INDEX' : 'WORKTREE'] = revisions;
    return repository.listChangedFiles({from, to});
  }
  const area = isStaged ? 'staged' : 'unstaged';
  const status = await getRequiredStatus(repository);
  return status[area]
    .filter(change => change.status !== 'untracked')
    .map(change => ({...change, area}));
}

export async function runDiff(context, repository) {
  const {options} = context;
  const {revisions, paths} = await splitRevisionsAndPaths(context);
  assertOperandCount(revisions, 0, options.isStaged ? 1 : 2);
  const isSelected = change =>
    paths.length === 0 ||
    paths.some(path => isSameOrDescendant(change.path, path));

  const changes = await listChanges(repository, revisions, options.isStaged);
  for (const change of changes.filter(isSelected)) {
    await (options.showsOnlyNames
      ? context.writeLine(change.path)
      : writeFileDiff(context, change, await repository.getFileDiff(change)));
  }
}
