import {getShellText} from '../shellMessages';
import {countNewlines, rejectUtf16} from '../streams/streamText';
import {parseCount} from '../syntax/parseArguments';

export const DEFAULT_LINE_COUNT = 10;

/** Returns the offset after the first `lineCount` lines of `text`, or its length if it has fewer. */
export function getOffsetAfterLines(text, lineCount) {
  let offset = 0;
  for (let index = 0; index < lineCount && offset < text.length; index++) {
    const newlineIndex = text.indexOf('\n', offset);
    offset = newlineIndex < 0 ? text.length : newlineIndex + 1;
  }
  return offset;
}

/** Calls `writeExcerpt(chunks)` for each input, under a heading if there are several. */
export async function writeExcerpts(context, operands, writeExcerpt) {
  let separator = '';
  await context.forEachOperand(
    context.getInputOperands(operands),
    async operand => {
      const chunks = await context.openInput(operand);
      if (operands.length > 1) {
        const name = operand === '-' ? getShellText('standardInput') : operand;
        await context.writeLine(`${separator}==> ${name} <==`);
        separator = '\n';
      }
      await writeExcerpt(rejectUtf16(chunks));
    },
  );
}

export async function runHead(context) {
  const lineCount = parseCount(context.options.lineCount, DEFAULT_LINE_COUNT);
  await writeExcerpts(context, context.operands, async chunks => {
    let remainingCount = lineCount;
    for await (const chunk of chunks) {
      const text = chunk.slice(0, getOffsetAfterLines(chunk, remainingCount));
      await context.write(text);
      remainingCount -= countNewlines(text);
      if (remainingCount === 0) {
        break;
      }
    }
  });
}
