import {countNewlines} from '../streams/streamText';
import {parseCount} from '../syntax/parseArguments';
import {DEFAULT_LINE_COUNT, getOffsetAfterLines, writeExcerpts} from './head';

async function writeAfterLines(context, chunks, skipCount) {
  let remainingCount = skipCount;
  for await (const chunk of chunks) {
    const offset = getOffsetAfterLines(chunk, remainingCount);
    remainingCount -= countNewlines(chunk.slice(0, offset));
    await context.write(chunk.slice(offset));
  }
}

// Only the chunks that can still hold one of the last lines stay in memory.
async function writeLastLines(context, chunks, lineCount) {
  const keptChunks = [];
  let newlineCount = 0;
  for await (const text of chunks) {
    keptChunks.push({text, newlineCount: countNewlines(text)});
    newlineCount += keptChunks.at(-1).newlineCount;
    while (newlineCount - keptChunks[0].newlineCount > lineCount) {
      newlineCount -= keptChunks.shift().newlineCount;
    }
  }
  const texts = keptChunks.map(chunk => chunk.text);
  const keptLineCount = newlineCount + (texts.at(-1)?.endsWith('\n') ? 0 : 1);
  await writeAfterLines(context, texts, Math.max(0, keptLineCount - lineCount));
}

export async function runTail(context) {
  const operands = [...context.operands];
  const countText =
    context.options.lineCount ??
    (/^\+\d+$/.test(operands[0]) ? operands.shift() : undefined);
  const count = parseCount(countText?.replace(/^[+-]/, ''), DEFAULT_LINE_COUNT);

  await writeExcerpts(context, operands, chunks =>
    countText?.startsWith('+')
      ? writeAfterLines(context, chunks, Math.max(0, count - 1))
      : writeLastLines(context, chunks, count),
  );
}
