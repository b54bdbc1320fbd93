import {getNameKey} from 'services/files/fileNames';
import {normalizeProjectPath} from 'services/files/projectPaths';
import {getBaseName, isSameOrDescendant, joinPath} from 'utils/paths';
import {createShellError} from './shellErrors';

const MAX_BUFFERED_MEGABYTES = 64;

/** Limits what `sort`, a redirect or an overwriting `cp` or `mv` holds in memory. */
export function assertBufferable(byteCount) {
  if (byteCount > MAX_BUFFERED_MEGABYTES * 1024 * 1024) {
    throw createShellError('TOO_MUCH_DATA', {limit: MAX_BUFFERED_MEGABYTES});
  }
}

/** Every command that overwrites the contents of a file does so here. */
export function replaceFile(files, path, bytes) {
  return files.writeBytes(path, bytes);
}

export async function copyOverFile(files, source, destinationPath) {
  assertBufferable(source.size);
  await replaceFile(files, destinationPath, await files.readBytes(source.path));
}

/** Returns the project path of an operand. Throws OUTSIDE_PROJECT. */
export function resolveOperand(shell, operand) {
  // An empty operand must not stand for the working directory, as in `rm -r ""`.
  if (operand === '') {
    throw createShellError('NOT_FOUND');
  }
  return normalizeProjectPath(operand, shell.workingDirectory);
}

/** Returns `{path, isDirectory, size, modifiedAt}` for an operand that must exist. */
export async function getOperandEntry(shell, operand) {
  const path = resolveOperand(shell, operand);
  const entry = await shell.files.getEntry(path);
  if (!entry) {
    throw createShellError('NOT_FOUND');
  }
  if (operand.endsWith('/') && !entry.isDirectory) {
    throw createShellError('NOT_DIRECTORY');
  }
  return {...entry, path};
}

/** Like `getOperandEntry`, for an operand that must be a file. */
export async function getFileEntry(shell, operand) {
  const entry = await getOperandEntry(shell, operand);
  if (entry.isDirectory) {
    throw createShellError('IS_DIRECTORY');
  }
  return entry;
}

export const endsWithDotSegment = operand => /(^|\/)\.\.?\/*$/.test(operand);

/** Returns how `path`, below the directory that `operand` names, is printed. */
export function getDisplayPath(operand, directoryPath, path) {
  const relativePath =
    directoryPath === '' ? path : path.slice(directoryPath.length + 1);
  return operand === '' || operand.endsWith('/')
    ? operand + relativePath
    : `${operand}/${relativePath}`;
}

/** Paths that differ only in letter case name one entry on some volumes. */
export const isSamePath = (firstPath, secondPath) =>
  getNameKey(firstPath) === getNameKey(secondPath);

/**
 * Calls `transfer(source, destinationPath, operand)` for each source operand of
 * `cp` or `mv`. The last operand is the destination, or a directory to go into.
 */
export async function forEachTransfer(context, transfer) {
  const {shell, operands} = context;
  const sourceOperands = operands.slice(0, -1);
  const targetOperand = operands.at(-1);
  const targetPath = resolveOperand(shell, targetOperand);
  const isTargetDirectory = (await shell.files.getEntry(targetPath))
    ?.isDirectory;
  if (sourceOperands.length > 1 && !isTargetDirectory) {
    throw createShellError('TARGET_NOT_DIRECTORY', {target: targetOperand});
  }

  const destinationKeys = new Set();
  await context.forEachOperand(sourceOperands, async operand => {
    const source = await getOperandEntry(shell, operand);
    if (
      targetOperand.endsWith('/') &&
      !isTargetDirectory &&
      !source.isDirectory
    ) {
      throw createShellError('TARGET_NOT_DIRECTORY', {target: targetOperand});
    }
    const isTargetParent =
      isTargetDirectory &&
      !endsWithDotSegment(operand) &&
      !isCaseChange(source.path, targetPath);
    const destinationPath = isTargetParent
      ? joinPath(targetPath, getBaseName(source.path))
      : targetPath;
    assertDistinct(source, destinationPath);
    // Of two source files with one name, the second would destroy the first.
    if (
      !source.isDirectory &&
      destinationKeys.has(getNameKey(destinationPath))
    ) {
      throw createShellError('ALREADY_EXISTS');
    }
    await transfer(source, destinationPath, operand);
    destinationKeys.add(getNameKey(destinationPath));
  });
}

const isCaseChange = (sourcePath, destinationPath) =>
  sourcePath !== destinationPath && isSamePath(sourcePath, destinationPath);

function assertDistinct(source, destinationPath) {
  if (source.path === destinationPath) {
    throw createShellError('SAME_FILE');
  }
  if (
    source.isDirectory &&
    !isCaseChange(source.path, destinationPath) &&
    isSameOrDescendant(getNameKey(destinationPath), getNameKey(source.path))
  ) {
    throw createShellError('INTO_ITSELF');
  }
}

/** Throws unless `source` and the existing `destination` are both files or both directories. */
export function assertSameKind(source, destination) {
  if (source.isDirectory !== destination.isDirectory) {
    throw createShellError(
      source.isDirectory ? 'DESTINATION_IS_FILE' : 'DESTINATION_IS_DIRECTORY',
    );
  }
}
