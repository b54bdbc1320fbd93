import throttle from 'lodash.throttle';
import {askQuestion, confirmDestruction} from 'services/gitPrompts/questions';
import {PULL_RECOVERIES} from 'services/gitPrompts/recoveries';
import {requestForm} from 'services/gitPrompts/requestForm';
import {runWithRecovery} from 'services/gitPrompts/runWithRecovery';
import {remoteProgressChanged} from '../gitSlice';
import {reportMerge} from './mergeFlow';
import {showResult} from './showResult';

const PROGRESS_INTERVAL_MS = 100;

/** Calls the repository's method `methodName` with progress and Cancel, asking for what is missing. */
function callRemote(context, methodName, recoveries) {
  const {repository, signal, dispatch} = context;
  const onProgress = throttle(
    progress => dispatch(remoteProgressChanged(progress)),
    PROGRESS_INTERVAL_MS,
  );
  const runAttempt = async options => {
    onProgress({phase: 'connecting', loaded: 0, total: null});
    try {
      return await repository[methodName]({...options, signal, onProgress});
    } finally {
      onProgress.cancel();
      dispatch(remoteProgressChanged(null));
    }
  };
  return runWithRecovery(context, runAttempt, {
    GIT_NO_REMOTE: editOrigin,
    ...recoveries,
  });
}

export async function editOrigin({services, repository}) {
  const origin = (await repository.listRemotes()).find(
    ({name}) => name === 'origin',
  );
  const {url} = await requestForm(services, 'origin', {
    initialUrl: origin?.url,
  });
  await repository.setRemote(url);
}

export async function removeRemote(context, {name}) {
  await confirmDestruction(context, 'removeRemote', {name});
  await context.repository.removeRemote(name);
}

export async function fetch(context) {
  const {updatedRefs} = await callRemote(context, 'fetch');
  showResult(context, updatedRefs.length > 0 ? 'fetched' : 'upToDate', {
    paths: updatedRefs,
  });
}

export async function pull(context) {
  const result = await callRemote(context, 'pull', PULL_RECOVERIES);
  await reportMerge(context, result, 'pulled');
}

export async function push(context) {
  try {
    const {upstream, isUpToDate} = await callRemote(context, 'push');
    showResult(context, isUpToDate ? 'upToDate' : 'pushed', {name: upstream});
  } catch (error) {
    if (error.code !== 'GIT_PUSH_BEHIND') {
      throw error;
    }
    await askQuestion(context, 'pullFirst');
    await pull(context);
  }
}
