import {buffers, channel} from 'redux-saga';
import {call, cancel, put, takeEvery} from 'redux-saga/effects';
import {i18n} from 'localization/i18n';
import {refreshProjects} from 'store/projects/projectsSaga';
import {getServices} from 'store/sagaHelpers';
import {AppError, throwIfCancelled} from 'utils/AppError';
import {
  cloudRefreshRequested,
  moveCancelRequested,
  moveProgressed,
} from './cloudSlice';
import {readCloudState} from './syncSaga';

/** Asks with the title, message and confirm label under `cloud.<key>`. */
async function confirmStep(prompts, key, values) {
  const choiceId = await prompts.ask({
    title: i18n.t(`cloud.${key}.title`),
    message: i18n.t(`cloud.${key}.message`, values),
    choices: [{id: 'confirm', label: i18n.t(`cloud.${key}.confirm`)}],
  });
  return choiceId === 'confirm';
}

/** Resolves with whether the user chose a sync directory. */
async function chooseSyncDirectory({cloud, prompts, systemFiles}) {
  const pickedDirectory =
    (await confirmStep(prompts, 'chooseDirectory')) &&
    (await systemFiles.pickDirectory({isPersistent: true}));
  if (pickedDirectory) {
    await cloud.setSyncDirectory(pickedDirectory);
  }
  return Boolean(pickedDirectory);
}

async function ensureSyncDirectory(services) {
  const {cloud} = services;
  return (
    !cloud.usesSyncDirectory ||
    (await cloud.getState()).syncDirectoryName !== null ||
    chooseSyncDirectory(services)
  );
}

/** Resolves with false if the name is taken and the user skips the project. */
async function moveProject({cloud, prompts}, projectId, storage, options) {
  const move = name =>
    storage === 'cloud'
      ? cloud.moveIn(projectId, {...options, name})
      : cloud.copyOut(projectId, {...options, name});
  try {
    await move();
    return true;
  } catch (error) {
    if (error.code !== 'CLOUD_NAME_TAKEN') {
      throw error;
    }
    const choiceId = await prompts.ask({
      title: i18n.t(`cloud.nameTaken.${storage}`, error.details),
      message: i18n.t('cloud.nameTaken.message', error.details),
      choices: ['keepBoth', 'skip'].map(id => ({
        id,
        label: i18n.t(`cloud.nameTaken.${id}`),
      })),
    });
    if (choiceId === null) {
      throw new AppError('CANCELLED', 'the name prompt was cancelled');
    }
    if (choiceId === 'keepBoth') {
      await move(error.details.unusedName);
    }
    return choiceId === 'keepBoth';
  }
}

/** Moves `projects` to `storage` behind the progress dialog, and returns how many moved. */
function* moveProjects(projects, storage) {
  const services = yield getServices();
  const controller = new AbortController();
  const {signal} = controller;
  const percents = channel(buffers.sliding(1));
  const watchers = [
    yield takeEvery(moveCancelRequested, () => controller.abort()),
    yield takeEvery(percents, function* publishProgress({percent}) {
      yield put(moveProgressed({fraction: percent / 100}));
    }),
  ];
  const count = projects.length;
  let movedCount = 0;
  let lastPercent = 0;

  try {
    for (const [index, {id, name}] of projects.entries()) {
      throwIfCancelled(signal);
      yield put(
        moveProgressed({
          isRunning: true,
          storage,
          name,
          number: index + 1,
          count,
          fraction: index / count,
        }),
      );
      const onProgress = (copiedCount, totalCount) => {
        const percent = Math.floor(
          ((index + copiedCount / totalCount) / count) * 100,
        );
        if (percent !== lastPercent) {
          lastPercent = percent;
          percents.put({percent});
        }
      };
      movedCount += Number(
        yield moveProject(services, id, storage, {signal, onProgress}),
      );
    }
    return movedCount;
  } finally {
    yield cancel(watchers);
    yield call(refreshProjects);
    yield put(moveProgressed({isRunning: false}));
  }
}

export function* toggleSync({payload: isEnabled}) {
  const services = yield getServices();
  const {cloud, prompts} = services;
  const key = isEnabled ? 'enable' : 'disable';
  const storage = isEnabled ? 'cloud' : 'local';
  if (isEnabled && !(yield ensureSyncDirectory(services))) {
    return;
  }
  const projects = (yield services.projects.listProjects()).filter(
    project => project.storage !== storage,
  );
  try {
    if (
      yield confirmStep(prompts, key, {
        count: projects.length,
        names: projects.map(({name}) => name),
      })
    ) {
      // The setting changes last, so the toggle repeats a move that failed or was cancelled.
      yield call(moveProjects, projects, storage);
      yield cloud.setEnabled(isEnabled);
      prompts.showToast(i18n.t(`cloud.${key}.done`));
    }
  } finally {
    yield call(readCloudState);
    yield put(cloudRefreshRequested());
  }
}

export function* moveRequestedProject({payload: {projectId, storage}}) {
  const services = yield getServices();
  if (storage === 'cloud' && !(yield ensureSyncDirectory(services))) {
    return;
  }
  if (
    yield call(
      moveProjects,
      [yield services.projects.getProject(projectId)],
      storage,
    )
  ) {
    const {name} = yield services.projects.getProject(projectId);
    services.prompts.showToast(
      i18n.t(
        storage === 'cloud' ? 'cloud.move.movedIn' : 'cloud.move.copiedOut',
        {name},
      ),
    );
  }
}

export function* changeSyncDirectory() {
  if (yield chooseSyncDirectory(yield getServices())) {
    yield call(readCloudState);
    yield put(cloudRefreshRequested());
  }
}
