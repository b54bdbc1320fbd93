import {createSelector} from '@reduxjs/toolkit';
import {getAncestorPaths} from 'utils/paths';

export const selectGitStatus = state => state.git.status;
export const selectStatusVersion = state => state.git.statusVersion;
export const selectStatusError = state => state.git.statusError;
export const selectIsGitScreenVisible = state => state.git.isScreenVisible;
export const selectGitTab = state => state.git.tab;
export const selectDrafts = state => state.git.drafts;
export const selectRemoteProgress = state => state.git.remoteProgress;
export const selectOperationError = state => state.git.operationError;
export const selectIsOperationRunning = (state, name) =>
  state.git.runningOperations.includes(name);

/** A Map from each changed file's path to "added", "modified", "deleted", "untracked" or "conflicted". */
export const selectFileStatuses = createSelector([selectGitStatus], status => {
  const statusesByPath = new Map();
  for (const change of [
    ...(status?.staged ?? []),
    ...(status?.unstaged ?? []),
  ]) {
    // A file that was added and then edited is still new to the next commit.
    if (change.status !== 'modified' || !statusesByPath.has(change.path)) {
      statusesByPath.set(change.path, change.status);
    }
  }
  status?.conflicts.forEach(({path}) => statusesByPath.set(path, 'conflicted'));
  return statusesByPath;
});

export const selectChangeCount = state => selectFileStatuses(state).size;

export const selectChangedDirectories = createSelector(
  [selectFileStatuses],
  statusesByPath =>
    new Set([...statusesByPath.keys()].flatMap(path => getAncestorPaths(path))),
);

export const selectIsConflicted = (state, path) =>
  selectFileStatuses(state).get(path) === 'conflicted';

/** The `{kind, message}` of the commit that the Commit button would make. */
export const selectActiveDraft = createSelector(
  [selectGitStatus, selectDrafts],
  (status, drafts) => {
    if (status?.operation === 'merge') {
      return {
        kind: 'merge',
        message: drafts.merge ?? status.mergeMessage ?? '',
      };
    }
    const kind = drafts.amend === null ? 'commit' : 'amend';
    return {kind, message: drafts[kind]};
  },
);
