import {createTimeSlicer} from 'utils/createTimeSlicer';
import {joinPath} from 'utils/paths';

const compareByName = (first, second) => (first.name < second.name ? -1 : 1);

/**
 * Yields every entry below `directoryPath`, depth first, with siblings in code
 * unit order. `source` is a ProjectFiles or a storage adapter. Each entry gains
 * `path` and `depth`, which is 1 for direct children. The walk descends into a
 * directory only if `shouldEnter(entry)`, which may be async, is true.
 */
export async function* walkDirectory(
  source,
  directoryPath,
  {shouldEnter = () => true, signal} = {},
) {
  const yieldIfNeeded = createTimeSlicer(signal);
  const stack = [];

  async function pushChildren(parentPath, depth) {
    const entries = await source.listDirectory(parentPath);
    for (const entry of entries.sort(compareByName).reverse()) {
      stack.push({...entry, path: joinPath(parentPath, entry.name), depth});
    }
  }

  await pushChildren(directoryPath, 1);
  while (stack.length > 0) {
    await yieldIfNeeded();
    const entry = stack.pop();
    yield entry;
    if (entry.isDirectory && (await shouldEnter(entry))) {
      await pushChildren(entry.path, entry.depth + 1);
    }
  }
}
