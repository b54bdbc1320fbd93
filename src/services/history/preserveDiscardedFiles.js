/** The discard listener of git: deleted files go to the trash, and overwritten ones to file history. */
export async function preserveDiscardedFiles(
  {history, trash},
  {projectId, paths, isDeletion},
) {
  for (const path of paths) {
    await (isDeletion
      ? trash.addEntry(projectId, path)
      : history.saveFile(projectId, path, 'discard'));
  }
}
