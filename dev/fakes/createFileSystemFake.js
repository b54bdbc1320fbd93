import {Buffer} from 'buffer';

const toItem = ({name, path, size, type, mtime, ctime}) => ({
  name,
  path,
  size,
  mtime: new Date(mtime),
  ctime: new Date(ctime),
  isFile: () => type === 'file',
  isDirectory: () => type === 'directory',
});

const decode = (base64, encoding = 'utf8') =>
  encoding === 'base64'
    ? base64
    : Buffer.from(base64, 'base64').toString(encoding);

const encode = (contents, encoding = 'utf8') =>
  encoding === 'base64'
    ? contents
    : Buffer.from(contents, encoding).toString('base64');

/** The part of @dr.pogodin/react-native-fs that the app uses, over FileSystemHost. */
export function createFileSystemFake(callHost, platform) {
  const call = (methodName, ...args) =>
    callHost('fileSystem', methodName, args);

  return {
    DocumentDirectoryPath: '/device/Documents',
    LibraryDirectoryPath: platform === 'ios' ? '/device/Library' : undefined,
    CachesDirectoryPath: '/device/Library/Caches',

    getFSInfo: () => call('getFSInfo'),
    exists: path => call('exists', path),
    stat: async path => toItem({path, ...(await call('stat', path))}),
    readDir: async path => (await call('readDir', path)).map(toItem),
    readFile: async (path, encoding) =>
      decode(await call('readFile', path), encoding),
    read: async (path, length, position, encoding) =>
      decode(await call('read', path, length, position), encoding),
    hash: (path, algorithm) => call('hash', path, algorithm),
    writeFile: (path, contents, encoding) =>
      call('writeFile', path, encode(contents, encoding)),
    appendFile: (path, contents, encoding) =>
      call('appendFile', path, encode(contents, encoding)),
    touch: (path, mtime) => call('touch', path, mtime.getTime()),
    mkdir: path => call('mkdir', path),
    moveFile: (sourcePath, destinationPath) =>
      call('moveFile', sourcePath, destinationPath),
    copyFile: (sourcePath, destinationPath) =>
      call('copyFile', sourcePath, destinationPath),
    unlink: path => call('unlink', path),
  };
}
