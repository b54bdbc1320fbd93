const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const TOTAL_SPACE_BYTES = 64 * 1024 ** 3;
// Android counts the blocks that are reserved for the system as free.
const ANDROID_RESERVED_BYTES = 128 * 1024 ** 2;

const MISSING_PATH_CODES = {
  ios: {
    stat: 'NSCocoaErrorDomain:260',
    readDir: 'NSCocoaErrorDomain:260',
    unlink: 'ENOENT',
  },
  android: {stat: 'ENOENT', readDir: 'RNFS', unlink: 'RNFS'},
};

const createNativeError = (code, message) =>
  Object.assign(new Error(message), {code});

function getType(stats) {
  if (stats.isDirectory()) {
    return 'directory';
  }
  return stats.isFile() ? 'file' : 'link';
}

/**
 * The native half of react-native-fs on a real directory, with the behaviour
 * and error codes of `platform`. File contents are base64, and times are milliseconds.
 */
class FileSystemHost {
  constructor({paths, platform}) {
    this.paths = paths;
    this.isDiskFull = false;
    this.setPlatform(platform);
  }

  setPlatform(platform) {
    this.platform = platform;
    this.isIos = platform === 'ios';
  }

  setDiskFull(isDiskFull) {
    this.isDiskFull = isDiskFull;
  }

  getFSInfo() {
    const minFreeSpace = this.isIos ? 0 : ANDROID_RESERVED_BYTES;
    return {
      totalSpace: TOTAL_SPACE_BYTES,
      freeSpace: this.isDiskFull ? minFreeSpace : TOTAL_SPACE_BYTES / 2,
    };
  }

  exists(devicePath) {
    return fs.existsSync(this.paths.toHostPath(devicePath));
  }

  stat(devicePath) {
    const item = this.describeItem(this.getExistingPath(devicePath, 'stat'));
    return this.isIos
      ? item
      : {...item, mtime: Math.floor(item.mtime / 1000) * 1000};
  }

  readDir(devicePath) {
    const hostPath = this.getExistingPath(devicePath, 'readDir');
    return fs.readdirSync(hostPath).map(storedName => {
      const name = this.isIos ? storedName.normalize('NFC') : storedName;
      const item = this.describeItem(path.join(hostPath, storedName));
      return {...item, name, path: `${devicePath}/${name}`};
    });
  }

  readFile(devicePath) {
    return fs.readFileSync(this.getStreamPath(devicePath), 'base64');
  }

  read(devicePath, length, position) {
    const descriptor = fs.openSync(this.getStreamPath(devicePath), 'r');
    try {
      const readsToEnd = this.isIos && length === 0;
      const buffer = Buffer.alloc(
        readsToEnd ? fs.fstatSync(descriptor).size : length,
      );
      const byteCount = fs.readSync(descriptor, buffer, {position});
      return buffer.toString('base64', 0, byteCount);
    } finally {
      fs.closeSync(descriptor);
    }
  }

  hash(devicePath, algorithm) {
    const bytes = fs.readFileSync(this.paths.toHostPath(devicePath));
    return createHash(algorithm).update(bytes).digest('hex');
  }

  writeFile(devicePath, base64) {
    const hostPath = this.getStreamPath(devicePath);
    try {
      if (!this.isIos) {
        fs.writeFileSync(hostPath, '');
      }
      this.assertFreeSpace();
      fs.writeFileSync(hostPath, base64, 'base64');
    } catch (error) {
      throw this.isIos ? createNativeError('ENOENT', error.message) : error;
    }
  }

  appendFile(devicePath, base64) {
    this.assertFreeSpace();
    fs.appendFileSync(this.getStreamPath(devicePath), base64, 'base64');
  }

  touch(devicePath, mtime) {
    if (!this.isIos && !this.exists(devicePath)) {
      return false;
    }
    fs.utimesSync(
      this.paths.toHostPath(devicePath),
      new Date(mtime),
      new Date(mtime),
    );
    return this.isIos ? null : true;
  }

  mkdir(devicePath) {
    try {
      fs.mkdirSync(this.paths.toHostPath(devicePath), {recursive: true});
    } catch (error) {
      // Android ignores the result of File.mkdirs and checks only that the path exists.
      if (this.isIos || !this.exists(devicePath)) {
        throw error;
      }
    }
  }

  moveFile(sourcePath, destinationPath) {
    fs.renameSync(
      this.paths.toHostPath(sourcePath),
      this.getDestinationPath(destinationPath),
    );
  }

  copyFile(sourcePath, destinationPath) {
    const source = this.getStreamPath(sourcePath);
    const destination = this.getDestinationPath(destinationPath);
    this.assertFreeSpace();
    if (this.isIos) {
      fs.cpSync(source, destination, {
        recursive: true,
        preserveTimestamps: true,
      });
    } else {
      fs.copyFileSync(source, destination);
    }
  }

  unlink(devicePath) {
    fs.rmSync(this.getExistingPath(devicePath, 'unlink'), {recursive: true});
  }

  // iOS reports a symlink as neither file nor directory; Android follows it.
  describeItem(hostPath) {
    const followsLink = !this.isIos && fs.existsSync(hostPath);
    const stats = followsLink ? fs.statSync(hostPath) : fs.lstatSync(hostPath);
    const mtime = Math.floor(stats.mtimeMs);
    const ctime = this.isIos ? Math.floor(stats.birthtimeMs) : mtime;
    return {type: getType(stats), size: stats.size, mtime, ctime};
  }

  // Android opens a stream through Uri.parse, for which the first colon ends the scheme.
  getStreamPath(devicePath) {
    if (this.isIos || !devicePath.includes(':')) {
      return this.paths.toHostPath(devicePath);
    }
    if (!devicePath.startsWith('file:')) {
      throw createNativeError('ENOENT', `No content provider: ${devicePath}`);
    }
    return this.paths.toHostPath(
      decodeURIComponent(new URL(devicePath).pathname),
    );
  }

  getExistingPath(devicePath, methodName) {
    if (!this.exists(devicePath)) {
      const code = MISSING_PATH_CODES[this.platform][methodName];
      throw createNativeError(code, `no such file or directory: ${devicePath}`);
    }
    return this.paths.toHostPath(devicePath);
  }

  getDestinationPath(devicePath) {
    if (this.isIos && this.exists(devicePath)) {
      throw createNativeError(
        'NSCocoaErrorDomain:516',
        `item exists: ${devicePath}`,
      );
    }
    return this.paths.toHostPath(devicePath);
  }

  assertFreeSpace() {
    if (this.isDiskFull) {
      throw createNativeError('RNFS', 'ENOSPC (No space left on device)');
    }
  }
}

module.exports = {FileSystemHost};
