import fs from 'node:fs';
import {Readable} from 'node:stream';
import {TEST_GIT_CREDENTIALS} from '../../../../dev/testGitCredentials';
import {cloneGitProject, createCloningDevice} from 'test/git/createGitProject';
import {readDiskFiles} from 'test/diskFiles';
import {runGit} from 'test/git/runGit';
import {startGitServer} from 'test/git/startGitServer';
import {startLoopbackServer} from 'test/startLoopbackServer';

const FILES = {'a.txt': 'a', 'src/b.txt': 'b'};

async function expectCleanFailure(options, expectedError, deviceOptions) {
  const {device, clone} = await createCloningDevice(deviceOptions);

  await expect(clone(options)).rejects.toMatchObject(expectedError);

  expect(fs.readdirSync(device.projectsDirectory)).toEqual([]);
  expect(readDiskFiles(`${device.dataDirectory}/Library/Caches`)).toEqual({});
}

test('a clone is a clean repository that tracks origin', async () => {
  const server = await startGitServer({files: FILES});
  const phases = new Set();

  const project = await (
    await createCloningDevice()
  ).clone({url: server.url, onProgress: ({phase}) => phases.add(phase)});

  expect(project.readDiskFiles()).toEqual(FILES);
  expect(project.runGit('status', '--short', '--branch')).toBe(
    '## main...origin/main',
  );
  expect([...phases]).toEqual([
    'connecting',
    'receiving',
    'indexing',
    'writing',
  ]);
});

test('a clone of an empty remote can commit and push', async () => {
  const server = await startGitServer();
  const project = await cloneGitProject(server.url);

  const oid = await project.commitFiles(FILES);
  await project.repository.push();

  expect(runGit(server.directory, 'rev-parse', 'main')).toBe(oid);
});

test('a shallow clone merges, pushes and ends its graph at the boundary', async () => {
  const server = await startGitServer({files: FILES});
  server.commitFiles({'a.txt': 'second'}, 'Boundary');
  const project = await (
    await createCloningDevice()
  ).clone({url: server.url, isShallow: true});
  await project.commitFiles({'c.txt': 'c'});
  server.commitFiles({'a.txt': 'third'});

  const {oid} = await project.repository.pull();
  await project.repository.push();

  const {rows} = await project.repository.getGraph();
  expect(rows.slice(3)).toMatchObject([{subject: 'Boundary', bottomEdges: []}]);
  expect(runGit(server.directory, 'rev-parse', 'main')).toBe(oid);
  expect(project.runGit('fsck', '--no-dangling')).toBe('');
});

test('a connection that closes halfway leaves nothing behind', async () => {
  const server = await startGitServer({files: FILES});
  server.sendResponse = (response, {status, headers, body}, {method}) => {
    response.writeHead(status, headers);
    if (method === 'POST') {
      response.write(body.subarray(0, body.length / 2), () =>
        response.destroy(),
      );
    } else {
      response.end(body);
    }
  };

  await expectCleanFailure({url: server.url}, {code: 'NO_CONNECTION'});
});

test.each(['receiving', 'indexing', 'writing'])(
  'cancelling while %s leaves nothing behind',
  async cancelPhase => {
    const {url} = await startGitServer({files: FILES});
    const controller = new AbortController();
    const onProgress = ({phase}) => phase === cancelPhase && controller.abort();

    await expectCleanFailure(
      {url, onProgress, signal: controller.signal},
      {code: 'CANCELLED'},
    );
  },
);

test('an endless pack is refused at the limit', async () => {
  const server = await startGitServer({files: FILES});
  const chunk = Buffer.alloc(1024 * 1024);
  server.sendResponse = (response, {status, headers, body}, {method}) => {
    const source = new Readable({read: () => source.push(chunk)});
    (method === 'POST' ? source : Readable.from([body])).pipe(
      response.writeHead(status, headers),
    );
  };

  await expectCleanFailure(
    {url: server.url},
    {code: 'GIT_PACK_TOO_LARGE', details: {limitMegabytes: 100}},
  );
});

test.each([200, 404])(
  'a web page with status %d is not a repository',
  async status => {
    const url = await startLoopbackServer((request, response) =>
      response.writeHead(status).end('<html></html>'),
    );

    await expectCleanFailure({url}, {code: 'GIT_REMOTE_NOT_FOUND'});
  },
);

describe('a remote that needs credentials', () => {
  let server;
  beforeEach(async () => {
    server = await startGitServer({
      files: FILES,
      credentials: TEST_GIT_CREDENTIALS,
    });
  });

  test('asks for them, and is cloned once they are saved', async () => {
    const {services, clone} = await createCloningDevice();
    await expect(clone({url: server.url})).rejects.toMatchObject({
      code: 'GIT_AUTH_REQUIRED',
      details: {host: server.host},
    });

    await services.gitSettings.setToken({
      host: server.host,
      ...TEST_GIT_CREDENTIALS,
    });

    expect((await clone({url: server.url})).readDiskFiles()).toEqual(FILES);
  });

  test('reports a rejected token', async () => {
    const {services, clone} = await createCloningDevice();
    await services.gitSettings.setToken({host: server.host, token: 'wrong'});

    await expect(clone({url: server.url})).rejects.toMatchObject({
      code: 'GIT_AUTH_REJECTED',
    });
  });

  test('takes them from the URL into the keychain, not into the project', async () => {
    const {username, token} = TEST_GIT_CREDENTIALS;

    const project = await cloneGitProject(
      server.url.replace('//', `//${username}:${token}@`),
    );

    expect(project.runGit('remote', 'get-url', 'origin')).toBe(server.url);
    expect(await project.repository.push()).toMatchObject({isUpToDate: true});
  });

  test('does not pass them to the host that it redirects to', async () => {
    const otherServer = await startGitServer({files: FILES});
    server.sendResponse = (response, {status}, {url}) =>
      response
        .writeHead(status === 200 ? 302 : status, {
          location: `http://${otherServer.host}${url}`,
        })
        .end();
    const {services, clone} = await createCloningDevice();
    await services.gitSettings.setToken({
      host: server.host,
      ...TEST_GIT_CREDENTIALS,
    });

    await clone({url: server.url});

    expect(otherServer.requests.map(request => request.authorization)).toEqual([
      undefined,
      undefined,
    ]);
  });
});

test('a token is not sent over plain HTTP', async () => {
  const fetch = jest.fn(async () => new Response(null, {status: 401}));
  const {services, clone} = await createCloningDevice({nativeModules: {fetch}});
  await services.gitSettings.setToken({
    host: 'example.invalid',
    ...TEST_GIT_CREDENTIALS,
  });

  await expect(
    clone({url: 'http://example.invalid/a.git'}),
  ).rejects.toMatchObject({code: 'GIT_INSECURE_URL'});

  expect(
    fetch.mock.calls.map(([, {headers}]) => headers.Authorization),
  ).toEqual([undefined]);
});
