import {
  assertSameKind,
  copyOverFile,
  endsWithDotSegment,
  forEachTransfer,
  isSamePath,
} from '../fileOperations';
import {createShellError} from '../shellErrors';
import {assertOperandCount} from '../syntax/parseArguments';

async function replaceDestination(files, source, destinationPath) {
  if (!source.isDirectory) {
    // The destination changes atomically, and its tab stays open.
    await copyOverFile(files, source, destinationPath);
    await files.remove(source.path, {isPermanent: true});
    return;
  }
  if ((await files.listNames(destinationPath)).length > 0) {
    throw createShellError('DESTINATION_NOT_EMPTY');
  }
  await files.remove(destinationPath, {isPermanent: true});
  await files.move(source.path, destinationPath);
}

export async function runMv(context) {
  const {files, options} = context;
  assertOperandCount(context.operands, 2);
  await forEachTransfer(context, async (source, destinationPath, operand) => {
    if (endsWithDotSegment(operand)) {
      throw createShellError('DOT_OPERAND');
    }
    const destination = isSamePath(source.path, destinationPath)
      ? null
      : await files.getEntry(destinationPath);
    if (!destination) {
      await files.move(source.path, destinationPath);
    } else if (!options.keepsExisting) {
      assertSameKind(source, destination);
      await replaceDestination(files, source, destinationPath);
    }
  });
}
