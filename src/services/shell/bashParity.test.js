import {createTestShell} from 'test/shell/createTestShell';
import {getSnapshotChanges, readSnapshot} from 'test/shell/diskSnapshots';
import {SAMPLE_FILES} from 'test/shell/sampleFiles';
import BASH_RESULTS from './fixtures/bashResults.json';

// scripts/recordShellFixtures.js records the fixture.
test.each(BASH_RESULTS.map(result => [result.commandLine, result]))(
  'same result as bash: %s',
  async (commandLine, expected) => {
    const {directory, execute} = await createTestShell(SAMPLE_FILES);
    const snapshot = readSnapshot(directory);

    const {output, errors, exitCode} = await execute(commandLine);

    expect({
      commandLine,
      output,
      hasErrors: errors !== '',
      exitCode,
      changes: getSnapshotChanges(snapshot, readSnapshot(directory)),
    }).toEqual(expected);
  },
);
