const {once} = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const express = require('express');
const {relayRequest} = require('./relayRequest');

const PREVIEW_HTML = fs.readFileSync(
  path.join(__dirname, 'preview.html'),
  'utf8',
);

/** Refuses requests from other sites, including ones that rebind their DNS name to loopback. */
function requireOwnOrigin(request, response, next) {
  const {host, origin} = request.headers;
  const port = request.socket.localPort;
  const isOwnHost = [`127.0.0.1:${port}`, `localhost:${port}`].includes(host);
  if (isOwnHost && (origin === undefined || origin === `http://${host}`)) {
    next();
  } else {
    response.sendStatus(403);
  }
}

/**
 * Serves the preview on 127.0.0.1. `hosts` is the result of `createHosts`, and
 * `bundle` the result of `buildPreview`; `replaceBundle` also reloads open pages.
 */
async function startPreviewServer({port, hosts, bundle, isLoopbackOnly}) {
  const reloadResponses = new Set();
  let currentBundle = bundle;

  const app = express().use(requireOwnOrigin);
  app.get('/', (request, response) => response.redirect('/preview'));
  app.get('/preview', (request, response) => response.send(PREVIEW_HTML));
  app.get('/bundle/:name', ({params: {name}}, response) =>
    currentBundle.has(name)
      ? response.type(path.extname(name)).send(currentBundle.get(name))
      : response.sendStatus(404),
  );
  app.get('/reloads', (request, response) => {
    response.type('text/event-stream').flushHeaders();
    reloadResponses.add(response);
    response.on('close', () => reloadResponses.delete(response));
  });
  app.post('/relay', (request, response) =>
    relayRequest(request, response, {isLoopbackOnly}),
  );
  app.post(
    '/hosts/:hostName/:methodName',
    express.json({limit: '500mb'}),
    async ({params, body}, response) => {
      try {
        response.json({
          result: await hosts[params.hostName][params.methodName](...body),
        });
      } catch ({code, message}) {
        response.json({error: {code, message}});
      }
    },
  );

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}/preview`,
    replaceBundle(newBundle) {
      currentBundle = newBundle;
      reloadResponses.forEach(response => response.write('data: reload\n\n'));
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = {startPreviewServer};
