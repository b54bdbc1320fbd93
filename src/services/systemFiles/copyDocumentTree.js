import {AppError, throwIfCancelled} from 'utils/AppError';
import {joinPath} from 'utils/paths';
import {assertPathSegment} from './documentNames';

async function listDescendants(documentTrees, rootDocument, signal) {
  const descendants = [];

  async function addChildren(parent, parentPath) {
    throwIfCancelled(signal);
    const children = await documentTrees
      .listChildren(parent.uri)
      .catch(error => {
        throw new AppError(
          'READ_FAILED',
          `cannot list ${parent.uri}: ${error.message}`,
        );
      });
    for (const child of children) {
      assertPathSegment(child.name);
      const path = joinPath(parentPath, child.name);
      descendants.push({...child, path});
      if (child.isDirectory) {
        await addChildren(child, path);
      }
    }
  }

  await addChildren(rootDocument, '');
  return descendants;
}

/**
 * Copies the contents of an Android document tree into the ProjectFiles
 * `files`, and calls `onProgress(copiedCount, totalCount)` per entry.
 */
export async function copyDocumentTree(
  documentTrees,
  rootDocument,
  files,
  {signal, onProgress} = {},
) {
  const documents = await listDescendants(documentTrees, rootDocument, signal);
  for (const [index, document] of documents.entries()) {
    throwIfCancelled(signal);
    const {uri, name, size, isDirectory} = document;
    const path = files.resolvePath(document.path);
    // Some providers hold several documents with the same name in one directory.
    if (await files.storage.exists(path)) {
      throw new AppError('DOCUMENT_NAME_REPEATED', `path is taken: ${path}`, {
        name,
      });
    }
    if (isDirectory) {
      await files.storage.createDirectory(path);
    } else {
      await documentTrees.copyToFile(uri, path).catch(async error => {
        throw await files.storage.translateWriteError(error, path, size);
      });
    }
    onProgress?.(index + 1, documents.length);
  }
}
