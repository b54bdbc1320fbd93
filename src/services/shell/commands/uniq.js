import {getLineContent, readLineBatches} from '../streams/streamText';
import {assertOperandCount} from '../syntax/parseArguments';

const COUNT_WIDTH = 7;

function formatGroup(group, options) {
  const isHidden =
    group === null ||
    (group.count === 1 ? options.showsOnlyRepeated : options.showsOnlyUnique);
  if (isHidden) {
    return '';
  }
  return options.showsCounts
    ? `${String(group.count).padStart(COUNT_WIDTH)} ${group.line}\n`
    : `${group.line}\n`;
}

export async function runUniq(context) {
  const {options} = context;
  assertOperandCount(context.operands, 0, 1);
  await context.forEachOperand(context.getInputOperands(), async operand => {
    let group = null;
    const chunks = await context.openInput(operand);
    for await (const lines of readLineBatches(chunks)) {
      let output = '';
      for (const line of lines) {
        const content = getLineContent(line);
        const key = options.ignoresCase ? content.toUpperCase() : content;
        if (key === group?.key) {
          group.count++;
        } else {
          output += formatGroup(group, options);
          group = {key, line, count: 1};
        }
      }
      await context.write(output);
    }
    await context.write(formatGroup(group, options));
  });
}
