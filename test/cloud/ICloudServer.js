import path from 'node:path';
import {getRealPath} from 'services/cloud/icloud/placeholders';
import {getBaseName, getParentPath, joinPath} from 'utils/paths';
import {createDiskAccess, writeDiskFiles} from '../diskFiles';

const getPlaceholderPath = filePath =>
  joinPath(getParentPath(filePath), `.${getBaseName(filePath)}.icloud`);

function getVersionsDisk({device}) {
  const directory = path.join(device.dataDirectory, 'CloudVersions/demo');
  writeDiskFiles(directory, {});
  return createDiskAccess(directory);
}

/** Returns a Map from path to text of the project "demo" in a device's container, with its placeholders. */
export function readContainerFiles(app) {
  return new Map(
    Object.entries(app.getContainerDisk().readDiskFiles()).map(
      ([storedPath, text]) => [getRealPath(storedPath), text],
    ),
  );
}

/**
 * Plays the system's part in syncing the project "demo" between iOS devices
 * that each have their own container. An edit wins over a deletion. Of two
 * edits the later upload wins, and the other becomes a conflict version on
 * every device until one of them resolves it.
 */
export class ICloudServer {
  files = new Map();
  /** Maps "<file path>/<version number>" to the text of a conflict version. */
  versions = new Map();
  versionCount = 0;
  baselinesByApp = new Map();

  /** Uploads a device's changes and downloads the others'. `usesPlaceholders` defers the contents. */
  transferChanges(app, {usesPlaceholders = false} = {}) {
    const baseline = this.baselinesByApp.get(app) ?? {
      files: new Map(),
      versionPaths: [],
    };
    const localFiles = readContainerFiles(app);
    this.uploadFiles(localFiles, baseline.files);
    this.downloadFiles(app.getContainerDisk(), localFiles, usesPlaceholders);
    this.transferVersions(getVersionsDisk(app), baseline.versionPaths);
    this.baselinesByApp.set(app, {
      files: new Map(this.files),
      versionPaths: [...this.versions.keys()],
    });
  }

  uploadFiles(localFiles, baseFiles) {
    for (const [filePath, baseText] of baseFiles) {
      if (!localFiles.has(filePath) && this.files.get(filePath) === baseText) {
        this.files.delete(filePath);
      }
    }
    for (const [filePath, text] of localFiles) {
      const baseText = baseFiles.get(filePath);
      const serverText = this.files.get(filePath);
      if (text === baseText) {
        continue;
      }
      if (![undefined, baseText, text].includes(serverText)) {
        this.versions.set(`${filePath}/${++this.versionCount}`, serverText);
      }
      this.files.set(filePath, text);
    }
  }

  downloadFiles(disk, localFiles, usesPlaceholders) {
    for (const [storedPath, text] of Object.entries(disk.readDiskFiles())) {
      if (this.files.get(getRealPath(storedPath)) !== text) {
        disk.removeDiskFile(storedPath);
      }
    }
    for (const [filePath, text] of this.files) {
      if (localFiles.get(filePath) !== text) {
        disk.writeDiskFile(
          usesPlaceholders ? getPlaceholderPath(filePath) : filePath,
          text,
        );
      }
    }
  }

  transferVersions(versionsDisk, baseVersionPaths) {
    for (const versionPath of baseVersionPaths) {
      if (versionsDisk.hasDiskFile(versionPath)) {
        versionsDisk.removeDiskFile(versionPath);
      } else {
        this.versions.delete(versionPath);
      }
    }
    for (const [versionPath, text] of this.versions) {
      versionsDisk.writeDiskFile(versionPath, text);
    }
  }
}
