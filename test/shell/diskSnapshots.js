const fs = require('node:fs');
const path = require('node:path');

/** Returns `{relativePath: latin1Text}` for `directory`. A directory's path ends in "/". */
function readSnapshot(directory) {
  const entries = fs.readdirSync(directory, {recursive: true}).map(name => {
    const fullPath = path.join(directory, name);
    return fs.statSync(fullPath).isDirectory()
      ? [`${name}/`, '']
      : [name, fs.readFileSync(fullPath, 'latin1')];
  });
  return Object.fromEntries(entries);
}

/** Returns the entries that differ between two snapshots; a removed one is null. */
function getSnapshotChanges(before, after) {
  const entries = Object.keys({...before, ...after})
    .sort()
    .filter(name => before[name] !== after[name])
    .map(name => [name, after[name] ?? null]);
  return Object.fromEntries(entries);
}

module.exports = {readSnapshot, getSnapshotChanges};
