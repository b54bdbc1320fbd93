import {Buffer} from 'buffer';
import {getRemoteInfo2} from 'isomorphic-git';
import {AppError} from 'utils/AppError';
import {createTimeSlicer} from 'utils/createTimeSlicer';
import {assertPackSize} from '../limits';
import {isConfidential, parseRemoteUrl} from '../remoteUrls';

const MAX_REDIRECT_COUNT = 5;
const MAX_MESSAGE_LENGTH = 1000;
const PROGRESS_STEP_BYTES = 64 * 1024;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

// Azure DevOps answers 203 with a sign-in page.
const UNAUTHORIZED_STATUSES = [401, 203];

// Hosts recognise a git client by this prefix, as when a URL lacks ".git".
const USER_AGENT = 'git/2.0 (Tabstop)';

// GitHub and GitLab accept a token under any user name.
const DEFAULT_USERNAME = 'git';

// No data arrives during an upload, so its timeout allows for a slow link.
const UPLOAD_BASE_TIMEOUT_MS = 60_000;
const MIN_UPLOAD_BYTES_PER_MS = 20;

export const createRemoteError = message =>
  new AppError('GIT_REMOTE_ERROR', `remote failed: ${message}`, {message});

function getResponseMessage({status, headers, bytes}) {
  const isPlainText = headers['content-type']?.startsWith('text/plain');
  const text = isPlainText ? bytes.toString('utf8', 0, MAX_MESSAGE_LENGTH) : '';
  return text.trim() || `HTTP ${status}`;
}

const PROTOCOL_ERROR_CODES = [
  'SmartHttpError',
  'ParseError',
  'EmptyServerResponseError',
];

/** Returns the AppError for a response that isomorphic-git could not parse, or `error` itself. */
function translateProtocolError(error, host) {
  return PROTOCOL_ERROR_CODES.includes(error.code)
    ? new AppError('GIT_REMOTE_NOT_FOUND', error.message, {host})
    : error;
}

/**
 * The HTTP requests of one fetch or push. Credentials are sent only when a
 * host asks for them, only that host's, and never in clear text over a network.
 */
export class RemoteConnection {
  constructor({httpClient, settings, url, signal, onProgress}) {
    Object.assign(this, {httpClient, settings, signal, onProgress});
    this.remote = parseRemoteUrl(url);
    this.url = this.remote.url;
    this.authorization = null;
    this.sentUrlCredentials = null;
    this.untriedCredentials = null;
  }

  /** Returns `{capabilities, refs}`, where a ref is `{ref, oid, target?}`. */
  async listRefs({forPush = false} = {}) {
    const request = async ({url, method, headers}) => {
      const response = await this.sendRequest(url.slice(this.url.length), {
        method,
        headers,
      });
      return {
        statusCode: 200,
        headers: response.headers,
        body: [response.bytes],
      };
    };
    const {capabilities, refs} = await getRemoteInfo2({
      http: {request},
      url: this.url,
      forPush,
      protocolVersion: 1,
    }).catch(error => {
      throw translateProtocolError(error, this.remote.host);
    });
    return {capabilities: Object.keys(capabilities), refs};
  }

  /** Posts `data` to "git-upload-pack" or "git-receive-pack", and returns the bytes of the result. */
  async callService(serviceName, data) {
    const {bytes} = await this.sendRequest(`/${serviceName}`, {
      method: 'POST',
      headers: {
        'content-type': `application/x-${serviceName}-request`,
        accept: `application/x-${serviceName}-result`,
      },
      data,
    });
    return bytes;
  }

