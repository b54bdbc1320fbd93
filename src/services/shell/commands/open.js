import {getFileEntry} from '../fileOperations';
import {assertOperandCount} from '../syntax/parseArguments';

export async function runOpen(context) {
  assertOperandCount(context.operands, 1);
  await context.forEachOperand(context.operands, async operand => {
    const [, fileOperand, line] = /^(.*?)(?::(\d+)(?::\d+)?)?$/s.exec(operand);
    const {path} = await getFileEntry(context.shell, fileOperand);
    context.terminal.openFile(path, line && Number(line));
  });
}
