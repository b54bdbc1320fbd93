import {execFileSync} from 'node:child_process';
import {writeDiskFiles} from '../diskFiles';

export const TEST_AUTHOR = {name: 'Test Author', email: 'author@example.com'};

/** Keeps the developer's own git configuration and repository out of the tests. */
export const GIT_ENVIRONMENT = {
  PATH: process.env.PATH,
  LC_ALL: 'C',
  GIT_CONFIG_GLOBAL: '/dev/null',
  GIT_CONFIG_NOSYSTEM: '1',
  GIT_AUTHOR_NAME: TEST_AUTHOR.name,
  GIT_AUTHOR_EMAIL: TEST_AUTHOR.email,
  GIT_COMMITTER_NAME: TEST_AUTHOR.name,
  GIT_COMMITTER_EMAIL: TEST_AUTHOR.email,
};

/** Runs real git with `{input, env}`, and returns its output without the final newline. */
export function runGitWithOptions(directory, args, {input, env} = {}) {
  const output = execFileSync('git', ['-c', 'core.quotePath=false', ...args], {
    cwd: directory,
    env: {...GIT_ENVIRONMENT, ...env},
    input,
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return output.replace(/\n$/, '');
}

/** Runs real git in `directory`. Throws if it exits with an error. */
export const runGit = (directory, ...args) =>
  runGitWithOptions(directory, args);

/** Writes files, commits everything with real git, and returns the commit's oid. */
export function commitWithGit(
  directory,
  contentsByPath,
  message = 'Change files',
) {
  writeDiskFiles(directory, contentsByPath);
  runGit(directory, 'add', '--all');
  runGit(directory, 'commit', '--quiet', '--allow-empty', '--message', message);
  return runGit(directory, 'rev-parse', 'HEAD');
}
