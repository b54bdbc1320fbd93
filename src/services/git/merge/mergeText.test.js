import {spawnSync} from 'node:child_process';
import fc from 'fast-check';
import {createTemporaryDirectory} from 'test/cleanup';
import {writeDiskFiles} from 'test/diskFiles';
import {GIT_ENVIRONMENT} from 'test/git/runGit';
import {mergeText} from './mergeText';

const LINE_COUNT = 14;

async function mergeStrings(base, current, incoming) {
  const sides = {
    base: Buffer.from(base),
    current: Buffer.from(current),
    incoming: Buffer.from(incoming),
  };
  const {bytes, hasConflict} = await mergeText(sides, ['current', 'incoming']);
  return {text: bytes.toString(), hasConflict};
}

const editsArbitrary = fc.array(
  fc.tuple(
    fc.nat({max: LINE_COUNT}),
    fc.constantFrom('replace', 'insert', 'delete'),
  ),
  {maxLength: 3},
);

function createText(edits) {
  const lines = Array.from(
    {length: LINE_COUNT},
    (_, index) => `line ${index}\n`,
  );
  for (const [index, kind] of edits) {
    const insertedLines = kind === 'delete' ? [] : [`${kind} ${index}\n`];
    lines.splice(index, kind === 'insert' ? 0 : 1, ...insertedLines);
  }
  return lines.join('');
}

test('random edits conflict when git’s do, and otherwise give git’s text', async () => {
  const directory = createTemporaryDirectory();

  await fc.assert(
    fc.asyncProperty(editsArbitrary, editsArbitrary, async (...editLists) => {
      const [base, current, incoming] = [[], ...editLists].map(createText);
      writeDiskFiles(directory, {base, current, incoming});
      const {stdout, status} = spawnSync(
        'git',
        ['merge-file', '--stdout', 'current', 'base', 'incoming'],
        {cwd: directory, env: GIT_ENVIRONMENT, encoding: 'utf8'},
      );

      expect(await mergeStrings(base, current, incoming)).toMatchObject(
        status === 0 ? {text: stdout, hasConflict: false} : {hasConflict: true},
      );
    }),
    {seed: 6, numRuns: 100},
  );
});

test('lines that both sides added alike stay outside the markers', async () => {
  const {text} = await mergeStrings('', 'a\nmine\nz\n', 'a\ntheirs\nz\n');

  expect(text).toBe(
    'a\n<<<<<<< current\nmine\n=======\ntheirs\n>>>>>>> incoming\nz\n',
  );
});
