import {getMovedPath} from 'utils/paths';

/** Updates the paths, and returns a `[keptDocument, droppedDocument]` pair for each path that two documents then share. */
function updatePaths(documents, {projectId, path: newPath, previousPath}) {
  const collisions = [];
  for (const movedDocument of documents.listDocuments(
    projectId,
    previousPath,
  )) {
    const path = getMovedPath(movedDocument.path, previousPath, newPath);
    // The tab of a file that was deleted on disk can still hold the new path.
    const staleDocument = documents.getDocument(projectId, path);
    movedDocument.path = path;
    if (staleDocument) {
      const keepsStale = staleDocument.isDirty && !movedDocument.isDirty;
      collisions.push(
        keepsStale
          ? [staleDocument, movedDocument]
          : [movedDocument, staleDocument],
      );
    }
  }
  return collisions;
}

async function moveDocuments(documents, change) {
  const {projectId, path, previousPath} = change;
  const collisions = updatePaths(documents, change);
  collisions.forEach(([, droppedDocument]) =>
    documents.unregisterDocument(droppedDocument),
  );
  documents
    .listDocuments(projectId, path)
    .forEach(textDocument => documents.publishStatus(textDocument));

  await documents.records.moveRecords(projectId, previousPath, path);
  for (const [keptDocument, droppedDocument] of collisions) {
    await documents.history.saveDocument(droppedDocument, 'unsaved');
    await documents.records.saveDraft(keptDocument);
  }
}

async function removeCleanDocuments(documents, {projectId, path}) {
  documents
    .listDocuments(projectId, path)
    .filter(textDocument => !textDocument.isDirty)
    .forEach(textDocument => documents.unregisterDocument(textDocument));
  await documents.records.deleteCleanRecords(projectId, path);
}

/**
 * Updates the documents of a DocumentService for a "filesChanged" event. Paths
 * change before the first await, so that no later write uses an old one.
 */
export async function applyFilesChange(documents, change) {
  if (change.type === 'moved') {
    await moveDocuments(documents, change);
  } else if (change.type === 'deleted') {
    await removeCleanDocuments(documents, change);
  }
  await Promise.all(
    documents
      .listDocuments(change.projectId, change.path)
      .map(textDocument => documents.checkDocument(textDocument)),
  );
}
