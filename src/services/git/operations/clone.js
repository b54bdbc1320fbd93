import {fetchRemote} from '../remote/fetchRemote';
import {formatAttachedHead, HEAD_PATH} from '../repositorySummary';
import {createUpstream} from '../storage/Config';
import {applyIndexChanges} from '../storage/IndexFile';
import {isStable} from '../storage/ProjectDisk';
import {getBranchPath} from '../storage/RefStore';
import {excludeUnwritablePaths} from '../workingTree/excludeUnwritablePaths';
import {writeFileChanges} from '../workingTree/transaction';
import {planCheckout} from './branches';
import {initRepository} from './init';
import {DEFAULT_REMOTE, openConnection, setRemote} from './remotes';

/** Spares the first status from hashing every file. No other app can reach the directory yet. */
async function recordStats({disk, indexFile}, fileChanges) {
  disk.clearListings();
  for (const {path, newEntry} of fileChanges) {
    const diskEntry = await disk.findEntry(path);
    if (diskEntry && isStable(diskEntry)) {
      indexFile.recordStat(path, diskEntry, newEntry.oid);
    }
    await disk.yieldIfNeeded();
  }
}

/** Clones into an empty directory, which the caller deletes on failure; so no journal is kept. */
export async function cloneRepository(context, url, options) {
  const {disk, config, indexFile} = context;
  const connection = await openConnection(context, url, options);
  await initRepository(context);
  await context.refreshState();
  await setRemote(context, connection.url);
  const {defaultBranch} = await fetchRemote(
    context,
    connection,
    DEFAULT_REMOTE,
    options,
  );
  await connection.saveUrlCredentials();
  if (!defaultBranch) {
    return;
  }

  const {name, oid} = defaultBranch;
  const emptyIndex = new Map();
  const plan = await planCheckout(
    context,
    await context.commits.readTreeOid(oid),
  );
  const {fileChanges, indexChanges} = await excludeUnwritablePaths(
    disk,
    emptyIndex,
    plan,
  );
  await writeFileChanges(context, fileChanges, options);
  await recordStats(context, fileChanges);
  await indexFile.writeEntries(applyIndexChanges(emptyIndex, indexChanges));
  await disk.writeText(getBranchPath(name), `${oid}\n`);
  await disk.writeText(HEAD_PATH, formatAttachedHead(name));
  await config.setUpstream(name, createUpstream(DEFAULT_REMOTE, name));
}
