import EventEmitter from 'eventemitter3';
import {i18n} from 'localization/i18n';
import {
  copyDirectoryContents,
  publishDirectory,
} from 'services/files/transferEntries';
import {createId} from 'utils/createId';
import {getBaseName, joinPath} from 'utils/paths';
import {restoreEntry, restoreProject} from './restoreItem';
import {getRemainingDays, isProjectItem} from './trashItems';
import {TrashRecords} from './TrashRecords';

/**
 * Recently deleted: files, directories and projects, moved outside the
 * workspace until they expire. An item is `{id, projectId, projectName, path,
 * isDirectory, size, deletedAt}`. Its row is written before its contents move
 * in, so an interruption leaves at most a row without contents.
 *
 * Events: "itemAdded" with the item of a deletion, and "changed".
 */
export class Trash extends EventEmitter {
  constructor(services) {
    super();
    this.services = services;
    this.storage = services.storage;
    this.records = new TrashRecords(services.database);
    this.directory = joinPath(services.directories.support, 'Trash');
  }

  getContentPath({id}) {
    return joinPath(this.directory, id);
  }

  /** Returns the items that can be restored, newest first. */
  async listItems() {
    const storedIds = new Set(
      (await this.listContents()).map(({name}) => name),
    );
    const items = await this.records.listItems();
    return items.filter(
      item => storedIds.has(item.id) && getRemainingDays(item) > 0,
    );
  }

  /** Moves `path`, or with '' the whole project, into the trash. A missing path is not an error. */
  async addEntry(projectId, path) {
    const files = this.services.projects.getFiles(projectId);
    const entry = await files.getEntry(path);
    if (!entry) {
      return;
    }
    if (path === '') {
      await this.saveDrafts(projectId);
    }
    const item = await this.createItem(projectId, path, entry);
    await this.moveContents(files, item);
    this.emit('itemAdded', item);
    this.emit('changed');
  }

  /**
   * Adds a copy of the file at `path`, which is about to be overwritten. An
   * overwrite that fails and is retried adds no second copy.
   */
  async addCopy(projectId, path, entry) {
    const files = this.services.projects.getFiles(projectId);
    const latestItem = (await this.listItems()).find(
      item =>
        item.projectId === projectId && item.path === path && !item.isDirectory,
    );
    if (
      latestItem &&
      (await this.storage.hashFile(this.getContentPath(latestItem))) ===
        (await files.hashFile(path))
    ) {
      // The copy is kept for the full period after this overwrite.
      await this.records.setDeletedAt(latestItem.id, Date.now());
    } else {
      const item = await this.createItem(projectId, path, entry);
      await files.storage.copyFile(
        files.resolvePath(path),
        this.getContentPath(item),
      );
    }
    this.emit('changed');
  }

  /** Moves an item back, under a new name if its own is taken. Resolves with the name. */
  async restoreItem(item) {
    try {
      const restore = isProjectItem(item) ? restoreProject : restoreEntry;
      const name = await restore(this.services, item);
      await this.records.deleteItem(item.id);
      return name;
    } finally {
      this.emit('changed');
    }
  }

  /** Deletes `items` permanently, and the file history of the projects among them. */
  async deleteItems(items) {
    try {
      for (const item of items) {
        const hasContents = await this.storage.exists(
          this.getContentPath(item),
        );
        await this.storage.remove(this.getContentPath(item));
        // A row without contents is a deletion that failed: the project still exists.
        if (hasContents && isProjectItem(item)) {
          await this.services.history.deleteProjectVersions(item.projectId);
        }
        await this.records.deleteItem(item.id);
      }
    } finally {
      this.emit('changed');
    }
  }

  async deleteExpiredItems() {
    const items = await this.records.listItems();
    await this.deleteItems(items.filter(item => getRemainingDays(item) <= 0));
  }

  /**
   * Contents lose their rows, and so their names, when a damaged database is
   * replaced. Each gets a new row: a directory as a project, a file as a file of one.
   */
  async recoverOrphanedItems() {
    // Listing the contents first means that an item being added has its row.
    const entries = await this.listContents();
    const knownIds = new Set(
      (await this.records.listItems()).map(item => item.id),
    );
    const name = i18n.t('trash.recoveredName');
    for (const {name: id, isDirectory, size} of entries.filter(
      entry => !knownIds.has(entry.name),
    )) {
      await this.records.insertItem({
        id,
        projectId: createId(),
        projectName: name,
        path: isDirectory ? '' : name,
        isDirectory,
        size,
        deletedAt: Date.now(),
      });
      this.emit('changed');
    }
  }

  /** Returns the entries of the trash directory, each named by its item's id. */
  async listContents() {
    return (await this.storage.exists(this.directory))
      ? this.storage.listDirectory(this.directory)
      : [];
  }

  async createItem(projectId, path, {isDirectory, size}) {
    const {rootDirectory} = this.services.projects.getFiles(projectId);
    const item = {
      id: createId(),
      projectId,
      projectName: getBaseName(rootDirectory),
      path,
      isDirectory,
      size,
      deletedAt: Date.now(),
    };
    await this.storage.createDirectory(this.directory);
    await this.records.insertItem(item);
    return item;
  }

  async moveContents(files, item) {
    const {storage} = files;
    const sourcePath = files.resolvePath(item.path);
    const contentPath = this.getContentPath(item);
    if (storage === this.storage) {
      await storage.move(sourcePath, contentPath);
      return;
    }
    await this.services.cloud.store.prepareDeletion(files, item);
    // A move out of iCloud could take placeholders only; a copy downloads the files.
    await (item.isDirectory
      ? publishDirectory(this.storage, contentPath, temporaryPath =>
          copyDirectoryContents(storage, sourcePath, temporaryPath),
        )
      : storage.copyFile(sourcePath, contentPath));
    await storage.remove(sourcePath);
  }

  /** Drafts are deleted with the project's record, so they move to file history. */
  async saveDrafts(projectId) {
    const {documents, history} = this.services;
    const records = await documents.records.listFlaggedRecords(projectId);
    for (const {path} of records.filter(record => record.dirty)) {
      const {draft} = await documents.records.getRecord(projectId, path);
      await history.saveText(projectId, path, draft, 'unsaved');
    }
  }
}
