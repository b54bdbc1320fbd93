import {createGitProject} from 'test/git/createGitProject';
import {attachShell} from './createTestShell';

/** Like `createTestShell`, with `contentsByPath` committed on main. */
export async function createGitShell(contentsByPath = {'a.txt': 'a\n'}) {
  return attachShell(await createGitProject(contentsByPath));
}
