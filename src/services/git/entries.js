// An entry is `{oid, mode}`, or null for an absent path. A change is
// `{path, oldEntry, newEntry}`.

export const FILE_MODE = 0o100644;
export const SYMLINK_MODE = 0o120000;
const SUBMODULE_MODE = 0o160000;
export const TREE_MODE = 0o40000;

export const isRegularFile = entry => entry?.mode >> 12 === FILE_MODE >> 12;
export const isSubmodule = entry => entry?.mode === SUBMODULE_MODE;
export const isTree = entry => entry?.mode === TREE_MODE;

export const isSameEntry = (first, second) =>
  first?.oid === second?.oid && first?.mode === second?.mode;

/** Returns `{oid, mode}` without the other fields of an index or tree entry. */
export const toEntry = entry =>
  entry?.oid ? {oid: entry.oid, mode: entry.mode} : null;

export function createChange(path, oldEntry, newEntry) {
  let status = 'modified';
  if (!oldEntry || !newEntry) {
    status = oldEntry ? 'deleted' : 'added';
  }
  return {
    path,
    status,
    oldEntry: toEntry(oldEntry),
    newEntry: toEntry(newEntry),
  };
}

export const invertChange = ({path, oldEntry, newEntry}) =>
  createChange(path, newEntry, oldEntry);

export const getPaths = items => items.map(item => item.path);

const SURROGATE_OR_HIGHER = /[\ud800-\uffff]/g;

// UTF-16 sorts surrogates below U+E000 to U+FFFF; UTF-8 sorts them above.
function toSortKey(text) {
  return text.replace(SURROGATE_OR_HIGHER, character => {
    const code = character.charCodeAt(0);
    return String.fromCharCode(code < 0xe000 ? code + 0x2000 : code - 0x800);
  });
}

/** Returns `items` in git's order, which is that of the UTF-8 bytes of `getText(item)`. */
export function sortBytewise(items, getText = item => item.path) {
  return items
    .map(item => ({item, key: toSortKey(getText(item))}))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({item}) => item);
}
