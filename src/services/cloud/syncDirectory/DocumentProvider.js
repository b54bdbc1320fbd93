import {assertPathSegment} from 'services/systemFiles/documentNames';
import {AppError} from 'utils/AppError';
import {waitForDelay} from 'utils/waitForDelay';
import {getConflictName} from '../conflictNames';

const LISTING_RETRY_MS = 1000;
const MAX_LISTING_ATTEMPTS = 15;

/** modules/document-trees with AppErrors, and with exact and unique names. */
export class DocumentProvider {
  constructor({nativeModules, storage}) {
    this.documentTrees = nativeModules.documentTrees;
    this.storage = storage;
  }

  getDocument(uri) {
    return this.documentTrees.getDocument(uri).catch(rethrowAsSyncError);
  }

  /** Returns the children that pass `isIncluded`. Repeated names are first renamed as conflicts. */
  async listChildren(parent, isIncluded = () => true) {
    const children = (await this.readCompleteListing(parent)).filter(
      isIncluded,
    );
    const names = children.map(child => child.name);
    const childrenByName = new Map();
    // Every device must choose the same document to keep the name.
    for (const child of children.sort((first, second) =>
      first.uri < second.uri ? -1 : 1,
    )) {
      assertPathSegment(child.name);
      const document = childrenByName.has(child.name)
        ? await this.renameDocument(
            child,
            getConflictName(child.name, names, child),
          )
        : child;
      names.push(document.name);
      childrenByName.set(document.name, document);
    }
    return [...childrenByName.values()];
  }

  async readCompleteListing(parent) {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.documentTrees.listChildren(parent.uri);
      } catch (error) {
        if (
          error.code !== 'LISTING_INCOMPLETE' ||
          attempt === MAX_LISTING_ATTEMPTS
        ) {
          rethrowAsSyncError(error);
        }
      }
      await waitForDelay(LISTING_RETRY_MS);
    }
  }

  /** Copies `document` to the local `path`, and returns its hash. */
  async downloadFile(document, path) {
    try {
      await this.documentTrees.copyToFile(document.uri, path);
    } catch (nativeError) {
      const error = await this.storage.translateWriteError(
        nativeError,
        path,
        document.size,
      );
      throw error.code === 'DISK_FULL' ? error : createSyncError(nativeError);
    }
    return this.storage.hashFile(path);
  }

  async uploadFile(path, parent, name) {
    const document = await this.documentTrees
      .createDocument(parent.uri, name, false)
      .catch(rethrowAsSyncError);
    await this.documentTrees
      .copyFromFile(path, document.uri)
      .catch(rethrowAsSyncError);
    return document;
  }

  async createDirectory(parent, name) {
    const document = await this.documentTrees
      .createDocument(parent.uri, name, true)
      .catch(rethrowAsSyncError);
    return this.confirmName(document, name);
  }

  /** The provider may choose another name than `name`. */
  renameDocument(document, name) {
    return this.documentTrees
      .renameDocument(document.uri, name)
      .catch(rethrowAsSyncError);
  }

  deleteDocument(document) {
    return this.documentTrees
      .deleteDocument(document.uri)
      .catch(rethrowAsSyncError);
  }

  /** Returns a document that this device just created, or deletes it if the provider changed its name. */
  async confirmName(document, name) {
    if (document.name.normalize('NFC') !== name.normalize('NFC')) {
      await this.deleteDocument(document);
      throw new AppError(
        'SYNC_NAME_REFUSED',
        `provider stored name ${name} as ${document.name}`,
        {name},
      );
    }
    return document;
  }
}

function createSyncError(nativeError) {
  const code = /ENOSPC/.test(nativeError.message)
    ? 'CLOUD_FULL'
    : 'SYNC_FAILED';
  return new AppError(code, `provider failed: ${nativeError.message}`);
}

function rethrowAsSyncError(nativeError) {
  throw createSyncError(nativeError);
}
