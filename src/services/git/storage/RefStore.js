import {AppError} from 'utils/AppError';
import {getParentPath} from 'utils/paths';
import {isValidRefName} from '../branchNames';
import {sortBytewise} from '../entries';
import {BRANCH_PREFIX, HEAD_PATH, parseHead} from '../repositorySummary';

export const REMOTE_PREFIX = 'refs/remotes/';
export const TAG_PREFIX = 'refs/tags/';

const PACKED_REFS_PATH = '.git/packed-refs';

export const isOid = text => /^[0-9a-f]{40}$/.test(text);

export const getBranchPath = branch => `.git/${BRANCH_PREFIX}${branch}`;

/** Returns the `{path: text}` that points HEAD's branch, or a detached HEAD, at `oid`. */
export function getHeadUpdate(head, oid) {
  return {[head.branch ? getBranchPath(head.branch) : HEAD_PATH]: `${oid}\n`};
}

/** Loose and packed refs, by full name. Symbolic refs other than HEAD are not listed. */
export class RefStore {
  constructor(disk) {
    this.disk = disk;
    this.packedText = '';
    this.packedRefs = new Map();
  }

  /** Returns `{branch, oid}`. `branch` is null when detached, and `oid` before the first commit. */
  async readHead() {
    const {branch, detachedOid} = parseHead(
      await this.disk.readText(HEAD_PATH),
    );
    if (branch) {
      return {branch, oid: await this.readRef(BRANCH_PREFIX + branch)};
    }
    return {branch, oid: parseOid(detachedOid, 'HEAD')};
  }

  /** Returns the oid of a ref, or null. */
  async readRef(name) {
    if (!isValidRefName(name)) {
      return null;
    }
    const text = await this.disk.readText(`.git/${name}`);
    if (text === null) {
      return (await this.readPackedRefs()).get(name) ?? null;
    }
    return text.startsWith('ref: ') ? null : parseOid(text.trim(), name);
  }

  /** Returns the sorted `{name, oid}` of the refs under `prefix`, named without it. */
  async listRefs(prefix) {
    const packedRefs = [...(await this.readPackedRefs())];
    const refs = new Map(
      packedRefs.filter(([name]) => name.startsWith(prefix)),
    );
    await this.collectLooseRefs(prefix.slice(0, -1), refs);
    return sortBytewise([...refs], ([name]) => name).map(([name, oid]) => ({
      name: name.slice(prefix.length),
      oid,
    }));
  }

  async collectLooseRefs(directoryName, refs) {
    const listing = await this.disk.listDirectory(`.git/${directoryName}`);
    for (const entry of listing.values()) {
      const name = `${directoryName}/${entry.name}`;
      if (entry.isDirectory) {
        await this.collectLooseRefs(name, refs);
      } else if (isValidRefName(name)) {
        const text = (await this.disk.readText(`.git/${name}`)).trim();
        if (isOid(text)) {
          refs.set(name, text);
        }
      }
    }
  }

  async readPackedRefs() {
    const text = (await this.disk.readText(PACKED_REFS_PATH)) ?? '';
    if (text !== this.packedText) {
      const matches = [...text.matchAll(/^([0-9a-f]{40}) (.+)$/gm)];
      this.packedRefs = new Map(matches.map(([, oid, name]) => [name, oid]));
      this.packedText = text;
    }
    return this.packedRefs;
  }

  /** Applies a Map from name to oid, or to null for a deletion, in one write of packed-refs. */
  async updateRefs(updates) {
    const packedRefs = await this.readPackedRefs();
    if ([...updates].some(([name, oid]) => oid || packedRefs.has(name))) {
      const refs = [...new Map([...packedRefs, ...updates])];
      const lines = sortBytewise(refs, ([name]) => name)
        .filter(([, oid]) => oid)
        .map(([name, oid]) => `${oid} ${name}\n`);
      await this.disk.writeText(PACKED_REFS_PATH, lines.join(''));
    }
    for (const [name, oid] of updates) {
      await this.removeRefFile('.git', name);
      if (!oid) {
        await this.removeRefFile('.git/logs', name);
      }
    }
  }

  async removeRefFile(rootPath, name) {
    const path = `${rootPath}/${name}`;
    if ((await this.disk.findEntry(path))?.isDirectory === false) {
      await this.disk.remove(path);
      const namespacePath = [
        rootPath,
        ...name.split('/').slice(0, -1).slice(0, 2),
      ].join('/');
      await this.disk.removeEmptyDirectories(
        getParentPath(path),
        namespacePath,
      );
    }
  }
}

// A damaged ref must not pass for an unborn branch, whose next commit would have no parent.
function parseOid(text, name) {
  if (!isOid(text)) {
    throw new AppError('GIT_OBJECT_DAMAGED', `${name} has no oid`, {oid: name});
  }
  return text;
}
