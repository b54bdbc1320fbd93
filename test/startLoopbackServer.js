import {once} from 'node:events';
import http from 'node:http';
import {addCleanupTask} from './cleanup';

/** Serves `handleRequest` on 127.0.0.1 until the current test ends, and returns its origin. */
export async function startLoopbackServer(handleRequest) {
  const server = http.createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  addCleanupTask(() => {
    server.closeAllConnections();
    server.close();
  });
  return `http://127.0.0.1:${server.address().port}`;
}
