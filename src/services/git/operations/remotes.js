import {addRemote, deleteRemote} from 'isomorphic-git';
import {AppError} from 'utils/AppError';
import {isValidRefName} from '../branchNames';
import {createNoCommitsError} from '../history/resolveRevision';
import {assertNoOperation} from '../merge/mergeState';
import {fetchRemote} from '../remote/fetchRemote';
import {pushBranch} from '../remote/pushBranch';
import {RemoteConnection} from '../remote/RemoteConnection';
import {parseRemoteUrl, removeCredentials} from '../remoteUrls';
import {BRANCH_PREFIX} from '../repositorySummary';
import {createUpstream} from '../storage/Config';
import {REMOTE_PREFIX} from '../storage/RefStore';
import {merge} from './merge';

export const DEFAULT_REMOTE = 'origin';

export async function listRemotes({config}) {
  const remotes = await config.listRemotes();
  return remotes.map(({name, url}) => ({name, url: removeCredentials(url)}));
}

async function removeTrackingRefs({refs}, name) {
  const prefix = `${REMOTE_PREFIX}${name}/`;
  const trackingRefs = await refs.listRefs(prefix);
  const names = ['HEAD', ...trackingRefs.map(ref => ref.name)];
  await refs.updateRefs(
    new Map(names.map(refName => [prefix + refName, null])),
  );
}

/** Adds a remote or changes its URL. A user name with a token in the URL goes to the keychain. */
export async function setRemote(context, urlText, name = DEFAULT_REMOTE) {
  const {url, host, credentials} = parseRemoteUrl(urlText);
  if (!/^\w[\w.-]*$/.test(name) || !isValidRefName(name)) {
    throw new AppError('GIT_BRANCH_NAME_INVALID', `name is invalid: ${name}`, {
      name,
    });
  }
  if (credentials?.username) {
    await context.settings.setToken({host, ...credentials});
  }
  await addRemote({...context.libraryOptions, remote: name, url, force: true});
}

export async function removeRemote(context, name = DEFAULT_REMOTE) {
  const {config, refs} = context;
  await getRemoteUrl(context, name);
  for (const branch of await refs.listRefs(BRANCH_PREFIX)) {
    if ((await config.getUpstream(branch.name))?.remote === name) {
      await config.setUpstream(branch.name, null);
    }
  }
  await removeTrackingRefs(context, name);
  await deleteRemote({...context.libraryOptions, remote: name});
}

export async function openConnection(context, url, {signal, onProgress}) {
  onProgress?.({phase: 'connecting', loaded: 0, total: null});
  const httpClient = await context.loadHttpClient();
  return new RemoteConnection({
    httpClient,
    settings: context.settings,
    url,
    signal,
    onProgress,
  });
}

async function getRemoteUrl({config}, name) {
  const url = await config.getValue(`remote.${name}.url`);
  if (!url) {
    throw new AppError('GIT_NO_REMOTE', `remote is not configured: ${name}`);
  }
  return url;
}

/** A branch without an upstream corresponds to the branch of its name on origin. */
async function readCurrentUpstream({refs, config}) {
  const head = await refs.readHead();
  const upstream = await config.getUpstream(head.branch);
  return {
    head,
    upstream: upstream ?? createUpstream(DEFAULT_REMOTE, head.branch),
    isConfigured: Boolean(upstream),
  };
}

function assertAttached(head) {
  if (!head.branch) {
    throw new AppError('GIT_DETACHED_HEAD', 'HEAD is not on a branch');
  }
}

export async function fetch(context, options = {}) {
  const {remote} = (await readCurrentUpstream(context)).upstream;
  const connection = await openConnection(
    context,
    await getRemoteUrl(context, remote),
    options,
  );
  const {updatedRefs} = await fetchRemote(context, connection, remote, options);
  return {updatedRefs};
}

export async function pull(context, options = {}) {
  assertAttached(await context.refs.readHead());
  await assertNoOperation(context);
  await fetch(context, options);
  // The user and other apps may have changed files during the download.
  await context.hooks.flushDocuments();
  await context.refreshState();

  const {head, upstream, isConfigured} = await readCurrentUpstream(context);
  if (!(await context.refs.readRef(upstream.ref))) {
    throw new AppError('GIT_NO_UPSTREAM', `${upstream.name} does not exist`, {
      branch: head.branch,
    });
  }
  if (!isConfigured) {
    await context.config.setUpstream(head.branch, upstream);
  }
  return merge(context, upstream.ref, {...options, name: upstream.name});
}

/** Pushes the current branch to the remote branch of the same name, and makes that its upstream. */
export async function push(context, options = {}) {
  const {
    head,
    upstream: previousUpstream,
    isConfigured,
  } = await readCurrentUpstream(context);
  assertAttached(head);
  const upstream = createUpstream(previousUpstream.remote, head.branch);
  const url =
    (await context.config.getValue(`remote.${upstream.remote}.pushurl`)) ??
    (await getRemoteUrl(context, upstream.remote));
  if (!head.oid) {
    throw createNoCommitsError();
  }
  const connection = await openConnection(context, url, options);
  const outcome = await pushBranch(context, connection, head, options);
  await context.refs.updateRefs(new Map([[upstream.ref, head.oid]]));
  if (!isConfigured || previousUpstream.name !== upstream.name) {
    await context.config.setUpstream(head.branch, upstream);
  }
  return {upstream: upstream.name, ...outcome};
}
