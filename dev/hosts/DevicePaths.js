const fs = require('node:fs');
const path = require('node:path');

const DEVICE_ROOT = '/device';

const isAscii = text => /^\p{ASCII}*$/u.test(text);

/**
 * Maps the paths that the app sees, under /device, to the data directory. A
 * name finds its file in any Unicode normalization form on iOS, and in any
 * letter case as well unless `isCaseSensitive`.
 */
class DevicePaths {
  constructor({dataDirectory, platform, isCaseSensitive}) {
    this.dataDirectory = dataDirectory;
    this.isIos = platform === 'ios';
    this.isCaseSensitive = isCaseSensitive;
  }

  toHostPath(devicePath) {
    const normalizedPath = path.posix.normalize(
      devicePath.replace(/^file:\/\//, ''),
    );
    if (!normalizedPath.startsWith(`${DEVICE_ROOT}/`)) {
      throw new Error(`devicePath is outside ${DEVICE_ROOT}: ${devicePath}`);
    }
    const relativePath = normalizedPath.slice(DEVICE_ROOT.length + 1);
    const hostPath = path.join(this.dataDirectory, relativePath);
    const hasOneSpelling =
      this.isCaseSensitive && (!this.isIos || isAscii(relativePath));
    if (hasOneSpelling || fs.existsSync(hostPath)) {
      return hostPath;
    }
    return relativePath
      .split('/')
      .reduce(
        (directory, name) => this.joinStoredName(directory, name),
        this.dataDirectory,
      );
  }

  joinStoredName(directory, name) {
    const exactPath = path.join(directory, name);
    if (fs.existsSync(exactPath) || !fs.existsSync(`${directory}/.`)) {
      return exactPath;
    }
    const nameKey = this.getNameKey(name);
    const storedName = fs
      .readdirSync(directory)
      .find(siblingName => this.getNameKey(siblingName) === nameKey);
    return path.join(directory, storedName ?? name);
  }

  getNameKey(name) {
    const normalizedName = name.normalize('NFC');
    return this.isCaseSensitive ? normalizedName : normalizedName.toLowerCase();
  }
}

module.exports = {DevicePaths};
