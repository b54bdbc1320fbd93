// Usage: node scripts/recordShellFixtures.js
//
// Runs each line of test/shell/commandLines.txt in bash and records the result
// that the app's shell must reproduce. Needs GNU coreutils, grep, findutils and tree.
const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {writeDiskFiles} = require('../test/diskFiles');
const {
  getSnapshotChanges,
  readSnapshot,
} = require('../test/shell/diskSnapshots');
const {SAMPLE_FILES} = require('../test/shell/sampleFiles');

const ROOT_DIRECTORY = path.dirname(__dirname);
const INPUT_PATH = path.join(ROOT_DIRECTORY, 'test/shell/commandLines.txt');
const OUTPUT_PATH = path.join(
  ROOT_DIRECTORY,
  'src/services/shell/fixtures/bashResults.json',
);

// In the C locale, tree would escape spaces in names.
const PRELUDE = 'tree() { command tree -N "$@"; }';

function recordCommandLine(commandLine) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tabstop-bash-'));
  try {
    writeDiskFiles(directory, SAMPLE_FILES);
    const snapshot = readSnapshot(directory);
    const script = `${PRELUDE}\n${commandLine}`;
    const {stdout, stderr, status} = spawnSync(
      'bash',
      ['--norc', '-c', script],
      {
        cwd: directory,
        env: {PATH: process.env.PATH, LC_ALL: 'C', TREE_CHARSET: 'UTF-8'},
        encoding: 'utf8',
      },
    );
    return {
      commandLine,
      // tree indents with no-break spaces.
      output: stdout.replaceAll('\u00a0', ' '),
      hasErrors: stderr !== '',
      exitCode: status,
      changes: getSnapshotChanges(snapshot, readSnapshot(directory)),
    };
  } finally {
    fs.rmSync(directory, {recursive: true});
  }
}

const records = fs
  .readFileSync(INPUT_PATH, 'utf8')
  .trimEnd()
  .split('\n')
  .map(commandLine => JSON.stringify(recordCommandLine(commandLine)));
fs.writeFileSync(OUTPUT_PATH, `[\n${records.join(',\n')}\n]\n`);
console.log(`Recorded ${records.length} command lines in ${OUTPUT_PATH}`);
