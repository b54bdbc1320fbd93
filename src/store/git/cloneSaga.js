import {call} from 'redux-saga/effects';
import {i18n} from 'localization/i18n';
import {requestForm} from 'services/gitPrompts/requestForm';
import {runWithRecovery} from 'services/gitPrompts/runWithRecovery';
import {refreshProjects} from 'store/projects/projectsSaga';
import {runTransfer} from 'store/projects/runTransfer';
import {getServices} from 'store/sagaHelpers';
import {serializeError} from 'utils/AppError';
import {describeProgress} from './describeProgress';

async function cloneRepository(services, values, {signal, onProgress}) {
  const git = await services.loadGit();
  await runWithRecovery({services}, () =>
    git.cloneRepository({
      ...values,
      signal,
      onProgress: progress => onProgress(describeProgress(progress)),
    }),
  );
}

/** Asks what to clone and clones it. After a failure the form returns with its values and the reason. */
export function* cloneProject() {
  const services = yield getServices();
  let formProps = {};
  while (true) {
    const values = yield requestForm(services, 'clone', formProps);
    const card = {
      name: values.name,
      icon: 'source-branch',
      label: i18n.t('git.progress.connecting'),
    };
    try {
      yield call(runTransfer, card, options =>
        cloneRepository(services, values, options),
      );
      yield call(refreshProjects);
      services.prompts.showToast(i18n.t('git.clone.done', {name: values.name}));
      return;
    } catch (error) {
      if (error.code === 'CANCELLED') {
        throw error;
      }
      formProps = {initialValues: values, previousError: serializeError(error)};
    }
  }
}
