import {assertBufferable} from '../../fileOperations';
import {EXIT_CODES} from '../../shellErrors';
import {
  BYTE_ORDER_MARK,
  getContentOffset,
  getLineContent,
  joinLines,
  readLineBatches,
} from '../../streams/streamText';
import {sortInSlices} from './sortInSlices';
import {createSortKeyEncoder} from './sortKeys';

const LINES_PER_SLICE = 512;

// A record is one string: the sort key, then the line's index in base 36. Plain
// strings sort without a comparator, and the index makes the sort stable.
const INDEX_LENGTH = 6;
const INDEX_RADIX = 36;

const createRecord = (sortKey, index) =>
  [sortKey, index.toString(INDEX_RADIX).padStart(INDEX_LENGTH, '0')].join('');
const getSortKey = record => record.slice(0, -INDEX_LENGTH);
const getLineIndex = record =>
  parseInt(record.slice(-INDEX_LENGTH), INDEX_RADIX);

async function readRecords(context) {
  const encodeSortKey = createSortKeyEncoder(context.options);
  const lines = [];
  const records = [];
  let characterCount = 0;
  await context.forEachOperand(context.getInputOperands(), async operand => {
    const chunks = await context.openInput(operand);
    for await (const batch of readLineBatches(chunks)) {
      for (const line of batch) {
        characterCount += line.length + 1;
        records.push(
          createRecord(encodeSortKey(getLineContent(line)), lines.length),
        );
        if (lines.push(line) % LINES_PER_SLICE === 0) {
          await context.yieldIfNeeded();
        }
      }
      assertBufferable(characterCount);
    }
  });
  return {lines, records};
}

export async function runSort(context) {
  const {isReversed, isUnique} = context.options;
  const {lines, records: unsortedRecords} = await readRecords(context);
  if (context.exitCode !== EXIT_CODES.success) {
    return;
  }
  const records = await sortInSlices(unsortedRecords, context.yieldIfNeeded);

  // A BOM stays at the start, wherever its line goes.
  if (lines[0]?.startsWith(BYTE_ORDER_MARK)) {
    await context.write(BYTE_ORDER_MARK);
  }
  const outputLines = [];
  for (let step = 0; step < records.length; step++) {
    const index = isReversed ? records.length - 1 - step : step;
    const isDuplicate =
      isUnique &&
      index > 0 &&
      getSortKey(records[index - 1]) === getSortKey(records[index]);
    if (!isDuplicate) {
      const line = lines[getLineIndex(records[index])];
      outputLines.push(line.slice(getContentOffset(line)));
    }
    if (step % LINES_PER_SLICE === 0) {
      await context.write(joinLines(outputLines.splice(0)));
    }
  }
  await context.write(joinLines(outputLines));
}
