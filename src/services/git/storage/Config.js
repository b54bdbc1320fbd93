import {getConfig, listRemotes, setConfig} from 'isomorphic-git';
import {BRANCH_PREFIX} from '../repositorySummary';
import {REMOTE_PREFIX} from './RefStore';

/** The repository's .git/config. */
export class Config {
  constructor(libraryOptions) {
    this.libraryOptions = libraryOptions;
  }

  getValue(path) {
    return getConfig({...this.libraryOptions, path});
  }

  /** An undefined `value` deletes the setting. */
  setValue(path, value) {
    return setConfig({...this.libraryOptions, path, value});
  }

  async listRemotes() {
    const remotes = await listRemotes(this.libraryOptions);
    return remotes
      .filter(({url}) => url)
      .map(({remote, url}) => ({name: remote, url}));
  }

  /** Returns `{remote, branch, name, ref}` for the upstream of `branch`, or null. */
  async getUpstream(branch) {
    const remote = branch && (await this.getValue(`branch.${branch}.remote`));
    const mergeRef = remote && (await this.getValue(`branch.${branch}.merge`));
    if (!mergeRef?.startsWith(BRANCH_PREFIX) || remote === '.') {
      return null;
    }
    return createUpstream(remote, mergeRef.slice(BRANCH_PREFIX.length));
  }

  /** A null `upstream` deletes it. */
  async setUpstream(branch, upstream) {
    const mergeRef = upstream ? BRANCH_PREFIX + upstream.branch : undefined;
    // The library unescapes a section's name when it reads, but does not escape it when it writes.
    const section = `branch.${upstream ? branch.replace(/"/g, '\\"') : branch}`;
    await this.setValue(`${section}.remote`, upstream?.remote);
    await this.setValue(`${section}.merge`, mergeRef);
  }
}

export function createUpstream(remote, branch) {
  const name = `${remote}/${branch}`;
  return {remote, branch, name, ref: REMOTE_PREFIX + name};
}
