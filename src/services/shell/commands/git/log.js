import dayjs from 'dayjs';
import {formatShortOid} from 'utils/formatShortOid';
import {joinLines} from '../../streams/streamText';
import {assertOperandCount, parseCount} from '../../syntax/parseArguments';
import {getGitText, splitRevisionsAndPaths} from './gitHelpers';

// On the screen, which has no pager, the log stops here unless -n says otherwise.
const SCREEN_COMMIT_COUNT = 200;

function formatRefs(context, refs) {
  if (!context.isTerminalOutput || refs.length === 0) {
    return '';
  }
  const names = refs.map(({name, isCurrent}) =>
    isCurrent ? `HEAD -> ${name}` : name,
  );
  return context.styleText('cyan', ` (${names.join(', ')})`);
}

function formatCommit(context, {oid, subject, message, author, refs}) {
  const refsText = formatRefs(context, refs);
  if (context.options.isOneLine) {
    return [
      `${context.styleText('yellow', formatShortOid(oid))}${refsText} ${subject}`,
    ];
  }
  const date = dayjs(author.timestamp).format('ddd MMM D HH:mm:ss YYYY ZZ');
  return [
    context.styleText('yellow', `commit ${oid}`) + refsText,
    getGitText('author', author),
    getGitText('date', {date}),
    '',
    ...message
      .trimEnd()
      .split('\n')
      .map(line => `    ${line}`),
  ];
}

export async function runLog(context, repository) {
  const {options} = context;
  const {revisions, paths} = await splitRevisionsAndPaths(context);
  assertOperandCount(revisions, 0, 1);
  const count = parseCount(
    options.maxCount,
    context.isTerminalOutput ? SCREEN_COMMIT_COUNT : Infinity,
  );
  const commits = await repository.listCommits({
    revision: revisions[0],
    all: options.includesAll,
    count,
    paths: paths.length > 0 ? paths : undefined,
  });

  for (const [index, commit] of commits.entries()) {
    const separator = index === 0 || options.isOneLine ? '' : '\n';
    await context.write(separator + joinLines(formatCommit(context, commit)));
  }
  if (options.maxCount === undefined && commits.length === count) {
    await context.writeLine(
      context.styleText('muted', getGitText('logLimit', {count})),
    );
  }
}
