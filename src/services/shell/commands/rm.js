import {
  endsWithDotSegment,
  getOperandEntry,
  resolveOperand,
} from '../fileOperations';
import {createShellError} from '../shellErrors';
import {assertOperandCount} from '../syntax/parseArguments';

export async function runRm(context) {
  const {shell, files, options, operands} = context;
  assertOperandCount(operands, options.isForced ? 0 : 1);
  await context.forEachOperand(operands, async operand => {
    if (
      options.isForced &&
      (operand === '' || !(await files.exists(resolveOperand(shell, operand))))
    ) {
      return;
    }
    const entry = await getOperandEntry(shell, operand);
    if (entry.path === '') {
      throw createShellError('PROJECT_ROOT');
    }
    if (entry.isDirectory && !options.isRecursive) {
      throw createShellError('RECURSION_REQUIRED');
    }
    if (endsWithDotSegment(operand)) {
      throw createShellError('DOT_OPERAND');
    }
    await files.remove(entry.path);
  });
}
