import {encodeLosslessText} from 'utils/losslessText';
import {resolveOperand} from '../fileOperations';
import {getShellText} from '../shellMessages';
import {countNewlines, rejectUtf16} from '../streams/streamText';

const COUNT_KEYS = ['countsLines', 'countsWords', 'countsBytes'];
const UNKNOWN_SIZE_WIDTH = 7;

async function countInput(context, chunks, countKeys) {
  const counts = {countsLines: 0, countsWords: 0, countsBytes: 0};
  let isInsideWord = false;
  for await (const chunk of chunks) {
    await context.yieldIfNeeded();
    counts.countsLines += countNewlines(chunk);
    if (countKeys.includes('countsWords')) {
      const continuesWord = isInsideWord && /^[^ \t-\r]/.test(chunk);
      const wordCount = chunk.match(/[^ \t-\r]+/g)?.length ?? 0;
      counts.countsWords += wordCount - (continuesWord ? 1 : 0);
      isInsideWord = /[^ \t-\r]/.test(chunk.slice(-1));
    }
    if (countKeys.includes('countsBytes')) {
      counts.countsBytes += encodeLosslessText(chunk).length;
    }
  }
  return countKeys.map(key => counts[key]);
}

// GNU wc pads to the digits of the inputs' total size, and to 7 if a size is unknown.
function getColumnWidth(rows, columnCount) {
  if (rows.length === 1 && columnCount === 1) {
    return 1;
  }
  const totalSize = rows.reduce((sum, row) => sum + (row.size ?? 0), 0);
  const isSizeKnown = rows.every(row => row.size !== undefined);
  return Math.max(
    String(totalSize).length,
    isSizeKnown ? 1 : UNKNOWN_SIZE_WIDTH,
  );
}

async function getInputSize({shell, files, streams}, operand) {
  if (operand === '-') {
    return streams.stdin?.size;
  }
  const entry = await files.getEntry(resolveOperand(shell, operand));
  return entry?.isDirectory ? undefined : (entry?.size ?? 0);
}

export async function runWc(context) {
  const {options, operands} = context;
  const chosenKeys = COUNT_KEYS.filter(key => options[key]);
  const countKeys = chosenKeys.length > 0 ? chosenKeys : COUNT_KEYS;

  const rows = [];
  await context.forEachOperand(context.getInputOperands(), async operand => {
    const row = {
      name: operands.length > 0 ? operand : null,
      size: await getInputSize(context, operand),
    };
    rows.push(row);
    const chunks = await context.openInput(operand);
    row.counts = await countInput(
      context,
      countKeys.includes('countsWords') ? rejectUtf16(chunks) : chunks,
      countKeys,
    );
  });

  const width = getColumnWidth(rows, countKeys.length);
  const countedRows = rows.filter(row => row.counts);
  if (operands.length > 1) {
    const counts = countKeys.map((_, index) =>
      countedRows.reduce((sum, row) => sum + row.counts[index], 0),
    );
    countedRows.push({name: getShellText('total'), counts});
  }
  for (const {name, counts} of countedRows) {
    const columns = counts.map(count => String(count).padStart(width));
    await context.writeLine([...columns, ...(name ? [name] : [])].join(' '));
  }
}
