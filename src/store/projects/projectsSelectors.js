import {createSelector} from '@reduxjs/toolkit';

export const selectProjects = state => state.projects.items;
export const selectProjectsLoadError = state => state.projects.loadError;
export const selectTransfers = state => state.projects.transfers;
export const selectOpenProjectId = state => state.projects.openProjectId;

export const selectOpenProject = state =>
  state.projects.items?.find(({id}) => id === state.projects.openProjectId) ??
  null;

/** The names that a new project cannot take. */
export const selectTakenProjectNames = createSelector(
  [selectProjects, selectTransfers],
  (projects, transfers) =>
    [...(projects ?? []), ...transfers].map(({name}) => name),
);
