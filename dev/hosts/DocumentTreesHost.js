const fs = require('node:fs');
const path = require('node:path');

const URI_PREFIX = 'content://provider/';

const toUri = devicePath => URI_PREFIX + encodeURIComponent(devicePath);
const toDevicePath = uri => decodeURIComponent(uri.slice(URI_PREFIX.length));

/**
 * The native half of modules/document-trees: a document provider over a real
 * directory. Like Android's own, it numbers a name that is taken.
 */
class DocumentTreesHost {
  constructor({paths, fileSystem}) {
    this.paths = paths;
    this.fileSystem = fileSystem;
    this.isAvailable = true;
    this.isFull = false;
    this.unlistedNames = [];
  }

  setAvailable(isAvailable) {
    this.isAvailable = isAvailable;
  }

  setFull(isFull) {
    this.isFull = isFull;
  }

  /** Makes listings omit `names` without an error, as a stale provider does. */
  setUnlistedNames(names) {
    this.unlistedNames = names;
  }

  getTreeRoot(treeUri) {
    return this.getDocument(treeUri);
  }

  getDocument(uri) {
    const hostPath = this.getHostPath(uri);
    if (!fs.existsSync(hostPath)) {
      return null;
    }
    const stats = fs.statSync(hostPath);
    return {
      uri,
      name: path.posix.basename(toDevicePath(uri)),
      isDirectory: stats.isDirectory(),
      size: stats.size,
      modifiedAt: Math.floor(stats.mtimeMs),
    };
  }

  listChildren(uri) {
    return fs
      .readdirSync(this.getHostPath(uri))
      .filter(name => !this.unlistedNames.includes(name))
      .map(name => this.getDocument(toUri(`${toDevicePath(uri)}/${name}`)));
  }

  copyToFile(uri, devicePath) {
    this.fileSystem.assertFreeSpace();
    fs.copyFileSync(this.getHostPath(uri), this.paths.toHostPath(devicePath));
  }

  copyFromFile(devicePath, uri) {
    fs.truncateSync(this.getHostPath(uri));
    if (this.isFull) {
      throw new Error('ENOSPC (No space left on device)');
    }
    fs.copyFileSync(this.paths.toHostPath(devicePath), this.getHostPath(uri));
  }

  createDocument(parentUri, name, isDirectory) {
    const uri = this.getUnusedUri(toDevicePath(parentUri), name);
    if (isDirectory) {
      fs.mkdirSync(this.getHostPath(uri));
    } else {
      fs.writeFileSync(this.getHostPath(uri), '');
    }
    return this.getDocument(uri);
  }

  renameDocument(uri, name) {
    const newUri = this.getUnusedUri(
      path.posix.dirname(toDevicePath(uri)),
      name,
    );
    fs.renameSync(this.getHostPath(uri), this.getHostPath(newUri));
    return this.getDocument(newUri);
  }

  deleteDocument(uri) {
    fs.rmSync(this.getHostPath(uri), {recursive: true});
  }

  getUnusedUri(parentPath, name) {
    for (let number = 0; ; number++) {
      const uri = toUri(`${parentPath}/${name}${number ? ` (${number})` : ''}`);
      if (!this.getDocument(uri)) {
        return uri;
      }
    }
  }

  getHostPath(uri) {
    if (!this.isAvailable) {
      throw new Error(`provider is unavailable for ${uri}`);
    }
    return this.paths.toHostPath(toDevicePath(uri));
  }
}

module.exports = {DocumentTreesHost};
