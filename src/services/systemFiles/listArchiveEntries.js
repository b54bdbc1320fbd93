import ignore from 'ignore';
import {createTimeSlicer} from 'utils/createTimeSlicer';
import {getAncestorPaths, joinPath} from 'utils/paths';

async function readRuleSet(files, directoryPath) {
  const path = joinPath(directoryPath, '.gitignore');
  const entry = await files.getEntry(path);
  if (!entry || entry.isDirectory) {
    return [];
  }
  const text = (await files.readBytes(path)).toString();
  return [{directoryPath, rules: ignore({allowRelativePaths: true}).add(text)}];
}

// A deeper .gitignore overrides those above it.
function isIgnored(entry, ruleSets) {
  return ruleSets.reduce((wasIgnored, {directoryPath, rules}) => {
    const relativePath = entry.path
      .slice(directoryPath.length)
      .replace(/^\//, '');
    const {ignored, unignored} = rules.test(
      entry.isDirectory ? `${relativePath}/` : relativePath,
    );
    return ignored || (wasIgnored && !unignored);
  }, false);
}

/** Returns the entries below `directoryPath`, without `.git` and ignored ones. */
export async function listArchiveEntries(files, directoryPath) {
  const yieldIfNeeded = createTimeSlicer();
  const entries = [];

  async function addChildren(parentPath, parentRuleSets) {
    const ruleSets = [
      ...parentRuleSets,
      ...(await readRuleSet(files, parentPath)),
    ];
    for (const entry of await files.listDirectory(parentPath)) {
      await yieldIfNeeded();
      if (entry.name !== '.git' && !isIgnored(entry, ruleSets)) {
        entries.push(entry);
        if (entry.isDirectory) {
          await addChildren(entry.path, ruleSets);
        }
      }
    }
  }

  const ancestorPaths = directoryPath
    ? ['', ...getAncestorPaths(directoryPath)]
    : [];
  const ruleSets = (
    await Promise.all(ancestorPaths.map(path => readRuleSet(files, path)))
  ).flat();
  // The user chose this directory, so rules that exclude all of it do not apply.
  const isExcluded = isIgnored(
    {path: directoryPath, isDirectory: true},
    ruleSets,
  );
  await addChildren(directoryPath, isExcluded ? [] : ruleSets);
  return entries;
}
