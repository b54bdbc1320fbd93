import {createId} from 'utils/createId';
import {createTimeSlicer} from 'utils/createTimeSlicer';
import {getBaseName, getParentPath, joinPath} from 'utils/paths';
import {getConflictName} from '../conflictNames';
import {DIRECTORY_HASH} from './planSync';

const UPLOAD_NAME_PATTERN = /^\.tabstop-upload-/;
const ABANDONED_UPLOAD_AGE_MS = 24 * 60 * 60 * 1000;

// A provider that reports no time gives no stamp, so its files are always hashed.
const getStamp = ({size, modifiedAt}) =>
  modifiedAt > 0 ? `${size}:${modifiedAt}` : null;

const toEntry = (document, hash) => ({
  document,
  hash,
  stamp: getStamp(document),
});

/**
 * One project's directory in the sync directory. `entries` maps each path to
 * `{document, hash, stamp, downloadPath?}`. Downloads go to `temporaryDirectory`.
 */
export class RemoteTree {
  constructor({provider, root, deviceId, temporaryDirectory}) {
    this.provider = provider;
    this.root = root;
    this.uploadName = `.tabstop-upload-${deviceId}`;
    this.temporaryDirectory = temporaryDirectory;
    this.entries = new Map();
    this.uploadingDirectories = new Set();
  }

  /** Lists every entry. A file is downloaded for its hash unless its stamp is the one in `baseline`. */
  async scan(baseline, {isThorough = false} = {}) {
    const yieldIfNeeded = createTimeSlicer();
    this.entries = new Map();
    this.uploadingDirectories = new Set();

    const addChildren = async (parent, parentPath) => {
      for (const document of await this.provider.listChildren(parent)) {
        await yieldIfNeeded();
        const path = joinPath(parentPath, document.name);
        if (UPLOAD_NAME_PATTERN.test(document.name)) {
          await this.handleUploadFile(document, parentPath);
        } else if (document.isDirectory) {
          this.entries.set(path, {document, hash: DIRECTORY_HASH, stamp: null});
          await addChildren(document, path);
        } else {
          this.entries.set(
            path,
            await this.describeFile(document, baseline.get(path), isThorough),
          );
        }
      }
    };
    await addChildren(this.root, '');
    return this.entries;
  }

  async describeFile(document, baseEntry, isThorough) {
    const stamp = getStamp(document);
    if (!isThorough && stamp && stamp === baseEntry?.remoteStamp) {
      return toEntry(document, baseEntry.hash);
    }
    const downloadPath = joinPath(this.temporaryDirectory, createId());
    const hash = await this.provider.downloadFile(document, downloadPath);
    if (hash === baseEntry?.hash) {
      await this.provider.storage.remove(downloadPath);
      return toEntry(document, hash);
    }
    return {...toEntry(document, hash), downloadPath};
  }

  async handleUploadFile(document, parentPath) {
    const isAbandoned =
      document.modifiedAt > 0 &&
      Date.now() - document.modifiedAt > ABANDONED_UPLOAD_AGE_MS;
    if (isAbandoned || document.name.startsWith(this.uploadName)) {
      await this.provider.deleteDocument(document);
    } else {
      this.uploadingDirectories.add(parentPath);
    }
  }

  /**
   * Returns whether a synced path that the scan lacks may still exist: listings
   * can be stale, and another device may be replacing the file.
   */
  async mayStillExist({path, remoteUri}, listedUris) {
    if (this.uploadingDirectories.has(getParentPath(path))) {
      return true;
    }
    // A provider with stable ids keeps the URI of a moved document.
    const document = listedUris.has(remoteUri)
      ? null
      : await this.provider.getDocument(remoteUri);
    return document?.name === getBaseName(path);
  }

  /** Returns a local file with the scanned contents of `path`, or null if they have changed. */
  async getDownloadPath(path) {
    const {document, hash, downloadPath} = this.entries.get(path);
    if (downloadPath) {
      return downloadPath;
    }
    const newPath = joinPath(this.temporaryDirectory, createId());
    return (await this.provider.downloadFile(document, newPath)) === hash
      ? newPath
      : null;
  }

  /** Deletes a file that still has its scanned hash, or an empty directory. Returns whether it did. */
  async deleteEntry(path) {
    const {document, hash} = this.entries.get(path);
    const isUnchanged = document.isDirectory
      ? (await this.provider.listChildren(document)).length === 0
      : (await this.describeFile(document, {hash}, true)).hash === hash;
    if (isUnchanged) {
      await this.provider.deleteDocument(document);
      this.entries.delete(path);
    }
    return isUnchanged;
  }

  /** Returns false, as `putFile` does, if what `path` holds has changed since the scan. */
  async putDirectory(path) {
    if (this.entries.has(path) && !(await this.deleteEntry(path))) {
      return false;
    }
    const document = await this.provider.createDirectory(
      this.getParent(path),
      getBaseName(path),
    );
    this.entries.set(path, {document, hash: DIRECTORY_HASH, stamp: null});
    return true;
  }

  /** Uploads under a temporary name, so that no device ever reads a partial file. */
  async putFile(path, localPath, hash) {
    const upload = await this.provider.uploadFile(
      localPath,
      this.getParent(path),
      this.uploadName,
    );
    if (this.entries.has(path) && !(await this.deleteEntry(path))) {
      await this.provider.deleteDocument(upload);
      return false;
    }
    const name = getBaseName(path);
    const document = await this.provider.confirmName(
      await this.provider.renameDocument(upload, name),
      name,
    );
    this.entries.set(path, toEntry(document, hash));
    return true;
  }

  async renameAsConflict(path, siblingNames) {
    const name = getConflictName(getBaseName(path), siblingNames);
    await this.provider.renameDocument(this.entries.get(path).document, name);
  }

  getParent(path) {
    const parentPath = getParentPath(path);
    return parentPath === ''
      ? this.root
      : this.entries.get(parentPath).document;
  }
}
