import {Buffer} from 'buffer';
import {joinPath} from 'utils/paths';
import {
  createChange,
  isSameEntry,
  isTree,
  sortBytewise,
  TREE_MODE,
} from '../entries';
import {BoundedCache} from './BoundedCache';
import {assertSafeName} from './pathSafety';

const MAX_CACHED_ENTRY_COUNT = 100_000;
const ENTRIES_PER_SLICE = 200;

/** Resolves with `[name, entry]` pairs. The names are not checked. */
export async function parseTreeEntries(bytes, yieldIfNeeded) {
  const entries = [];
  for (let offset = 0; offset < bytes.length;) {
    let mode = 0;
    while (bytes[offset] > 0x20) {
      mode = mode * 8 + bytes[offset++] - 0x30;
    }
    const nameStart = ++offset;
    while (bytes[offset]) {
      offset++;
    }
    const name = bytes.toString('utf8', nameStart, offset);
    const oid = bytes.toString('hex', offset + 1, offset + 21);
    entries.push([name, {oid, mode}]);
    offset += 21;
    if (entries.length % ENTRIES_PER_SLICE === 0) {
      await yieldIfNeeded();
    }
  }
  return entries;
}

function serializeTree(entries) {
  const sortedEntries = sortBytewise([...entries], ([name, entry]) =>
    isTree(entry) ? `${name}/` : name,
  );
  return Buffer.concat(
    sortedEntries.flatMap(([name, {oid, mode}]) => {
      assertSafeName(name);
      return [
        Buffer.from(`${mode.toString(8)} ${name}\0`),
        Buffer.from(oid, 'hex'),
      ];
    }),
  );
}

const getSubtreeOid = entry => (isTree(entry) ? entry.oid : null);
const getLeafEntry = entry => (isTree(entry) ? null : entry);

/** Reads, compares and edits trees. A null oid is the empty tree. */
export class TreeStore {
  constructor(objects) {
    this.objects = objects;
    this.cache = new BoundedCache(MAX_CACHED_ENTRY_COUNT);
  }

  /** Returns a Map from name to entry, which the caller must not change. */
  async readTree(oid) {
    let entries = oid ? this.cache.get(oid) : new Map();
    if (!entries) {
      const {bytes} = await this.objects.readObject(oid);
      entries = new Map(
        await parseTreeEntries(bytes, this.objects.disk.yieldIfNeeded),
      );
      entries.forEach((entry, name) => assertSafeName(name));
      this.cache.set(oid, entries, entries.size);
    }
    return entries;
  }

  /** Returns a Map from path to entry for every file below the tree. */
  async listFiles(oid, prefix = '', files = new Map()) {
    await this.objects.disk.yieldIfNeeded();
    for (const [name, entry] of await this.readTree(oid)) {
      if (isTree(entry)) {
        await this.listFiles(entry.oid, `${prefix}${name}/`, files);
      } else {
        files.set(prefix + name, entry);
      }
    }
    return files;
  }

  /** Returns the file or subtree entry at `path`, or null. */
  async findEntry(oid, path) {
    let entry = oid ? {oid, mode: TREE_MODE} : null;
    for (const name of path.split('/').filter(Boolean)) {
      entry = (await this.readTree(getSubtreeOid(entry))).get(name) ?? null;
    }
    return entry;
  }

  /** Returns the sorted file changes between two trees, without reading equal subtrees. */
  async diffTrees(oldOid, newOid) {
    const changes = [];
    await this.collectChanges(oldOid, newOid, '', changes);
    return sortBytewise(changes);
  }

  async collectChanges(oldOid, newOid, directoryPath, changes) {
    if (oldOid === newOid) {
      return;
    }
    const oldEntries = await this.readTree(oldOid);
    const newEntries = await this.readTree(newOid);
    for (const name of new Set([...oldEntries.keys(), ...newEntries.keys()])) {
      const sides = [oldEntries.get(name), newEntries.get(name)];
      const path = joinPath(directoryPath, name);
      const leafEntries = sides.map(getLeafEntry);
      if (!isSameEntry(...leafEntries)) {
        changes.push(createChange(path, ...leafEntries));
      }
      if (sides.some(isTree)) {
        await this.collectChanges(...sides.map(getSubtreeOid), path, changes);
      }
    }
  }

  /** Writes the tree that has each change's `newEntry`, and returns its oid. */
  async updateTree(oid, changes) {
    return this.writeTree(await this.applyChanges(oid, changes));
  }

  writeTree(entries) {
    return this.objects.writeObject('tree', serializeTree(entries));
  }

  async applyChanges(oid, changes) {
    const oldEntries = await this.readTree(oid);
    const entries = new Map(oldEntries);
    const changesByDirectory = new Map();

    for (const {path, newEntry} of changes) {
      const slashIndex = path.indexOf('/');
      if (slashIndex >= 0) {
        const name = path.slice(0, slashIndex);
        const group = changesByDirectory.get(name) ?? [];
        group.push({path: path.slice(slashIndex + 1), newEntry});
        changesByDirectory.set(name, group);
      } else if (newEntry) {
        entries.set(path, newEntry);
      } else if (!isTree(entries.get(path))) {
        entries.delete(path);
      }
    }
    for (const [name, group] of changesByDirectory) {
      const subtreeOid = getSubtreeOid(oldEntries.get(name));
      const subtree = await this.applyChanges(subtreeOid, group);
      if (subtree.size > 0) {
        entries.set(name, {
          oid: await this.writeTree(subtree),
          mode: TREE_MODE,
        });
      } else if (isTree(entries.get(name))) {
        entries.delete(name);
      }
    }
    return entries;
  }
}
