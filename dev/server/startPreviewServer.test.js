import {once} from 'node:events';
import http from 'node:http';
import {addCleanupTask, createTemporaryDirectory} from 'test/cleanup';
import {startLoopbackServer} from 'test/startLoopbackServer';
import {createHosts} from '../hosts/createHosts';
import {startPreviewServer} from './startPreviewServer';

async function startServer() {
  const hosts = createHosts({dataDirectory: createTemporaryDirectory()});
  const server = await startPreviewServer({
    port: 0,
    hosts,
    bundle: new Map(),
    isLoopbackOnly: true,
  });
  addCleanupTask(server.close);
  return server.url;
}

test.each([
  [{}, 200],
  [{host: 'other.test'}, 403],
  [{origin: 'http://other.test'}, 403],
])('a request with headers %j gets %d', async (headers, expectedStatus) => {
  const [response] = await once(
    http.get(await startServer(), {headers}),
    'response',
  );

  expect(response.statusCode).toBe(expectedStatus);
});

test('a path above the data directory is refused', async () => {
  const response = await fetch(
    new URL('/hosts/fileSystem/exists', await startServer()),
    {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(['/device/../other']),
    },
  );

  expect(await response.json()).toEqual({
    error: {message: 'devicePath is outside /device: /device/../other'},
  });
});

test('the relay forwards a request and its answer', async () => {
  const url = await startLoopbackServer((request, response) =>
    request.pipe(response),
  );

  const response = await fetch(new URL('/relay', await startServer()), {
    method: 'POST',
    headers: {
      'x-relay-request': encodeURIComponent(
        JSON.stringify({url, method: 'POST'}),
      ),
    },
    body: 'echo',
  });

  expect(await response.text()).toBe('echo');
});
