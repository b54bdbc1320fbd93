import {AppError} from 'utils/AppError';

const HOST = String.raw`(?:[\w.-]+|\[[0-9a-f:]+\])`;
const HTTP_PATTERN = new RegExp(
  String.raw`^(https?)://(?:([^/?#\\]*)@)?(${HOST}(?::\d{1,5})?)(/[^?#\\]*)?(?:[?#].*)?$`,
  'i',
);
const SSH_PATTERNS = [
  /^(?:ssh|git|git\+ssh):\/\/(?:[^/@]+@)?([\w.-]+)(?::\d+)?\/(\S+)$/i,
  /^(?:[\w.-]+@)?([\w-]+\.[\w.-]+):(?!\d+\/)\/?(\S+)$/,
];
const DEFAULT_PORTS = {http: ':80', https: ':443'};

// The URL is left out, since it may hold a token.
const createInvalidUrlError = () =>
  new AppError('GIT_INVALID_URL', 'text is not an HTTP or HTTPS URL');

function decodeComponent(text) {
  try {
    return decodeURIComponent(text);
  } catch (error) {
    throw error instanceof URIError ? createInvalidUrlError() : error;
  }
}

function parseCredentials(userInfo) {
  const [username, ...rest] = userInfo.split(':').map(decodeComponent);
  const password = rest.join(':');
  return password
    ? {username, token: password}
    : {username: '', token: username};
}

/**
 * Returns `{url, host, name, credentials}`. `url` has no credentials, `host`
 * includes a non-default port, and `name` is the repository's. A user name
 * without a password may be a token, and is returned as `{username: '', token}`.
 */
export function parseRemoteUrl(text) {
  const trimmedText = text.trim();
  const match = HTTP_PATTERN.exec(trimmedText);
  if (!match || /\p{Cc}/u.test(trimmedText)) {
    const sshMatch = SSH_PATTERNS.map(pattern =>
      pattern.exec(trimmedText),
    ).find(Boolean);
    if (!sshMatch) {
      throw createInvalidUrlError();
    }
    const httpsUrl = `https://${sshMatch[1]}/${sshMatch[2]}`;
    throw new AppError('GIT_SSH_URL', 'text is an SSH URL', {httpsUrl});
  }
  const [, schemeText, userInfo, hostText, pathText = ''] = match;
  const scheme = schemeText.toLowerCase();
  const host = hostText
    .toLowerCase()
    .replace(/:\d+$/, port => (port === DEFAULT_PORTS[scheme] ? '' : port));
  const path = pathText.replace(/\/+$/, '').replace(/ /g, '%20');
  const lastSegment = path
    .replace(/\/?\.git$/, '')
    .split('/')
    .pop();
  return {
    url: `${scheme}://${host}${path}`,
    host,
    name: decodeComponent(lastSegment) || host.replace(/:\d+$/, ''),
    credentials: userInfo ? parseCredentials(userInfo) : null,
  };
}

/** Returns true if a request to `url` cannot be read on the network. */
export const isConfidential = url =>
  /^https:|^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/.test(url);

export const removeCredentials = url =>
  url.replace(/^(https?:\/\/)[^/]*@/i, '$1');
