import {call, put, select} from 'redux-saga/effects';
import {i18n} from 'localization/i18n';
import {ROUTES} from 'navigation/routes';
import {destinationRequested} from 'store/layout/layoutSlice';
import {getServices} from 'store/sagaHelpers';
import {fileOpenRequested} from 'store/tabs/tabsSlice';
import {readExpandedPaths} from 'store/tree/treeSaga';
import {getBaseName} from 'utils/paths';
import {selectOpenProjectId} from './projectsSelectors';
import {projectClosed, projectOpened} from './projectsSlice';

/** Closes the open project. Text that cannot be saved stays as drafts. */
export function* closeProject() {
  const {documents} = yield getServices();
  if (yield select(selectOpenProjectId)) {
    yield documents.persistDocuments();
    yield Promise.all(
      documents
        .listDocuments()
        .map(textDocument => documents.closeDocument(textDocument)),
    );
    yield put(projectClosed());
  }
}

/** Returns the tabs to reopen: all with a draft, and none whose last load never finished. */
async function readTabs(
  {documents, prompts},
  {id: projectId, openTabs, activeFile},
) {
  const records = await documents.records.listFlaggedRecords(projectId);
  const draftPaths = records
    .filter(record => record.dirty)
    .map(record => record.path);
  const skippedPaths = records
    .filter(record => !record.dirty)
    .map(record => record.path);
  for (const path of skippedPaths) {
    await documents.records.saveColumns({projectId, path}, {isLoading: 0});
    prompts.showToast(
      i18n.t('editor.tabNotReopened', {name: getBaseName(path)}),
    );
  }
  const tabPaths = [...new Set([...openTabs, ...draftPaths])].filter(
    path => !skippedPaths.includes(path),
  );
  const activePath = tabPaths.includes(activeFile)
    ? activeFile
    : (tabPaths[0] ?? null);
  return {tabPaths, activePath, draftPaths};
}

export function* openProject({projectId, path}) {
  const services = yield getServices();
  const {projects, documents} = services;

  if (projectId !== (yield select(selectOpenProjectId))) {
    yield call(closeProject);
    const {draftPaths, ...tabs} = yield readTabs(
      services,
      yield projects.getProject(projectId),
    );
    const expandedPaths = yield readExpandedPaths(services, projectId);
    yield put(projectOpened({projectId, expandedPaths, ...tabs}));
    yield Promise.all(
      draftPaths.map(draftPath => documents.openDocument(projectId, draftPath)),
    );
  }
  yield put(
    path
      ? fileOpenRequested({path})
      : destinationRequested({route: ROUTES.editor}),
  );
  yield projects.records.saveLastOpenedAt(projectId, Date.now());
}
