import {getLineNumber} from '../../e2e/steps/editorSteps';
import {runCommand, showTerminal} from '../../e2e/steps/terminalSteps';
import {findText, openSample, writeSamples} from '../scenarioSteps';

async function visitDebugger(app, inspectState) {
  writeSamples(app);
  await openSample(app);
  await app.getButton('No problems').click();
  await app.getControl('tab', 'Run').click();
  await inspectState('run-empty', findText(app, /^Open a JavaScript/));
  await app.getButton('Hide panel').click();

  await getLineNumber(app, 11).click();
  await app.getButton('Run').click();
  await inspectState('run-paused', app.getText('Paused at line 11'));
  await app.getControl('tab', 'Call stack').click();
  await inspectState('run-call-stack', findText(app, /summary.ts:16/));
  await app.getControl('tab', 'Breakpoints').click();
  await inspectState('run-breakpoints', findText(app, 'src/summary.ts:11'));

  await getLineNumber(app, 11).click();
  await app.getButton('Continue').click();
  await inspectState('run-finished', app.getText('Finished'));

  await app.typeCode('console.warn(readings); readings.Rome.length;');
  await app.getButton('Run again').click();
  await inspectState('run-failed', app.getText('Failed'));
  await app.getButton('Filter by level').click();
  await inspectState('run-filter-menu', app.getControl('menuitem', 'Errors'));
}

async function visitTerminal(app, inspectState) {
  writeSamples(app);
  await openSample(app, {hasOnScreenKeyboard: true});
  await showTerminal(app);
  await inspectState('terminal-empty', findText(app, /^Type a command/));
  await runCommand(app, 'ls; grep -rn total src; cat missing.txt');
  await inspectState('terminal-output', findText(app, /No such file/));
  await findText(app, /No such file/).click({button: 'right'});
  await inspectState('terminal-menu', app.getControl('menuitem', 'Copy line'));
  await app.chooseMenuItem('Select text');
  await inspectState(
    'terminal-select',
    app.getControl('heading', 'Select text'),
  );
}

export const RUN_SCENARIOS = {
  debugger: visitDebugger,
  terminal: visitTerminal,
};
