import dayjs from 'dayjs';
import {getDisplayPath, getOperandEntry} from '../fileOperations';
import {joinLines} from '../streams/streamText';

const COLUMN_GAP = 2;
const LINES_PER_WRITE = 500;

const compareByName = (first, second) => (first.name < second.name ? -1 : 1);

export const styleEntryName = (context, {name, isDirectory}) =>
  isDirectory ? context.styleText('blue', name) : name;

/** Returns the sorted children of a directory, with hidden ones only if an option asks. */
export async function listVisibleEntries({files, options}, directoryPath) {
  const includesHidden = options.showsAll || options.showsHidden;
  const entries = await files.listDirectory(directoryPath);
  return entries
    .filter(({name}) => includesHidden || !name.startsWith('.'))
    .sort(compareByName);
}

const getMaxLength = texts =>
  texts.reduce((length, text) => Math.max(length, text.length), 0);

function formatLongLines(context, entries) {
  const sizes = entries.map(entry =>
    entry.isDirectory ? '-' : String(entry.size),
  );
  const sizeWidth = getMaxLength(sizes);
  return entries.map((entry, index) => {
    const type = entry.isDirectory ? 'd' : '-';
    const time = dayjs(entry.modifiedAt).format('YYYY-MM-DD HH:mm');
    const details = `${type} ${sizes[index].padStart(sizeWidth)} ${time}`;
    return `${context.styleText('muted', details)} ${styleEntryName(context, entry)}`;
  });
}

// Names run down each column, as in ls.
function formatColumns(context, entries) {
  const width = getMaxLength(entries.map(entry => entry.name)) + COLUMN_GAP;
  const columnCount = Math.max(
    1,
    Math.floor((context.terminal.columnCount + COLUMN_GAP) / width),
  );
  const rowCount = Math.ceil(entries.length / columnCount);
  const lines = Array(rowCount).fill('');
  entries.forEach((entry, index) => {
    const isLastInRow = index + rowCount >= entries.length;
    const padding = isLastInRow ? '' : ' '.repeat(width - entry.name.length);
    lines[index % rowCount] += styleEntryName(context, entry) + padding;
  });
  return lines;
}

async function writeEntries(context, entries) {
  const {options} = context;
  let lines;
  if (options.isLong) {
    lines = formatLongLines(context, entries);
  } else if (context.isTerminalOutput && !options.isOnePerLine) {
    lines = formatColumns(context, entries);
  } else {
    lines = entries.map(entry => styleEntryName(context, entry));
  }
  for (let index = 0; index < lines.length; index += LINES_PER_WRITE) {
    await context.write(joinLines(lines.slice(index, index + LINES_PER_WRITE)));
  }
}

async function writeDirectory(context, directory, {hasHeading, isFirst}) {
  const {options} = context;
  const children = await listVisibleEntries(context, directory.path);
  const dotEntries = options.showsAll
    ? ['.', '..'].map(name => ({...directory, name}))
    : [];

  if (hasHeading) {
    await context.writeLine(`${isFirst ? '' : '\n'}${directory.name}:`);
  }
  await writeEntries(context, [...dotEntries, ...children].sort(compareByName));

  if (options.isRecursive) {
    for (const child of children.filter(entry => entry.isDirectory)) {
      const name = getDisplayPath(directory.name, directory.path, child.path);
      await writeDirectory(context, {...child, name}, {hasHeading: true});
    }
  }
}

export async function runLs(context) {
  const {shell, options, operands} = context;
  const entries = [];
  await context.forEachOperand(
    operands.length > 0 ? operands : ['.'],
    async name => entries.push({...(await getOperandEntry(shell, name)), name}),
  );
  entries.sort(compareByName);

  const isListed = entry => entry.isDirectory && !options.listsDirectoryItself;
  const plainEntries = entries.filter(entry => !isListed(entry));
  await writeEntries(context, plainEntries);
  for (const [index, directory] of entries.filter(isListed).entries()) {
    await writeDirectory(context, directory, {
      hasHeading: operands.length > 1 || options.isRecursive,
      isFirst: index === 0 && plainEntries.length === 0,
    });
  }
}
