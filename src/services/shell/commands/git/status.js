import {formatShortOid} from 'utils/formatShortOid';
import {assertOperandCount} from '../../syntax/parseArguments';
import {getGitText, getRequiredStatus} from './gitHelpers';

const STATUS_LETTERS = {added: 'A', modified: 'M', deleted: 'D'};
const LABEL_WIDTH = 12;

const isUntracked = change => change.status === 'untracked';

async function writeShortStatus(context, {staged, unstaged, conflicts}) {
  const codesByPath = new Map(conflicts.map(({path}) => [path, 'UU']));
  for (const {path, status} of staged) {
    codesByPath.set(path, `${STATUS_LETTERS[status]} `);
  }
  for (const {path, status} of unstaged.filter(item => !isUntracked(item))) {
    const stagedLetter = codesByPath.get(path)?.[0] ?? ' ';
    codesByPath.set(path, stagedLetter + STATUS_LETTERS[status]);
  }
  const rows = [
    ...[...codesByPath.keys()]
      .sort()
      .map(path => [path, codesByPath.get(path)]),
    ...unstaged.filter(isUntracked).map(({path}) => [path, '??']),
  ];
  for (const [path, code] of rows) {
    const styledCode = context.styleText(
      code[1] === ' ' ? 'green' : 'red',
      code,
    );
    await context.writeLine(
      `${styledCode} ${context.shell.getRelativePath(path)}`,
    );
  }
}

async function writeSection(context, headingKey, styleName, changes) {
  if (changes.length > 0) {
    await context.writeLine(getGitText(headingKey));
  }
  for (const {path, status} of changes) {
    const label = STATUS_LETTERS[status]
      ? getGitText(`change.${status}`).padEnd(LABEL_WIDTH)
      : '';
    const text = label + context.shell.getRelativePath(path);
    await context.writeLine(`  ${context.styleText(styleName, text)}`);
  }
}

async function writeLongStatus(context, status) {
  const {branch, headOid, staged, unstaged, conflicts} = status;
  await context.writeLine(
    branch
      ? getGitText('onBranch', {branch})
      : getGitText('detachedAt', {oid: formatShortOid(headOid)}),
  );
  if (status.upstream) {
    const isUpToDate = status.aheadCount + status.behindCount === 0;
    await context.writeLine(
      getGitText(isUpToDate ? 'upToDateWith' : 'aheadBehind', status),
    );
  }
  if (status.operation === 'merge') {
    await context.writeLine(getGitText('mergeInProgress'));
  }
  const modified = unstaged.filter(change => !isUntracked(change));
  await writeSection(context, 'stagedHeading', 'green', staged);
  await writeSection(context, 'conflictsHeading', 'red', conflicts);
  await writeSection(context, 'unstagedHeading', 'red', modified);
  await writeSection(
    context,
    'untrackedHeading',
    'red',
    unstaged.filter(isUntracked),
  );
  if (staged.length + unstaged.length + conflicts.length === 0) {
    await context.writeLine(getGitText('clean'));
  }
}

export async function runStatus(context, repository) {
  assertOperandCount(context.operands, 0, 0);
  const writeStatus = context.options.isShort
    ? writeShortStatus
    : writeLongStatus;
  await writeStatus(context, await getRequiredStatus(repository));
}
