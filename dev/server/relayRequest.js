const {buffer} = require('node:stream/consumers');
const {pipeline} = require('node:stream/promises');

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

/** Sends the request described in `x-relay-request`, and streams the answer back. */
async function relayRequest(request, response, {isLoopbackOnly}) {
  const controller = new AbortController();
  response.on('close', () => controller.abort());

  try {
    const {url, method, headers} = JSON.parse(
      decodeURIComponent(request.get('x-relay-request')),
    );
    if (isLoopbackOnly && !LOOPBACK_HOSTNAMES.includes(new URL(url).hostname)) {
      throw new Error(
        'TABSTOP_DATA_DIRECTORY is set, so url must be a loopback address',
      );
    }
    const body = await buffer(request);
    const answer = await fetch(url, {
      method,
      headers,
      body: body.length > 0 ? body : undefined,
      redirect: 'manual',
      signal: controller.signal,
    });
    const description = {
      status: answer.status,
      statusText: answer.statusText,
      headers: [...answer.headers],
    };
    response.set({
      'content-type': 'application/octet-stream',
      'x-relay-response': encodeURIComponent(JSON.stringify(description)),
    });
    response.flushHeaders();
    await pipeline(answer.body ?? [], response);
  } catch (error) {
    if (response.headersSent) {
      response.destroy(error);
    } else {
      response.status(502).type('text').send(error.message);
    }
  }
}

module.exports = {relayRequest};
