import {createSelector} from '@reduxjs/toolkit';
import {isConflictPath} from 'services/cloud/conflictNames';
import {selectOpenProject} from 'store/projects/projectsSelectors';
import {getAncestorPaths} from 'utils/paths';

export const selectCloud = state => state.cloud;
export const selectIsCloudAvailable = state => state.cloud.isAvailable;
export const selectMove = state => state.cloud.move;
export const selectComparison = state => state.cloud.comparison;
export const selectSyncStatus = (state, projectId) =>
  state.cloud.statusByProjectId[projectId];

/** Returns "local", "unavailable", "conflict", or the `state` of the project's status. */
export function selectSyncState(state, project) {
  if (project.storage === 'local') {
    return 'local';
  }
  if (project.isUnavailable || selectIsCloudAvailable(state) === false) {
    return 'unavailable';
  }
  const status = selectSyncStatus(state, project.id);
  if (status?.state === 'synced' && status.conflictPaths.length > 0) {
    return 'conflict';
  }
  return status?.state ?? 'syncing';
}

function selectOpenProjectStatus(state) {
  const project = selectOpenProject(state);
  return project?.storage === 'cloud'
    ? selectSyncStatus(state, project.id)
    : undefined;
}

const selectMarksByPath = createSelector(
  [selectOpenProjectStatus],
  status =>
    new Map([
      ...(status?.placeholderPaths ?? []).map(path => [path, 'placeholder']),
      ...(status?.conflictPaths ?? [])
        .flatMap(getAncestorPaths)
        .map(path => [path, 'conflict']),
    ]),
);

/** Returns "conflict" for a conflict copy or a directory above one, "placeholder", or undefined. */
export const selectEntryMark = (state, path) =>
  isConflictPath(path) ? 'conflict' : selectMarksByPath(state).get(path);
