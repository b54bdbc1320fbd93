import {i18n} from 'localization/i18n';
import {ICloudStorage} from 'services/cloud/icloud/ICloudStorage';
import {copyDirectoryContents} from 'services/files/transferEntries';
import {AppError} from 'utils/AppError';
import {getBaseName, getParentPath, joinPath} from 'utils/paths';
import {copyDocumentTree} from './copyDocumentTree';
import {encodePath, getPathFromFileUrl} from './fileUrls';

/** Exchanges files with the system's directory picker, file browser and share sheet. */
export class SystemFiles {
  constructor(services) {
    this.services = services;
    this.nativeModules = services.nativeModules;
    this.isIos = services.nativeModules.platform === 'ios';
    this.accessedUri = null;
  }

  /**
   * Shows the directory picker. Resolves with `{name, uri}`, or with null if
   * the user cancels. `isPersistent` keeps the access across restarts on Android.
   */
  async pickDirectory({isPersistent = false} = {}) {
    await this.releaseAccess();
    const result = await this.showDirectoryPicker(isPersistent);
    if (!result) {
      return null;
    }
    const {uri, bookmarkError} = result;
    if (this.isIos) {
      this.accessedUri = uri;
      return {name: getBaseName(getPathFromFileUrl(uri)), uri};
    }
    // The picker also resolves if the provider refuses persistent access.
    if (bookmarkError) {
      throw createAccessError(bookmarkError);
    }
    const rootDocument = await this.nativeModules.documentTrees
      .getTreeRoot(uri)
      .catch(error => {
        throw createAccessError(error.message);
      });
    if (!rootDocument) {
      throw createAccessError(`uri has no root document: ${uri}`);
    }
    return rootDocument;
  }

  /**
   * Copies a result of `pickDirectory` into a new project, and resolves with
   * the project. `options` are `{signal, onProgress(copiedCount, totalCount)}`.
   */
  async importDirectory(pickedDirectory, projectName, options) {
    const {projects} = this.services;
    const project = await projects.createProject(projectName, files =>
      this.isIos
        ? copyDirectoryContents(
            // The directory may be in iCloud Drive, with files that are not downloaded.
            new ICloudStorage(this.services),
            getPathFromFileUrl(pickedDirectory.uri),
            files.rootDirectory,
            options,
          )
        : copyDocumentTree(
            this.nativeModules.documentTrees,
            pickedDirectory,
            files,
            options,
          ),
    );
    await this.releaseAccess();
    return project;
  }

  /** Opens a directory, or the directory that holds a file, in the system file browser. */
  async revealEntry(projectId, path) {
    const {linking, documentTrees} = this.nativeModules;
    const files = this.services.projects.getFiles(projectId);
    const {isDirectory} = await getExistingEntry(files, path);
    const directory = files.resolvePath(
      isDirectory ? path : getParentPath(path),
    );
    try {
      await (this.isIos
        ? linking.openURL(`shareddocuments://${encodePath(directory)}`)
        : documentTrees.revealDirectory(directory));
    } catch (error) {
      throw new AppError(
        'REVEAL_FAILED',
        `cannot reveal ${directory}: ${error.message}`,
      );
    }
  }

  /** Opens the share sheet with a file, or with a zip of a directory. The path "" is the project. */
  async shareEntry(projectId, path) {
    const {projects, storage, documents, prompts} = this.services;
    await documents.flushDocuments();
    const files = projects.getFiles(projectId);
    const {isDirectory} = await getExistingEntry(files, path);
    const sourcePath = files.resolvePath(path);

    // Android shares only from the cache. The receiver may read the copy after
    // the sheet closes, so it stays until the next launch.
    const shareDirectory = storage.createTemporaryPath();
    const name = getBaseName(sourcePath) + (isDirectory ? '.zip' : '');
    const sharedPath = joinPath(shareDirectory, name);
    await storage.createDirectory(shareDirectory);
    if (isDirectory) {
      prompts.showToast(i18n.t('cloud.preparingArchive', {name}));
      const {writeArchive} = await import('./writeArchive');
      await writeArchive({
        files,
        directoryPath: path,
        archivePath: sharedPath,
        storage,
      });
    } else {
      await files.storage.copyFile(sourcePath, sharedPath);
    }
    await this.openShareSheet(
      sharedPath,
      isDirectory ? 'application/zip' : 'application/octet-stream',
    );
  }

  async showDirectoryPicker(requestLongTermAccess) {
    const {documentPicker} = this.nativeModules;
    try {
      return await documentPicker.pickDirectory({requestLongTermAccess});
    } catch (error) {
      if (error.code === documentPicker.errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw createAccessError(error.message);
    }
  }

  async openShareSheet(path, type) {
    try {
      await this.nativeModules.share.open({
        url: `file://${encodePath(path)}`,
        type,
        failOnCancel: false,
      });
    } catch (error) {
      throw new AppError(
        'SHARE_FAILED',
        `cannot share ${path}: ${error.message}`,
      );
    }
  }

  // iOS keeps a picked directory accessible until it is released.
  async releaseAccess() {
    if (this.accessedUri) {
      await this.nativeModules.documentPicker.releaseSecureAccess([
        this.accessedUri,
      ]);
      this.accessedUri = null;
    }
  }
}

function createAccessError(reason) {
  return new AppError(
    'DIRECTORY_INACCESSIBLE',
    `pickDirectory failed: ${reason}`,
  );
}

async function getExistingEntry(files, path) {
  const entry = await files.getEntry(path);
  if (!entry) {
    throw new AppError('NOT_FOUND', `path is missing: ${path}`);
  }
  return entry;
}
