import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {createTemporaryDirectory} from '../cleanup';
import {startLoopbackServer} from '../startLoopbackServer';
import {commitWithGit, GIT_ENVIRONMENT, runGit} from './runGit';

const REPOSITORY_NAME = 'remote.git';

/** Runs `git http-backend` as a CGI program, and returns `{status, headers, body}`. */
function runBackend(rootDirectory, request, requestBody) {
  const [pathname, query = ''] = request.url.split('?');
  const {stdout} = spawnSync('git', ['http-backend'], {
    input: requestBody,
    maxBuffer: Infinity,
    env: {
      ...GIT_ENVIRONMENT,
      GIT_PROJECT_ROOT: rootDirectory,
      GIT_HTTP_EXPORT_ALL: '1',
      REMOTE_USER: 'test',
      REQUEST_METHOD: request.method,
      PATH_INFO: pathname,
      QUERY_STRING: query,
      CONTENT_TYPE: request.headers['content-type'] ?? '',
    },
  });
  const headerEnd = stdout.indexOf('\r\n\r\n');
  const headerLines = stdout.toString('latin1', 0, headerEnd).split('\r\n');
  const {Status: status = '200', ...headers} = Object.fromEntries(
    headerLines.map(line => line.split(': ')),
  );
  return {
    status: parseInt(status, 10),
    headers,
    body: stdout.subarray(headerEnd + 4),
  };
}

function isAuthorized(request, credentials) {
  const pair = Buffer.from(`${credentials.username}:${credentials.token}`);
  return request.headers.authorization === `Basic ${pair.toString('base64')}`;
}

/**
 * Serves a bare repository on loopback until the current test ends. `files`
 * become the first commit on main; `credentials` is a required `{username, token}`.
 *
 * - `url`, `host`: its address. `directory`: the bare repository.
 * - `commitFiles(contentsByPath, message)` commits to it as another user would,
 *   from the clone in `workDirectory`, and returns the oid.
 * - `requests` records `{url, authorization}`.
 * - `sendResponse(response, {status, headers, body}, request)` can be replaced to inject faults.
 */
export async function startGitServer({files, credentials} = {}) {
  const rootDirectory = createTemporaryDirectory();
  const directory = path.join(rootDirectory, REPOSITORY_NAME);
  const workDirectory = path.join(rootDirectory, 'work');
  runGit(rootDirectory, 'init', '--bare', '--initial-branch=main', directory);
  runGit(rootDirectory, 'init', '--initial-branch=main', workDirectory);
  runGit(workDirectory, 'remote', 'add', 'origin', directory);

  const server = {
    directory,
    workDirectory,
    requests: [],
    sendResponse: (response, {status, headers, body}) =>
      response.writeHead(status, headers).end(body),

    commitFiles(contentsByPath, message) {
      const branch = runGit(workDirectory, 'branch', '--show-current');
      if (runGit(directory, 'branch', '--list', branch)) {
        runGit(workDirectory, 'pull', '--ff-only', 'origin', branch);
      }
      const oid = commitWithGit(workDirectory, contentsByPath, message);
      runGit(workDirectory, 'push', 'origin', branch);
      return oid;
    },
  };

  const origin = await startLoopbackServer(async (request, response) => {
    const requestBody = await buffer(request);
    server.requests.push({
      url: request.url,
      authorization: request.headers.authorization,
    });
    const result =
      credentials && !isAuthorized(request, credentials)
        ? {status: 401, headers: {'WWW-Authenticate': 'Basic realm="git"'}}
        : runBackend(rootDirectory, request, requestBody);
    server.sendResponse(response, result, request);
  });
  if (files) {
    server.commitFiles(files, 'Initial commit');
  }
  return Object.assign(server, {
    url: `${origin}/${REPOSITORY_NAME}`,
    host: new URL(origin).host,
  });
}
