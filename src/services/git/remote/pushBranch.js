// isomorphic-git's own push loads whole packs, and never yields while it walks
// and deflates their objects.
import {AppError} from 'utils/AppError';
import {isReachable} from '../history/ancestry';
import {BRANCH_PREFIX} from '../repositorySummary';
import {isOid} from '../storage/RefStore';
import {createPack} from './createPack';
import {sendPack} from './receivePack';

async function assertFastForward(context, oid, remoteOid) {
  if (
    !(await context.objects.hasObject(remoteOid)) ||
    !(await isReachable(context, remoteOid, [oid]))
  ) {
    throw new AppError(
      'GIT_PUSH_BEHIND',
      `${remoteOid} is no ancestor of ${oid}`,
    );
  }
}

/** Fast-forwards or creates the remote's `branch` at `oid`, and returns `{isUpToDate, messages}`. */
export async function pushBranch(
  context,
  connection,
  {branch, oid},
  {signal, onProgress},
) {
  const {capabilities, refs} = await connection.listRefs({forPush: true});
  const remoteRefs = refs.filter(remoteRef => isOid(remoteRef.oid));
  const ref = BRANCH_PREFIX + branch;
  const oldOid =
    remoteRefs.find(remoteRef => remoteRef.ref === ref)?.oid ?? null;
  if (oldOid === oid) {
    return {isUpToDate: true, messages: []};
  }
  if (oldOid) {
    await assertFastForward(context, oid, oldOid);
  }

  onProgress?.({phase: 'sending', loaded: 0, total: null});
  const remoteOids = remoteRefs.map(remoteRef => remoteRef.oid);
  const pack = await createPack(context, {oid, remoteOids, signal});
  const messages = await sendPack(connection, {
    capabilities,
    ref,
    oldOid,
    newOid: oid,
    pack,
  });
  return {isUpToDate: false, messages};
}
