import {IgnoreRules} from 'services/git/workingTree/IgnoreRules';
import {createTimeSlicer} from 'utils/createTimeSlicer';
import {getAncestorPaths, getParentPath, joinPath} from 'utils/paths';
import {walkDirectory} from './walkDirectory';

const IGNORE_FILE_NAME = '.gitignore';

async function addIgnoreFile(files, rules, directoryPath) {
  const path = joinPath(directoryPath, IGNORE_FILE_NAME);
  const entry = await files.getEntry(path);
  return entry && !entry.isDirectory
    ? rules.addPatterns(directoryPath, (await files.readBytes(path)).toString())
    : rules;
}

/** The caller chose `directoryPath`, so rules that exclude all of it do not apply. */
async function readInheritedRules(files, directoryPath) {
  let rules = new IgnoreRules();
  if (directoryPath === '') {
    return rules;
  }
  for (const path of ['', ...getAncestorPaths(directoryPath)]) {
    rules = await addIgnoreFile(files, rules, path);
  }
  return rules.isIgnored(`${directoryPath}/`) ? new IgnoreRules() : rules;
}

/**
 * Like `walkDirectory`, without `.git` and the entries that a `.gitignore`
 * excludes. `onIgnored(entry)` runs for each excluded file or directory; an
 * excluded directory is not read.
 */
export async function* walkUnignoredEntries(
  files,
  rootPath,
  {signal, onIgnored} = {},
) {
  const yieldIfNeeded = createTimeSlicer(signal);
  const inheritedRules = await readInheritedRules(files, rootPath);
  const rulesByDirectory = new Map();

  async function readEntries(directoryPath) {
    try {
      return await files.listDirectory(directoryPath);
    } catch (error) {
      // The directory was deleted after its parent was listed.
      if (error.code === 'NOT_FOUND' && directoryPath !== rootPath) {
        return [];
      }
      throw error;
    }
  }

  async function listDirectory(directoryPath) {
    const entries = await readEntries(directoryPath);
    let rules =
      directoryPath === rootPath
        ? inheritedRules
        : rulesByDirectory
            .get(getParentPath(directoryPath))
            .enterDirectory(directoryPath);
    if (entries.some(entry => entry.name === IGNORE_FILE_NAME)) {
      rules = await addIgnoreFile(files, rules, directoryPath);
    }
    rulesByDirectory.set(directoryPath, rules);

    const keptEntries = [];
    for (const entry of entries.filter(({name}) => name !== '.git')) {
      await yieldIfNeeded();
      if (rules.isIgnored(entry.isDirectory ? `${entry.path}/` : entry.path)) {
        onIgnored?.(entry);
      } else {
        keptEntries.push(entry);
      }
    }
    return keptEntries;
  }

  yield* walkDirectory({listDirectory}, rootPath, {signal});
}

/** Resolves with all entries of `walkUnignoredEntries`. */
export async function listUnignoredEntries(files, rootPath, options) {
  const entries = [];
  for await (const entry of walkUnignoredEntries(files, rootPath, options)) {
    entries.push(entry);
  }
  return entries;
}
