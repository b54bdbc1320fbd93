// isomorphic-git's own fetch moves refs before it stores the pack, so a lost
// connection leaves them pointing at missing commits, and it fails if the
// remote's HEAD is unborn. This one stores and checks the pack first.
import {indexPack} from 'isomorphic-git';
import {AppError} from 'utils/AppError';
import {createTimeSlicer} from 'utils/createTimeSlicer';
import {isValidRefName} from '../branchNames';
import {HistoryWalker} from '../history/HistoryWalker';
import {readRefLabels} from '../operations/history';
import {BRANCH_PREFIX} from '../repositorySummary';
import {SHALLOW_PATH} from '../storage/CommitStore';
import {createLibraryFileSystem} from '../storage/createLibraryFileSystem';
import {PACK_DIRECTORY} from '../storage/ObjectStore';
import {isOid, REMOTE_PREFIX, TAG_PREFIX} from '../storage/RefStore';
import {createTruncationError} from './packets';
import {createRemoteError} from './RemoteConnection';
import {requestPack} from './uploadPack';

const RECENT_COMMIT_COUNT = 100;

async function discoverRefs(connection) {
  const {capabilities, refs} = await connection.listRefs();
  const listRefs = prefix =>
    refs
      .filter(
        ({ref, oid}) =>
          ref.startsWith(prefix) && isValidRefName(ref) && isOid(oid),
      )
      .map(({ref, oid}) => ({name: ref.slice(prefix.length), oid}));
  const branches = listRefs(BRANCH_PREFIX);
  const head = refs.find(({ref}) => ref === 'HEAD');
  const defaultBranch =
    branches.find(({name}) => BRANCH_PREFIX + name === head?.target) ??
    branches.find(({name}) => name === 'main') ??
    branches[0];
  return {
    capabilities,
    branches,
    tags: listRefs(TAG_PREFIX),
    defaultBranch,
  };
}

/** Recent commits are offered as well as tips, which the remote may have rewritten. */
async function listCommonOids(context) {
  const tipOids = [...(await readRefLabels(context, {})).keys()];
  const oids = new Set(tipOids);
  const walker = new HistoryWalker(context);
  await walker.addTips(tipOids);
  for (let count = 0; count < RECENT_COMMIT_COUNT; count++) {
    oids.add((await walker.readNextCommit())?.oid);
  }
  return [...oids].filter(Boolean);
}

async function storePack(context, pack, {signal, onProgress}) {
  const {disk, objects, libraryOptions} = context;
  const checksum = pack.slice(-20).toString('hex');
  if (
    pack.length < 32 ||
    checksum !== (await context.hashBytes(pack.slice(0, -20)))
  ) {
    throw createTruncationError();
  }
  if (pack.readUInt32BE(8) === 0) {
    return;
  }
  const filepath = `${PACK_DIRECTORY}/pack-${checksum}.pack`;
  const yieldIfNeeded = createTimeSlicer(signal);
  await disk.writeBytes(filepath, pack);
  try {
    await indexPack({
      ...libraryOptions,
      fs: createLibraryFileSystem(disk, new Map([[filepath, pack]])),
      filepath,
      // The library counts the objects twice: to inflate them, then to resolve deltas.
      onProgress: ({phase, loaded, total}) => {
        const doneCount =
          phase === 'Resolving deltas' ? total + loaded : loaded;
        onProgress?.({
          phase: 'indexing',
          loaded: Math.floor(doneCount / 2),
          total,
        });
        return yieldIfNeeded();
      },
    });
  } catch (error) {
    if (!(await disk.findEntry(filepath.replace(/pack$/, 'idx')))) {
      await disk.remove(filepath);
    }
    throw error instanceof AppError ? error : createRemoteError(error.message);
  }
  objects.invalidatePacks();
}

/** Records the boundary commits whose parents the download did not bring. */
async function addShallowOids({disk, commits, objects}, oids) {
  const shallowOids = new Set(commits.shallowOids);
  for (const oid of oids) {
    const commit =
      (await objects.hasObject(oid)) && (await commits.readCommit(oid));
    for (const parentOid of commit ? commit.parentOids : []) {
      if (!(await objects.hasObject(parentOid))) {
        shallowOids.add(oid);
      }
    }
  }
  if (shallowOids.size > commits.shallowOids.size) {
    await disk.writeText(SHALLOW_PATH, `${[...shallowOids].join('\n')}\n`);
    await commits.loadShallowOids();
  }
}

async function downloadObjects(context, connection, request, options) {
  const commonOids = await listCommonOids(context);
  // Only a ref proves that a commit's history is complete.
  const knownOids = new Set(commonOids);
  const requestedOids = [...new Set(request.oids)].filter(
    oid => !knownOids.has(oid),
  );
  if (requestedOids.length === 0) {
    return;
  }
  const {pack, shallowOids} = await requestPack(connection, {
    ...request,
    requestedOids,
    commonOids,
    shallowOids: [...context.commits.shallowOids],
  });
  await storePack(context, pack, options);
  await addShallowOids(context, shallowOids);
  for (const oid of requestedOids) {
    if (!(await context.objects.hasObject(oid))) {
      throw createRemoteError(`Object ${oid} was not sent`);
    }
  }
}

async function planRefUpdates({refs, objects}, remoteName, {branches, tags}) {
  const prefix = `${REMOTE_PREFIX}${remoteName}/`;
  const oldOids = new Map(
    (await refs.listRefs(prefix)).map(({name, oid}) => [name, oid]),
  );
  const updates = new Map(
    [...oldOids.keys()].map(name => [prefix + name, null]),
  );
  for (const {name, oid} of branches) {
    if (oldOids.get(name) === oid) {
      updates.delete(prefix + name);
    } else {
      updates.set(prefix + name, oid);
    }
  }
  for (const {name, oid} of tags) {
    if (
      !(await refs.readRef(TAG_PREFIX + name)) &&
      (await objects.hasObject(oid))
    ) {
      updates.set(TAG_PREFIX + name, oid);
    }
  }
  return updates;
}

/** A shallow repository follows only the remote branches that it has, or that are checked out. */
async function selectBranches(
  {refs, commits},
  remoteName,
  discovery,
  isShallow,
) {
  if (isShallow) {
    return [discovery.defaultBranch].filter(Boolean);
  }
  if (commits.shallowOids.size === 0) {
    return discovery.branches;
  }
  const knownRefs = [
    ...(await refs.listRefs(`${REMOTE_PREFIX}${remoteName}/`)),
    ...(await refs.listRefs(BRANCH_PREFIX)),
  ];
  return discovery.branches.filter(({name}) =>
    knownRefs.some(ref => ref.name === name),
  );
}

/**
 * Updates and prunes the remote-tracking branches, adds the tags of their
 * commits, and returns `{updatedRefs, defaultBranch}`.
 */
export async function fetchRemote(context, connection, remoteName, options) {
  const discovery = await discoverRefs(connection);
  const {capabilities, tags, defaultBranch} = discovery;
  const branches = await selectBranches(
    context,
    remoteName,
    discovery,
    options.isShallow,
  );
  const request = {
    capabilities,
    oids: branches.map(({oid}) => oid),
    depth: options.isShallow ? 1 : null,
  };
  await downloadObjects(context, connection, request, options);

  const updates = await planRefUpdates(context, remoteName, {branches, tags});
  await context.refs.updateRefs(updates);
  const updatedRefs = [...updates.keys()].map(name =>
    name.replace(/^refs\/\w+\//, ''),
  );
  return {updatedRefs, defaultBranch};
}
