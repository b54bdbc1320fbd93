import {writeCommit} from 'isomorphic-git';
import {AppError} from 'utils/AppError';
import {BoundedCache} from './BoundedCache';

const MAX_CACHED_COMMIT_COUNT = 50_000;
const AUTHOR_PATTERN = /\nauthor (.*?) ?<(.*)> (\d+) ([+-]\d+)/;
const COMMITTER_PATTERN = /\ncommitter (.*?) ?<(.*)> (\d+) ([+-]\d+)/;
const PARENT_LINE_LENGTH = 48;

export const SHALLOW_PATH = '.git/shallow';

/** `timezoneOffset` is in minutes west of UTC, as in `Date#getTimezoneOffset`. */
function parseSignature(headers, pattern) {
  const [, name = '', email = '', seconds = 0, zone = 0] =
    pattern.exec(headers) ?? [];
  const minutesEast = Math.trunc(zone / 100) * 60 + (zone % 100);
  return {
    name,
    email,
    timestamp: seconds * 1000,
    timezoneOffset: 0 - minutesEast,
  };
}

function parseCommit(oid, bytes) {
  const text = bytes.toString();
  const separatorIndex = `${text}\n\n`.indexOf('\n\n');
  const headers = text.slice(0, separatorIndex);
  const parentOids = [];
  let offset = headers.indexOf('\n') + 1;
  for (; headers.startsWith('parent ', offset); offset += PARENT_LINE_LENGTH) {
    parentOids.push(headers.slice(offset + 7, offset + 47));
  }
  const message = text.slice(separatorIndex + 2).trim();
  return {
    oid,
    treeOid: headers.slice(5, 45),
    parentOids,
    author: parseSignature(headers, AUTHOR_PATTERN),
    committedAt: parseSignature(headers, COMMITTER_PATTERN).timestamp,
    subject: message.split('\n', 1)[0].trim(),
    message,
  };
}

export function createSignature({name, email}) {
  const date = new Date();
  const timezoneOffset = date.getTimezoneOffset();
  return {name, email, timestamp: date.getTime(), timezoneOffset};
}

const toLibrarySignature = signature => ({
  ...signature,
  timestamp: Math.floor(signature.timestamp / 1000),
});

export class CommitStore {
  constructor({disk, objects, libraryOptions}) {
    Object.assign(this, {disk, objects, libraryOptions});
    this.cache = new BoundedCache(MAX_CACHED_COMMIT_COUNT);
    this.shallowOids = new Set();
  }

  async loadShallowOids() {
    const text = (await this.disk.readText(SHALLOW_PATH)) ?? '';
    this.shallowOids = new Set(text.split('\n').filter(Boolean));
  }

  /** Returns a commit. One at the boundary of a shallow clone has no parents. */
  async readCommit(oid) {
    const commit = await this.findCommit(oid);
    if (!commit) {
      throw new AppError('GIT_OBJECT_DAMAGED', `${oid} is no commit`, {oid});
    }
    return commit;
  }

  /** Like `readCommit`, but returns null if `oid` is, or is a tag of, another kind of object. */
  async findCommit(oid) {
    let commit = this.cache.get(oid);
    if (!commit) {
      const {type, bytes} = await this.objects.readObject(oid);
      if (type === 'tag') {
        return this.findCommit(bytes.toString('latin1', 7, 47));
      }
      if (type !== 'commit') {
        return null;
      }
      commit = parseCommit(oid, bytes);
      this.cache.set(oid, commit, 1);
    }
    return this.shallowOids.has(oid) ? {...commit, parentOids: []} : commit;
  }

  /** Returns the tree of a commit, or null for the null oid of an unborn branch. */
  async readTreeOid(oid) {
    return oid ? (await this.readCommit(oid)).treeOid : null;
  }

  writeCommit({treeOid, parentOids, message, committer, author = committer}) {
    return writeCommit({
      ...this.libraryOptions,
      commit: {
        tree: treeOid,
        parent: parentOids,
        message,
        author: toLibrarySignature(author),
        committer: toLibrarySignature(committer),
      },
    });
  }
}
