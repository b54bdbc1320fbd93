import {getEntryStamp} from 'services/files/getEntryStamp';
import {AppError, serializeError} from 'utils/AppError';
import {getParentPath} from 'utils/paths';
import {computeTextChanges} from './computeTextChanges';
import {readDiskVersion} from './readDiskVersion';
import {encodeText} from './textCodec';

// A file this recent can change again without a new modification time.
const TIMESTAMP_RESOLUTION_MS = 3000;

const DISK_STATES_BY_ERROR_CODE = {
  CHANGED_ON_DISK: 'changed',
  NOT_FOUND: 'deleted',
  IS_DIRECTORY: 'deleted',
};

/**
 * Moves text between documents and the disk without overwriting either side
 * unasked. Callers hold the document's mutex.
 */
export class DiskSynchronizer {
  constructor({projects, editor, history, hashBytes}) {
    this.projects = projects;
    this.editor = editor;
    this.history = history;
    this.hashBytes = hashBytes;
  }

  getSource(projectId) {
    return {
      files: this.projects.getFiles(projectId),
      hashBytes: this.hashBytes,
    };
  }

  /**
   * Writes the document if the disk still holds the version last seen, or
   * regardless with `overwrites`. A failure is recorded on the document.
   */
  async writeDocument(
    textDocument,
    {overwrites = false, encoding = textDocument.encoding} = {},
  ) {
    const {files} = this.getSource(textDocument.projectId);
    const {content, path} = textDocument;
    try {
      // The text of a read-only document need not reproduce the file's bytes.
      if (!textDocument.isEditable) {
        throw new AppError(
          'WRITE_FAILED',
          `${path} has the read-only kind ${textDocument.kind}`,
        );
      }
      const bytes = await encodeText(content.serialize(), encoding);
      const hash = await this.hashBytes(bytes);
      if (overwrites && textDocument.diskState === 'deleted') {
        await files.ensureDirectory(getParentPath(path));
      }
      await files.writeBytes(path, bytes, {
        expectedHash: overwrites ? null : textDocument.diskHash,
      });
      textDocument.encoding = encoding;
      textDocument.markSaved({content, hash, size: bytes.length});
    } catch (error) {
      const diskState = !overwrites && DISK_STATES_BY_ERROR_CODE[error.code];
      if (textDocument.path !== path) {
        await this.writeDocument(textDocument, {overwrites, encoding});
      } else if (diskState) {
        textDocument.diskState = diskState;
      } else {
        textDocument.saveError = serializeError(error);
      }
    }
  }

  /**
   * Compares the document with the disk: a clean one reloads, and a dirty one is
   * marked "changed". The file's directory `entry`, if known, can spare the hashing.
   */
  async checkDocument(textDocument, entry) {
    if (entry && getEntryStamp(entry) === textDocument.diskStamp) {
      return;
    }
    textDocument.diskStamp = null;
    const diskState = await this.readDiskState(textDocument);
    if (diskState === 'changed' && !textDocument.isDirty) {
      if (!(await this.reloadCleanDocument(textDocument))) {
        return;
      }
    } else {
      textDocument.diskState = diskState;
    }
    if (entry && Date.now() - entry.modifiedAt > TIMESTAMP_RESOLUTION_MS) {
      textDocument.diskStamp = getEntryStamp(entry);
    }
  }

  async reloadCleanDocument(textDocument) {
    try {
      return await this.reloadDocument(textDocument, {keepsEdits: true});
    } catch (error) {
      // The file was moved or deleted after the check; the next check finds out which.
      if (error.code === 'NOT_FOUND') {
        return false;
      }
      throw error;
    }
  }

  readDiskState(textDocument) {
    const {files} = this.getSource(textDocument.projectId);
    // Holding the project's mutex hides the intermediate states of a move or a checkout.
    return files.mutex.runExclusive(async () => {
      const entry = await files.getEntry(textDocument.path);
      if (!entry || entry.isDirectory) {
        return 'deleted';
      }
      const isUnchanged =
        textDocument.diskHash &&
        (await files.hashFile(textDocument.path)) === textDocument.diskHash;
      return isUnchanged ? 'current' : 'changed';
    });
  }

  /**
   * Replaces the text with the disk version, and resolves with whether it did.
   * It does not if the user types meanwhile, or with `keepsEdits` has unsaved edits.
   */
  async reloadDocument(
    textDocument,
    {keepsEdits = false, encoding = textDocument.encoding} = {},
  ) {
    const {projectId, path} = textDocument;
    const diskVersion = await readDiskVersion(
      this.getSource(projectId),
      path,
      encoding,
    );
    const isEdit =
      textDocument.isEditable &&
      diskVersion.kind === 'text' &&
      encoding === textDocument.encoding;
    const {text, version: baseVersion} = textDocument;
    const changes = isEdit
      ? await computeTextChanges(text, diskVersion.content.text)
      : null;
    if (textDocument.isDirty || diskVersion.hash !== textDocument.diskHash) {
      await this.history.saveDocument(
        textDocument,
        textDocument.isDirty ? 'unsaved' : 'diskChange',
      );
    }
    await this.editor.syncPage();
    if (textDocument.path !== path || (keepsEdits && textDocument.isDirty)) {
      return false;
    }

    if (isEdit) {
      const onApplied = () => textDocument.adoptDiskVersion(diskVersion);
      return this.editor.applyEdit(textDocument, {
        baseVersion,
        changes,
        keepsCursorLine: true,
        onApplied,
      });
    }
    textDocument.encoding = encoding;
    textDocument.adoptDiskVersion(diskVersion);
    this.editor.resetDocument(textDocument);
    return true;
  }
}
