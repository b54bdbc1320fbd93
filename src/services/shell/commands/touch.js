import {resolveOperand} from '../fileOperations';
import {createShellError} from '../shellErrors';
import {assertOperandCount} from '../syntax/parseArguments';

export async function runTouch(context) {
  const {shell, files, operands} = context;
  assertOperandCount(operands, 1);
  await context.forEachOperand(operands, async operand => {
    const path = resolveOperand(shell, operand);
    if (await files.exists(path)) {
      await files.applyChange({type: 'written', path}, () =>
        files.storage.setModifiedAt(files.resolvePath(path), Date.now()),
      );
    } else if (operand.endsWith('/')) {
      throw createShellError('NOT_FOUND');
    } else {
      await files.createFile(path);
    }
  });
}
