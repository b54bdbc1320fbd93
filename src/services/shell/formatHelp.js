import {getShellText} from './shellMessages';
import {joinLines} from './streams/streamText';

// A description that does not fit beside its term goes on the next line.
function formatTable(rows, context) {
  const termWidth = Math.max(...rows.map(([term]) => term.length));
  const isSideBySide = rows.every(
    ([, description]) =>
      termWidth + description.length + 4 <= context.terminal.columnCount,
  );
  return rows.flatMap(([term, description]) =>
    isSideBySide
      ? `  ${context.styleText('cyan', term.padEnd(termWidth))}  ${description}`
      : [`  ${context.styleText('cyan', term)}`, `    ${description}`],
  );
}

const getSummaryRow = ({name, summary}) => [name, summary];

const getOptionRow = ({flags, argument, description}) => [
  argument ? `${flags.join(', ')} ${argument}` : flags.join(', '),
  description,
];

export function formatCommandHelp(definition, context) {
  const {usage, summary, options, subcommands = []} = definition;
  const rows = [
    ...options.map(getOptionRow),
    ...subcommands.map(getSummaryRow),
  ];
  return joinLines([
    context.styleText('bold', getShellText('usage', {usage})),
    summary,
    ...formatTable(rows, context),
  ]);
}

export function formatCommandList(definitions, context) {
  return joinLines([
    ...formatTable(definitions.map(getSummaryRow), context),
    getShellText('helpFooter'),
  ]);
}
