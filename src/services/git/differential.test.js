// Runs random operations through the service in one directory and through real
// git in another, and compares the two after every step.
//
// Deliberate differences, which the commands below apply to git's side:
// - Switching and merging are refused with any uncommitted change to a tracked
//   file. Git carries over the changes that do not collide.
// - A conflicting pop changes nothing. Git writes conflict markers.
// - The stash list reads "stash@{0}: wip". Git's reads "stash@{0}: On main: wip".
// - Renames are not detected, so git runs with merge.renames off.
import fs from 'node:fs';
import fc from 'fast-check';
import {createTemporaryDirectory} from 'test/cleanup';
import {PLATFORMS} from 'test/createTestDevice';
import {createDiskAccess} from 'test/diskFiles';
import {createGitProject} from 'test/git/createGitProject';
import {commitWithGit, runGit} from 'test/git/runGit';
import {AppError} from 'utils/AppError';

const SEED = Number(process.env.TABSTOP_TEST_SEED ?? 6);
const RUN_COUNT = Number(process.env.TABSTOP_TEST_RUNS ?? 1);
const STEP_COUNT = 70;

const PATHS = [
  'a.txt',
  'b.txt',
  'src/c.txt',
  'src/deep/d.txt',
  'src.txt',
  'é 😀.txt',
];
const BRANCHES = ['main', 'topic', 'fix/x'];
const LINE_COUNT = 9;

const createText = path =>
  Array.from({length: LINE_COUNT}, (_, index) => `${path} ${index}\n`).join('');

const INITIAL_FILES = {
  '.gitignore': '*.log\n',
  'ignored.log': 'ignored\n',
  ...Object.fromEntries(
    PATHS.slice(0, 3).map(path => [path, createText(path)]),
  ),
};

function tryGit(directory, ...args) {
  try {
    runGit(directory, ...args);
    return true;
  } catch (error) {
    if (!error.status) {
      throw error;
    }
    return false;
  }
}

async function getErrorCode(promise) {
  try {
    await promise;
    return null;
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    return error.code;
  }
}

const readStatus = directory =>
  runGit(
    directory,
    'status',
    '--porcelain',
    '-z',
    '--no-renames',
    '--untracked-files=all',
  )
    .split('\0')
    .filter(Boolean)
    .sort();

const isDirty = directory =>
  readStatus(directory).some(line => !line.startsWith('??'));

const LETTERS = {added: 'A', modified: 'M', deleted: 'D'};

function getConflictLetters({hasBase, hasCurrent, hasIncoming}) {
  if (!hasBase) {
    return 'AA';
  }
  return (hasCurrent ? 'U' : 'D') + (hasIncoming ? 'U' : 'D');
}

function formatStatus({staged, unstaged, conflicts}) {
  const tracked = unstaged.filter(({status}) => status !== 'untracked');
  const getLetter = (changes, path) =>
    LETTERS[changes.find(change => change.path === path)?.status] ?? ' ';
  const paths = new Set([...staged, ...tracked].map(({path}) => path));
  return [
    ...[...paths].map(
      path => `${getLetter(staged, path)}${getLetter(tracked, path)} ${path}`,
    ),
    ...unstaged
      .filter(change => !tracked.includes(change))
      .map(({path}) => `?? ${path}`),
    ...conflicts.map(
      conflict => `${getConflictLetters(conflict)} ${conflict.path}`,
    ),
  ].sort();
}

/** Expects the service and git to both succeed or both refuse. */
async function runBoth(reference, promise, args) {
  const errorCode = await getErrorCode(promise);
  const didGitSucceed = tryGit(reference.directory, ...args);
  expect({args, errorCode, didGitSucceed}).toEqual({
    args,
    errorCode,
    didGitSucceed: !errorCode,
  });
}

async function runWhenClean(reference, promise, args) {
  if (isDirty(reference.directory)) {
    await getErrorCode(promise);
  } else {
    await runBoth(reference, promise, args);
  }
}

async function concludeMerge({repository, reference}, conflicts, {number}) {
  if (number % 3 === 0) {
    await runBoth(reference, repository.abortMerge(), ['merge', '--abort']);
    return;
  }
  for (const {path, hasIncoming} of conflicts) {
    await repository.resolveConflict(path, 'incoming');
    if (hasIncoming) {
      runGit(reference.directory, 'checkout', 'MERGE_HEAD', '--', path);
    } else {
      runGit(reference.directory, 'rm', '--force', '--', path);
    }
  }
  await runBoth(reference, repository.commit({message: 'Merge'}), [
    'commit',
    '-m',
    'Merge',
  ]);
}

