import {failHostCalls, suspendHostCalls} from '../hostCalls';
import {findLoadingIndicator, writeSamples} from '../scenarioSteps';

const PROJECTS_DIRECTORY_PATTERN = /Documents"/;

async function visitLaunch(app, inspectState) {
  writeSamples(app);
  const restoreDirectories = await failHostCalls(app, 'fileSystem/mkdir');
  await app.page.goto(app.url);
  await inspectState('launch-error', app.getText('Tabstop couldn’t start'));

  await restoreDirectories();
  const resumeDatabase = await suspendHostCalls(app, 'sqlite/open');
  await app.getButton('Retry').click();
  await inspectState('launch', app.page.locator('svg'));

  const restoreListing = await failHostCalls(
    app,
    'fileSystem/readDir',
    PROJECTS_DIRECTORY_PATTERN,
  );
  const resumeListing = await suspendHostCalls(
    app,
    'fileSystem/readDir',
    PROJECTS_DIRECTORY_PATTERN,
  );
  resumeDatabase();
  await inspectState('projects-loading', findLoadingIndicator(app));
  resumeListing();
  await inspectState('projects-error', app.getButton('Retry'));

  await restoreListing();
  await app.page.route('**/bundle/DocsScreen-*.js', route => route.abort());
  await app.openMenuItem('Docs');
  await inspectState('crash', app.getButton('Restart'));
}

export const LAUNCH_SCENARIOS = {launch: visitLaunch};
