import {
  selectGitStatus,
  selectIsOperationRunning,
  selectStatusVersion,
} from 'store/git/gitSelectors';
import {operationRequested, statusRefreshRequested} from 'store/git/gitSlice';
import {openTestProject} from '../openTestProject';
import {waitUntil} from '../waitUntil';
import {attachGit} from './createGitProject';
import {TEST_AUTHOR} from './runGit';

/** Like `openTestProject`, with `contentsByPath` committed on main by real git, and an author set. */
export async function openGitProject(contentsByPath) {
  const project = await attachGit(await openTestProject(contentsByPath));
  const {services, select, dispatch} = project;
  await services.gitSettings.setAuthor(TEST_AUTHOR);
  project.runGit('init', '--initial-branch=main');
  project.commitWithGit({}, 'Initial commit');

  /** Resolves once the store's status is that of the repository now. */
  async function refreshStatus() {
    const expectedJson = JSON.stringify(await project.repository.getStatus());
    const version = select(selectStatusVersion);
    dispatch(statusRefreshRequested());
    await waitUntil(
      () =>
        select(selectStatusVersion) > version &&
        JSON.stringify(select(selectGitStatus)) === expectedJson,
    );
  }
  await refreshStatus();

  return {
    ...project,
    refreshStatus,

    /**
     * Runs an operation of the Git screen to its end. `answers` are the choice id
     * for each prompt, or the values for each form, in order; null cancels.
     * Resolves with what was asked.
     */
    async runOperation(name, parameters = {}, answers = []) {
      const questions = [];
      const answerQuestion = question =>
        question.resolve(answers[questions.push(question) - 1] ?? null);
      await refreshStatus();
      services.prompts.on('prompt', answerQuestion);
      services.events.on('gitFormRequested', answerQuestion);
      dispatch(operationRequested({name, parameters}));
      await waitUntil(() => !select(selectIsOperationRunning, name));
      services.prompts.off('prompt', answerQuestion);
      services.events.off('gitFormRequested', answerQuestion);
      return questions;
    },
  };
}
