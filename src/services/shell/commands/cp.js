import {joinPath} from 'utils/paths';
import {
  assertSameKind,
  copyOverFile,
  forEachTransfer,
  isSamePath,
} from '../fileOperations';
import {createShellError} from '../shellErrors';
import {assertOperandCount} from '../syntax/parseArguments';

async function copyEntry(context, source, destinationPath) {
  const {files, signal} = context;
  await context.yieldIfNeeded();
  const destination = await files.getEntry(destinationPath);
  if (!destination) {
    await files.copy(source.path, destinationPath, {signal});
    return;
  }
  assertSameKind(source, destination);
  if (source.isDirectory) {
    for (const child of await files.listDirectory(source.path)) {
      await copyEntry(context, child, joinPath(destinationPath, child.name));
    }
  } else if (!context.options.keepsExisting) {
    await copyOverFile(files, source, destinationPath);
  }
}

export async function runCp(context) {
  assertOperandCount(context.operands, 2);
  await forEachTransfer(context, async (source, destinationPath) => {
    if (source.isDirectory && !context.options.isRecursive) {
      throw createShellError('RECURSION_REQUIRED');
    }
    if (isSamePath(source.path, destinationPath)) {
      throw createShellError('SAME_FILE');
    }
    await copyEntry(context, source, destinationPath);
  });
}
