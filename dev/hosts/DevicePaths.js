const fs = require('node:fs');
const path = require('node:path');

const DEVICE_ROOT = '/device';

const getNameKey = name => name.normalize('NFC').toLowerCase();

/** Maps the paths that the app sees, under /device, to the data directory. */
class DevicePaths {
  constructor({dataDirectory, isCaseSensitive}) {
    this.dataDirectory = dataDirectory;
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
    if (this.isCaseSensitive || fs.existsSync(hostPath)) {
      return hostPath;
    }
    return relativePath.split('/').reduce(joinIgnoringCase, this.dataDirectory);
  }
}

function joinIgnoringCase(directory, name) {
  const exactPath = path.join(directory, name);
  if (fs.existsSync(exactPath) || !fs.existsSync(`${directory}/.`)) {
    return exactPath;
  }
  const storedName = fs
    .readdirSync(directory)
    .find(siblingName => getNameKey(siblingName) === getNameKey(name));
  return path.join(directory, storedName ?? name);
}

module.exports = {DevicePaths};
