import {Buffer} from 'buffer';
import {throwIfCancelled} from 'utils/AppError';
import {isSubmodule, isTree} from '../entries';
import {listExclusiveCommits} from '../history/ancestry';
import {assertPackSize} from '../limits';
import {concatBytes, deflateBytes} from '../storage/bytes';
import {TYPE_NAMES} from '../storage/PackFile';
import {parseTreeEntries} from '../storage/TreeStore';

const PACK_VERSION = 2;

/** Adds a tree and everything below it to `oids`. A tree that is already there is not read. */
async function addTreeOids(context, treeOid, oids, signal) {
  if (oids.has(treeOid)) {
    return;
  }
  throwIfCancelled(signal);
  oids.add(treeOid);
  const {bytes} = await context.objects.readObject(treeOid);
  for (const [, entry] of await parseTreeEntries(
    bytes,
    context.disk.yieldIfNeeded,
  )) {
    if (isTree(entry)) {
      await addTreeOids(context, entry.oid, oids, signal);
    } else if (!isSubmodule(entry)) {
      oids.add(entry.oid);
    }
  }
}

/** Returns the commits among `remoteOids` that this repository has. Tags are peeled. */
async function listSharedCommitOids({objects, commits, disk}, remoteOids) {
  const sharedOids = [];
  for (const oid of new Set(remoteOids)) {
    await disk.yieldIfNeeded();
    const commit =
      (await objects.hasObject(oid)) && (await commits.findCommit(oid));
    if (commit) {
      sharedOids.push(commit.oid);
    }
  }
  return sharedOids;
}

/** Returns the new commits, and their trees and blobs that no shared parent has. */
async function listMissingOids(context, {oid, remoteOids, signal}) {
  const newCommits = await listExclusiveCommits(
    context,
    [oid],
    await listSharedCommitOids(context, remoteOids),
  );
  const newCommitOids = new Set(newCommits.map(commit => commit.oid));
  const oids = new Set();
  for (const parentOid of newCommits.flatMap(commit => commit.parentOids)) {
    if (!newCommitOids.has(parentOid)) {
      const treeOid = await context.commits.readTreeOid(parentOid);
      await addTreeOids(context, treeOid, oids, signal);
    }
  }
  const sharedCount = oids.size;
  for (const {treeOid} of newCommits) {
    await addTreeOids(context, treeOid, oids, signal);
  }
  return [...newCommitOids, ...[...oids].slice(sharedCount)];
}

function formatPackHeader(objectCount) {
  const header = Buffer.alloc(12);
  header.write('PACK');
  header.writeUInt32BE(PACK_VERSION, 4);
  header.writeUInt32BE(objectCount, 8);
  return header;
}

/** The size has four bits in the first byte and seven in the others, least significant first. */
function formatRecordHeader(type, size) {
  const bytes = [(TYPE_NAMES.indexOf(type) << 4) | (size & 0x0f)];
  for (let rest = size >>> 4; rest > 0; rest >>>= 7) {
    bytes[bytes.length - 1] |= 0x80;
    bytes.push(rest & 0x7f);
  }
  return Buffer.from(bytes);
}

/**
 * Returns a pack of gitformat-pack(5), without deltas, that has what a remote
 * whose refs are at `options.remoteOids` lacks of the commit `options.oid`.
 * Throws GIT_PACK_TOO_LARGE, or CANCELLED after `options.signal` is aborted.
 */
export async function createPack(context, options) {
  const {objects, disk} = context;
  const oids = await listMissingOids(context, options);
  const chunks = [formatPackHeader(oids.length)];
  let byteCount = 0;
  for (const oid of oids) {
    throwIfCancelled(options.signal);
    const {type, bytes} = await objects.readObject(oid);
    const deflatedBytes = await deflateBytes(bytes, disk.yieldIfNeeded);
    chunks.push(formatRecordHeader(type, bytes.length), deflatedBytes);
    byteCount += deflatedBytes.length;
    assertPackSize(byteCount);
  }
  const body = await concatBytes(chunks, disk.yieldIfNeeded);
  const checksum = await context.hashBytes(body);
  return Buffer.concat([body, Buffer.from(checksum, 'hex')]);
}
