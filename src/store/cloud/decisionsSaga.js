import {call, put, select} from 'redux-saga/effects';
import {i18n} from 'localization/i18n';
import {keepConflictCopy} from 'services/cloud/conflictCopies';
import {getOriginalPath} from 'services/cloud/conflictNames';
import {closeProject} from 'store/projects/openProjectSaga';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {projectsRefreshRequested} from 'store/projects/projectsSlice';
import {getServices} from 'store/sagaHelpers';
import {getBaseName} from 'utils/paths';
import {selectSyncStatus} from './cloudSelectors';
import {cloudRefreshRequested} from './cloudSlice';

export function* reviewDeletion({payload: projectId}) {
  const {cloud, projects, prompts} = yield getServices();
  const {bulkDeletion} = yield select(selectSyncStatus, projectId);
  const {side, fileCount} = bulkDeletion;
  const {name} = yield projects.getProject(projectId);
  const choiceId = yield prompts.ask({
    title: i18n.t(
      side === 'project'
        ? 'cloud.deletion.projectTitle'
        : 'cloud.deletion.title',
      {name, count: fileCount},
    ),
    message: i18n.t(`cloud.deletion.${side}`, {count: fileCount}),
    choices: [
      {id: 'keep', label: i18n.t('cloud.deletion.keep')},
      {id: 'delete', label: i18n.t('common.delete')},
    ],
  });

  if (choiceId === 'keep') {
    yield cloud.rejectDeletion(projectId, bulkDeletion);
  } else if (choiceId === 'delete') {
    if (
      side === 'project' &&
      projectId === (yield select(selectOpenProjectId))
    ) {
      yield call(closeProject);
    }
    yield cloud.approveDeletion(projectId, bulkDeletion);
    yield put(projectsRefreshRequested());
  }
}

function confirmResolution(prompts, conflictPath, keepsCopy) {
  const names = [getOriginalPath(conflictPath), conflictPath].map(getBaseName);
  const [name, otherName] = keepsCopy ? names.reverse() : names;
  return prompts.confirm({
    title: i18n.t('cloud.conflict.keepTitle', {name}),
    message: i18n.t(
      keepsCopy
        ? 'cloud.conflict.keepCopyMessage'
        : 'cloud.conflict.keepOriginalMessage',
      {otherName},
    ),
    label: i18n.t('cloud.conflict.keepVersion'),
  });
}

export function* resolveConflict({
  payload: {conflictPath, keepsCopy, isConfirmed},
}) {
  const {documents, projects, prompts} = yield getServices();
  const files = projects.getFiles(yield select(selectOpenProjectId));
  if (
    isConfirmed ||
    (yield confirmResolution(prompts, conflictPath, keepsCopy))
  ) {
    yield documents.flushDocuments();
    yield keepsCopy
      ? keepConflictCopy(files, conflictPath)
      : files.remove(conflictPath);
    prompts.showToast(i18n.t('cloud.conflict.resolved'));
    yield put(cloudRefreshRequested());
  }
}