const COMMANDS = {
  edit({project, reference}, {path, number, label}) {
    const text = reference.hasDiskFile(path)
      ? reference.readDiskFile(path)
      : createText(path);
    const lines = text.split('\n');
    lines[number] = label;
    [project, reference].forEach(side =>
      side.writeDiskFile(path, lines.join('\n')),
    );
  },
  remove({project, reference}, {path}) {
    if (reference.hasDiskFile(path)) {
      [project, reference].forEach(side => side.removeDiskFile(path));
    }
  },
  stage: ({repository, reference}, {path}) =>
    runBoth(reference, repository.stagePaths([path]), ['add', '--', path]),
  unstage: ({repository, reference}, {path}) =>
    runBoth(reference, repository.unstagePaths([path]), [
      'restore',
      '--staged',
      '--',
      path,
    ]),
  discard: ({repository, reference}, {path}) =>
    runBoth(
      reference,
      repository.discardPaths([path], {includeUntracked: false}),
      ['restore', '--', path],
    ),
  commit: ({repository, reference}, {label}) =>
    runBoth(reference, repository.commit({message: label}), [
      'commit',
      '-m',
      label,
    ]),
  async editAndCommit(sides, step) {
    COMMANDS.edit(sides, step);
    await runBoth(sides.reference, sides.repository.stagePaths(['']), [
      'add',
      '--all',
    ]);
    await COMMANDS.commit(sides, step);
  },
  amend: ({repository, reference}, {label}) =>
    runBoth(reference, repository.commit({message: label, amend: true}), [
      'commit',
      '--amend',
      '--allow-empty',
      '-m',
      label,
    ]),
  branch: ({repository, reference}, {branch}) =>
    runBoth(reference, repository.createBranch(branch, {shouldSwitch: true}), [
      'switch',
      '-c',
      branch,
    ]),
  deleteBranch: ({repository, reference}, {branch}) =>
    runBoth(reference, repository.deleteBranch(branch), [
      'branch',
      '-d',
      branch,
    ]),
  switch: ({repository, reference}, {branch}) =>
    runWhenClean(reference, repository.switchBranch(branch), [
      'switch',
      branch,
    ]),
  async merge(sides, step) {
    const {repository, reference} = sides;
    const wasDirty = isDirty(reference.directory);
    const errorCode = await getErrorCode(repository.merge(step.branch));
    const status = await repository.getStatus();
    if (!wasDirty) {
      const isClean = tryGit(
        reference.directory,
        'merge',
        '--no-edit',
        step.branch,
      );
      expect(isClean).toBe(!errorCode && !status.operation);
    }
    if (status.operation) {
      expect(formatStatus(status)).toEqual(readStatus(reference.directory));
      await concludeMerge(sides, status.conflicts, step);
    }
  },
  async stash({repository, reference}, {label, number}) {
    const includeUntracked = number === 0;
    await getErrorCode(
      repository.pushStash({message: label, includeUntracked}),
    );
    runGit(
      reference.directory,
      'stash',
      'push',
      '-m',
      label,
      ...(includeUntracked ? ['-u'] : []),
    );
  },
  async pop({repository, reference}, {number}) {
    const args = ['stash', 'pop', String(number % 2)];
    const errorCode = await getErrorCode(repository.popStash(number % 2));
    const directory = errorCode
      ? createTemporaryDirectory()
      : reference.directory;
    if (errorCode) {
      fs.cpSync(reference.directory, directory, {recursive: true});
      readStatus(directory);
    }
    expect({errorCode, didGitSucceed: tryGit(directory, ...args)}).toEqual({
      errorCode,
      didGitSucceed: !errorCode,
    });
  },
};

const COMMAND_WEIGHTS = {
  edit: 5,
  editAndCommit: 4,
  switch: 5,
  merge: 3,
  stash: 3,
  pop: 3,
  stage: 2,
};

const stepArbitrary = fc.record({
  command: fc.constantFrom(
    ...Object.keys(COMMANDS).flatMap(name =>
      Array(COMMAND_WEIGHTS[name] ?? 1).fill(name),
    ),
  ),
  path: fc.constantFrom(...PATHS),
  branch: fc.constantFrom(...BRANCHES),
  number: fc.nat({max: LINE_COUNT - 1}),
});

const readRefTrees = directory =>
  runGit(
    directory,
    'for-each-ref',
    '--format=%(HEAD) %(refname) %(tree) %(numparent)',
  );

async function expectSameState({project, repository, reference}) {
  expect(formatStatus(await repository.getStatus())).toEqual(
    readStatus(reference.directory),
  );
  expect(project.readDiskFiles()).toEqual(reference.readDiskFiles());
  expect(project.runGit('ls-files', '--stage')).toBe(
    runGit(reference.directory, 'ls-files', '--stage'),
  );
}

async function expectSameHistory({project, repository, reference}) {
  const gitList = runGit(reference.directory, 'stash', 'list');
  const labels = (await repository.listStashes()).map(({label}) => label);
  expect(labels.join('\n')).toBe(gitList.replace(/On [^:]+: /g, ''));
  expect(project.runGit('stash', 'list')).toBe(gitList);
  expect(readRefTrees(project.directory)).toBe(
    readRefTrees(reference.directory),
  );
  expect(readStatus(project.directory)).toEqual(
    readStatus(reference.directory),
  );
  expect(project.runGit('fsck', '--strict', '--no-dangling')).toBe('');
}

async function runSteps(platform, steps) {
  const project = await createGitProject(INITIAL_FILES, {platform});
  const reference = createDiskAccess(createTemporaryDirectory());
  runGit(reference.directory, 'init', '--initial-branch=main');
  runGit(reference.directory, 'config', 'merge.renames', 'false');
  commitWithGit(reference.directory, INITIAL_FILES, 'Initial commit');
  const sides = {project, repository: project.repository, reference};
  await COMMANDS.branch(sides, {branch: 'topic'});

  for (const [index, step] of steps.entries()) {
    await COMMANDS[step.command](sides, {...step, label: `step ${index}`});
    await expectSameState(sides);
  }
  await expectSameHistory(sides);
}

test.each(PLATFORMS)(
  'random operations agree with real git on %s',
  platform =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {minLength: STEP_COUNT, maxLength: STEP_COUNT}),
        steps => runSteps(platform, steps),
      ),
      {
        seed: SEED + PLATFORMS.indexOf(platform),
        numRuns: RUN_COUNT,
        unbiased: true,
        endOnFailure: true,
      },
    ),
  RUN_COUNT * 180_000,
);