  /** Returns `{headers, bytes}` of the successful response for `path` below the remote's URL. */
  async sendRequest(path, request) {
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT;) {
      const response = await this.sendOnce(path, request);
      if (response.status === 200) {
        return response;
      }
      if (UNAUTHORIZED_STATUSES.includes(response.status)) {
        await this.chooseNextCredentials(response);
      } else if (REDIRECT_STATUSES.includes(response.status)) {
        this.followRedirect(response.headers.location ?? '', path);
        redirectCount++;
      } else {
        throw this.createStatusError(response, path);
      }
    }
    throw createRemoteError('Too many redirects');
  }

  async sendOnce(path, {method, headers, data}) {
    const byteCount = data?.length ?? 0;
    assertPackSize(byteCount);
    const response = await this.httpClient.request({
      url: this.remote.url + path,
      method,
      data,
      headers: {
        ...headers,
        'User-Agent': USER_AGENT,
        ...(this.authorization && {Authorization: this.authorization}),
      },
      signal: this.signal,
      idleTimeoutMs:
        UPLOAD_BASE_TIMEOUT_MS +
        Math.floor(byteCount / MIN_UPLOAD_BYTES_PER_MS),
    });
    const isPack = response.status === 200 && path === '/git-upload-pack';
    const bytes = await this.readBody(
      response.data,
      isPack ? this.onProgress : null,
    );
    return {status: response.status, headers: response.headers, bytes};
  }

  async readBody(body, onProgress) {
    const yieldIfNeeded = createTimeSlicer(this.signal);
    const chunks = [];
    let loaded = 0;
    let nextReportBytes = 0;
    for await (const chunk of body) {
      loaded += chunk.length;
      assertPackSize(loaded);
      chunks.push(chunk);
      if (loaded >= nextReportBytes) {
        onProgress?.({phase: 'receiving', loaded, total: null});
        nextReportBytes = loaded + PROGRESS_STEP_BYTES;
      }
      await yieldIfNeeded();
    }
    return Buffer.concat(chunks);
  }

  async chooseNextCredentials(response) {
    const {host, url, credentials: urlCredentials} = this.remote;
    if (!isConfidential(url)) {
      throw new AppError(
        'GIT_INSECURE_URL',
        `${host} asks for credentials over HTTP`,
        {host},
      );
    }
    this.untriedCredentials ??= [
      urlCredentials,
      await this.settings.getCredentials(host),
    ].filter(Boolean);
    const credentials = this.untriedCredentials.shift();
    if (!credentials) {
      // A name alone in the URL is usually just that, and no rejected token.
      const isRejected =
        this.authorization && this.sentUrlCredentials?.username !== '';
      throw isRejected
        ? new AppError('GIT_AUTH_REJECTED', `${host} rejected the token`, {
            host,
            message: getResponseMessage(response),
          })
        : new AppError('GIT_AUTH_REQUIRED', `${host} needs a token`, {host});
    }
    this.sentUrlCredentials =
      credentials === urlCredentials ? credentials : null;
    const pair = `${credentials.username || DEFAULT_USERNAME}:${credentials.token}`;
    this.authorization = `Basic ${Buffer.from(pair).toString('base64')}`;
  }

  followRedirect(location, path) {
    const previous = this.remote;
    const origin = previous.url.split('/', 3).join('/');
    const target = /^\/(?!\/)/.test(location) ? origin + location : location;
    const isDowngrade =
      previous.url.startsWith('https:') && !target.startsWith('https:');
    if (!target.endsWith(path) || isDowngrade) {
      throw createRemoteError(
        'Redirected to an address that is not a secure Git repository',
      );
    }
    const remote = parseRemoteUrl(target.slice(0, -path.length));
    const isSameHost = remote.host === previous.host;
    this.remote = {
      ...remote,
      credentials: isSameHost ? previous.credentials : null,
    };
    this.authorization = null;
    this.sentUrlCredentials = null;
    this.untriedCredentials = null;
  }

  createStatusError(response, path) {
    const {host} = this.remote;
    const message = getResponseMessage(response);
    const description = `${host} answered ${response.status}`;
    if (response.status === 404) {
      return new AppError('GIT_REMOTE_NOT_FOUND', description, {host});
    }
    if (response.status === 403 && path.endsWith('git-receive-pack')) {
      return new AppError('GIT_PUSH_REFUSED', description, {message});
    }
    if (response.status === 403 && this.authorization) {
      return new AppError('GIT_AUTH_REJECTED', description, {host, message});
    }
    return createRemoteError(message);
  }

  /** Moves credentials that came in the URL, and that the host accepted, to the keychain. */
  async saveUrlCredentials() {
    if (this.sentUrlCredentials) {
      await this.settings.setToken({
        host: this.remote.host,
        ...this.sentUrlCredentials,
      });
    }
  }
}
