import {rejectUtf16} from '../streams/streamText';

const LINE_NUMBER_WIDTH = 6;

// The returned function keeps its count across chunks and files.
function createLineNumberer() {
  let lineNumber = 0;
  let isAtLineStart = true;

  return chunk =>
    chunk.replace(/[^\n]*\n|[^\n]+/g, line => {
      const prefix = isAtLineStart
        ? `${String(++lineNumber).padStart(LINE_NUMBER_WIDTH)}\t`
        : '';
      isAtLineStart = line.endsWith('\n');
      return prefix + line;
    });
}

export async function runCat(context) {
  const numberLines = createLineNumberer();
  await context.forEachOperand(context.getInputOperands(), async operand => {
    const chunks = await context.openInput(operand);
    const isCopy =
      !context.isTerminalOutput && !context.options.showsLineNumbers;
    for await (const chunk of isCopy ? chunks : rejectUtf16(chunks)) {
      await context.write(
        context.options.showsLineNumbers ? numberLines(chunk) : chunk,
      );
    }
  });
}
