import {getOperandEntry} from '../fileOperations';
import {createShellError} from '../shellErrors';
import {getShellText} from '../shellMessages';
import {parseCount} from '../syntax/parseArguments';
import {listVisibleEntries, styleEntryName} from './ls';

export async function runTree(context) {
  const {shell, options, operands} = context;
  const maxDepth = parseCount(options.maxDepth, Infinity);
  if (maxDepth === 0) {
    throw createShellError('INVALID_NUMBER', {value: options.maxDepth});
  }
  let directoryCount = 0;
  let fileCount = 0;

  async function writeEntry(entry, prefix, indent, depth) {
    await context.writeLine(prefix + styleEntryName(context, entry));
    if (!entry.isDirectory) {
      fileCount++;
      return;
    }
    directoryCount++;
    if (depth === maxDepth) {
      return;
    }
    const children = (await listVisibleEntries(context, entry.path)).filter(
      child => child.isDirectory || !options.showsOnlyDirectories,
    );
    for (const [index, child] of children.entries()) {
      const isLast = index === children.length - 1;
      await writeEntry(
        child,
        indent + (isLast ? '└── ' : '├── '),
        indent + (isLast ? '    ' : '│   '),
        depth + 1,
      );
    }
  }

  await context.forEachOperand(
    operands.length > 0 ? operands : ['.'],
    async name =>
      writeEntry({...(await getOperandEntry(shell, name)), name}, '', '', 0),
  );

  const totals = [getShellText('directoryCount', {count: directoryCount})];
  if (!options.showsOnlyDirectories) {
    totals.push(getShellText('fileCount', {count: fileCount}));
  }
  await context.writeLine(`\n${context.styleText('muted', totals.join(', '))}`);
}
