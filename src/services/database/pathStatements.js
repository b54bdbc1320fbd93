// Statements for Database.runTransaction on a table with `projectId` and `path` columns.

const MATCHES_PATH =
  "projectId = ?1 AND (path = ?2 OR substr(path, 1, length(?2) + 1) = ?2 || '/')";

/** Deletes the rows of `path` and of everything under it. */
export function createDeletePathStatement(tableName, projectId, path) {
  return [`DELETE FROM ${tableName} WHERE ${MATCHES_PATH}`, [projectId, path]];
}

/** Moves the rows of `previousPath`, and of everything under it, to `path`. */
export function createMovePathStatement(
  tableName,
  projectId,
  previousPath,
  path,
) {
  return [
    `UPDATE OR REPLACE ${tableName} SET path = ?3 || substr(path, length(?2) + 1) WHERE ${MATCHES_PATH}`,
    [projectId, previousPath, path],
  ];
}
