import {init} from 'isomorphic-git';
import {formatAttachedHead, HEAD_PATH} from '../repositorySummary';

const DEFAULT_BRANCH = 'main';

export async function initRepository({disk, libraryOptions}) {
  await init({...libraryOptions, defaultBranch: DEFAULT_BRANCH, noHooks: true});
  // The library stops early if an interrupted attempt left .git/config.
  if (!(await disk.findEntry(HEAD_PATH))) {
    await disk.writeText(HEAD_PATH, formatAttachedHead(DEFAULT_BRANCH));
  }
}
