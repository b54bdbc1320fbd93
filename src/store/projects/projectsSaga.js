import {
  call,
  put,
  select,
  takeEvery,
  takeLatest,
  takeLeading,
} from 'redux-saga/effects';
import {i18n} from 'localization/i18n';
import {ROUTES} from 'navigation/routes';
import {describeProject} from 'services/projects/describeProject';
import {RETENTION_DAYS} from 'services/trash/trashItems';
import {destinationRequested} from 'store/layout/layoutSlice';
import {appForegrounded} from 'store/lifecycle/lifecycleSlice';
import {getServices, reportErrors, takeEveryEvent} from 'store/sagaHelpers';
import {AppError, serializeError} from 'utils/AppError';
import {closeProject, openProject} from './openProjectSaga';
import {selectOpenProjectId, selectProjects} from './projectsSelectors';
import {
  filesChanged,
  projectDeleteRequested,
  projectImportRequested,
  projectOpenRequested,
  projectsLoaded,
  projectsLoadFailed,
  projectsRefreshRequested,
} from './projectsSlice';
import {runTransfer} from './runTransfer';

const getRecency = project => project.lastOpenedAt ?? project.createdAt;

async function listProjectCards({projects}) {
  const cards = await Promise.all(
    (await projects.listProjects()).map(
      async ({openTabs, activeFile, ...project}) => {
        // One unreadable project must not hide the others.
        const description = await describeProject(
          projects.getFiles(project.id),
        ).catch(error => ({
          readError: serializeError(error),
        }));
        return {...project, ...description};
      },
    ),
  );
  return cards.sort((first, second) => getRecency(second) - getRecency(first));
}

export function* refreshProjects() {
  const services = yield getServices();
  let cards;
  try {
    cards = yield listProjectCards(services);
  } catch (error) {
    yield put(projectsLoadFailed(serializeError(error)));
    return;
  }
  const openProjectId = yield select(selectOpenProjectId);
  if (openProjectId && !cards.some(({id}) => id === openProjectId)) {
    yield call(closeProject);
    yield put(destinationRequested({route: ROUTES.projects}));
    services.prompts.showToast(i18n.t('projects.removedByOtherApp'));
  }
  yield put(projectsLoaded(cards));
}

function* openRequestedProject({payload}) {
  if (
    !(yield select(selectProjects))?.some(({id}) => id === payload.projectId)
  ) {
    yield call(refreshProjects);
  }
  const projects = yield select(selectProjects);
  if (projects?.find(({id}) => id === payload.projectId)?.isUnavailable) {
    throw new AppError(
      'CLOUD_UNAVAILABLE',
      `projectId is unavailable: ${payload.projectId}`,
    );
  }
  yield call(openProject, payload);
}

function* deleteProject({payload: projectId}) {
  const {projects, prompts} = yield getServices();
  const {name, storage} = yield projects.getProject(projectId);
  const isConfirmed = yield prompts.confirm({
    title: i18n.t('projects.deleteTitle', {name}),
    message: i18n.t(
      storage === 'cloud' ? 'cloud.deleteMessage' : 'projects.deleteMessage',
      {dayCount: RETENTION_DAYS},
    ),
    label: i18n.t('common.delete'),
  });
  if (!isConfirmed) {
    return;
  }
  if (projectId === (yield select(selectOpenProjectId))) {
    yield call(closeProject);
  }
  yield projects.deleteProject(projectId);
  yield call(refreshProjects);
}

function* importProject({payload: {pickedDirectory, name}}) {
  const {systemFiles, prompts} = yield getServices();
  const card = {
    name,
    icon: 'folder-download-outline',
    label: i18n.t('projects.preparingImport'),
  };
  yield call(runTransfer, card, ({signal, onProgress}) =>
    systemFiles.importDirectory(pickedDirectory, name, {
      signal,
      onProgress: (copiedCount, totalCount) =>
        onProgress({
          label: i18n.t('projects.importProgress', {copiedCount, totalCount}),
          fraction: copiedCount / totalCount,
        }),
    }),
  );
  yield call(refreshProjects);
  prompts.showToast(i18n.t('projects.imported', {name}));
}

function* forwardFilesChange(change) {
  if (change.projectId === (yield select(selectOpenProjectId))) {
    yield put(filesChanged(change));
  }
}

export function* projectsSaga() {
  const {events} = yield getServices();
  yield takeLatest(
    [projectsRefreshRequested, appForegrounded],
    reportErrors(refreshProjects),
  );
  yield takeLeading(projectOpenRequested, reportErrors(openRequestedProject));
  yield takeEvery(projectDeleteRequested, reportErrors(deleteProject));
  yield takeEvery(projectImportRequested, reportErrors(importProject));
  yield takeEveryEvent(events, 'filesChanged', forwardFilesChange);
}
