import {cloneGitProject} from './createGitProject';
import {runGit, runGitWithOptions} from './runGit';
import {startGitServer} from './startGitServer';

/** Commits `[mode, name, contents]` entries, which no checkout could produce; an array is a tree. */
export function commitRawTree({directory}, entries) {
  const writeObject = (type, input) =>
    runGitWithOptions(
      directory,
      ['hash-object', '-w', '--literally', '-t', type, '--stdin'],
      {input},
    );
  const writeTree = treeEntries =>
    writeObject(
      'tree',
      Buffer.concat(
        treeEntries.flatMap(([mode, name, contents]) => [
          Buffer.from(`${mode} ${name}\0`),
          Buffer.from(
            Array.isArray(contents)
              ? writeTree(contents)
              : writeObject('blob', contents),
            'hex',
          ),
        ]),
      ),
    );
  const parentArgs = runGit(directory, 'branch') ? ['-p', 'main'] : [];
  const oid = runGit(
    directory,
    'commit-tree',
    '-m',
    'Raw',
    ...parentArgs,
    writeTree(entries),
  );
  runGit(directory, 'update-ref', 'refs/heads/main', oid);
}

export async function cloneRawTree(entries, deviceOptions) {
  const server = await startGitServer();
  commitRawTree(server, entries);
  return {server, project: await cloneGitProject(server.url, deviceOptions)};
}
