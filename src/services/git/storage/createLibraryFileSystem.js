import {Buffer} from 'buffer';

/** isomorphic-git addresses the project by this absolute path. */
export const LIBRARY_ROOT = '/';

const createSystemError = (code, path) =>
  Object.assign(new Error(`${code}: ${path}`), {code});

async function rejectUnsupported(path) {
  throw createSystemError('ENOTSUP', path);
}

/**
 * Returns the `fs.promises` subset that isomorphic-git needs for objects, refs
 * and configuration. The library never reaches the working tree.
 * `loadedFiles` maps project paths to bytes that are already in memory.
 */
export function createLibraryFileSystem(disk, loadedFiles = new Map()) {
  const toProjectPath = path => path.slice(LIBRARY_ROOT.length);

  async function getExistingEntry(path) {
    const entry = path && (await disk.findEntry(toProjectPath(path)));
    if (!entry) {
      throw createSystemError('ENOENT', path);
    }
    return entry;
  }

  async function stat(path) {
    const {isDirectory} = await getExistingEntry(path);
    return {isDirectory: () => isDirectory, isFile: () => !isDirectory};
  }

  async function readFile(path, options) {
    const {isDirectory, size} = await getExistingEntry(path);
    if (isDirectory) {
      throw createSystemError('EISDIR', path);
    }
    const projectPath = toProjectPath(path);
    if ((options?.encoding ?? options) === 'utf8') {
      return disk.readText(projectPath);
    }
    return loadedFiles.get(projectPath) ?? disk.readBytes(projectPath, size);
  }

  async function readdir(path) {
    if (!(await getExistingEntry(path)).isDirectory) {
      throw createSystemError('ENOTDIR', path);
    }
    return [...(await disk.listDirectory(toProjectPath(path))).keys()];
  }

  const promises = {
    stat,
    lstat: stat,
    readFile,
    readdir,
    writeFile: (path, contents) =>
      disk.writeBytes(toProjectPath(path), Buffer.from(contents)),
    mkdir: path => disk.createDirectory(toProjectPath(path)),
    unlink: rejectUnsupported,
    rmdir: rejectUnsupported,
    readlink: rejectUnsupported,
    symlink: rejectUnsupported,
  };
  return {promises};
}
