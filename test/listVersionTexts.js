/** Resolves with "reason: text" for each version of a test project's file, newest first. */
export async function listVersionTexts({services: {history}, id}, path) {
  const versions = await history.listVersions(id, path);
  return Promise.all(
    versions.map(
      async version =>
        `${version.reason}: ${await history.readVersionBytes(version)}`,
    ),
  );
}
