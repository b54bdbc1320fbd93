const PREFERENCE_KEY = 'recentFiles';
const MAX_RECENT_COUNT = 20;

/** Resolves with the project's recently opened paths, the most recent first. Some may no longer exist. */
export function readRecentPaths(preferences, projectId) {
  return preferences.getProjectValue(projectId, PREFERENCE_KEY, []);
}

export async function addRecentPath(preferences, projectId, path) {
  const paths = new Set([
    path,
    ...(await readRecentPaths(preferences, projectId)),
  ]);
  await preferences.setProjectValue(
    projectId,
    PREFERENCE_KEY,
    [...paths].slice(0, MAX_RECENT_COUNT),
  );
}
