import {RunCommand, RunEvent} from 'webviews/runner/protocol';
import {expect, test} from './fixtures';

const sessionId = 'session';

async function startProgram(webKit, source, breakpoints = []) {
  await webKit.openPage('runner');
  // The extension .cjs spares the engine a search for package.json.
  await webKit.postMessage({
    type: RunCommand.START,
    sessionId,
    entryPath: 'a.cjs',
    breakpoints,
  });
  await webKit.waitForMessage(RunEvent.READ_FILE);
  await webKit.postMessage({
    type: RunCommand.PROVIDE_FILE,
    sessionId,
    path: 'a.cjs',
    text: source,
  });
}

async function waitForOutput(webKit) {
  expect((await webKit.waitForMessage(RunEvent.ENDED)).failure).toBeNull();
  const batches = await webKit.getMessages(RunEvent.OUTPUT);
  return batches.flatMap(({lines}) => lines.map(({text}) => text));
}

test('a program pauses after an await, shows a variable and continues', async ({
  webKit,
}) => {
  await startProgram(
    webKit,
    '(async n => { await null;\nconsole.log({n});\n})(2);',
    [{id: 'b', path: 'a.cjs', line: 2}],
  );

  expect(await webKit.waitForMessage(RunEvent.PAUSED)).toMatchObject({
    frames: [{line: 2}],
    scopes: [{kind: 'local', variables: [{name: 'n', preview: '2'}]}],
  });
  await webKit.postMessage({
    type: RunCommand.RESUME,
    sessionId,
    stepMode: null,
  });

  expect(await waitForOutput(webKit)).toEqual(['{ n: 2 }']);
});

for (const [engineName, breakpoints, minDepth] of [
  ['plain', [], 4000],
  ['debugging', [{id: 'b', path: 'a.cjs', line: 9}], 1000],
]) {
  test(`the ${engineName} engine recurses ${minDepth} calls deep, then throws a catchable error`, async ({
    webKit,
  }) => {
    await startProgram(
      webKit,
      'let depth = 0; const recurse = () => { depth++; recurse(); }; try { recurse(); } catch { console.log(depth); }',
      breakpoints,
    );

    expect(Number(await waitForOutput(webKit))).toBeGreaterThan(minDepth);
  });
}
