import {getOperandEntry} from '../fileOperations';
import {createShellError} from '../shellErrors';
import {assertOperandCount} from '../syntax/parseArguments';

export async function runCd(context) {
  const {shell, operands} = context;
  assertOperandCount(operands, 0, 1);
  const isReturning = operands[0] === '-';
  if (isReturning && shell.previousDirectory === null) {
    throw createShellError('NO_PREVIOUS_DIRECTORY');
  }
  const target = isReturning ? `/${shell.previousDirectory}` : operands[0];

  await context.forEachOperand([target ?? '/'], async operand => {
    const entry = await getOperandEntry(shell, operand);
    if (!entry.isDirectory) {
      throw createShellError('NOT_DIRECTORY');
    }
    shell.previousDirectory = shell.workingDirectory;
    shell.workingDirectory = entry.path;
    if (isReturning) {
      await context.writeLine(`/${entry.path}`);
    }
  });
}
