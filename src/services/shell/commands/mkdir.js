import {getAncestorPaths} from 'utils/paths';
import {resolveOperand} from '../fileOperations';
import {createShellError} from '../shellErrors';
import {assertOperandCount} from '../syntax/parseArguments';

async function createWithParents(files, path) {
  for (const directoryPath of [...getAncestorPaths(path), path]) {
    const entry = await files.getEntry(directoryPath);
    if (!entry) {
      await files.createDirectory(directoryPath);
    } else if (!entry.isDirectory) {
      throw createShellError('NOT_DIRECTORY');
    }
  }
}

export async function runMkdir(context) {
  const {shell, files, options, operands} = context;
  assertOperandCount(operands, 1);
  await context.forEachOperand(operands, async operand => {
    const path = resolveOperand(shell, operand);
    if (options.createsParents) {
      await createWithParents(files, path);
    } else if (await files.exists(path)) {
      throw createShellError('ALREADY_EXISTS');
    } else {
      await files.createDirectory(path);
    }
  });
}
