import {text} from 'node:stream/consumers';
import {createHttpClient} from 'http/createHttpClient';
import {AiClient} from 'services/ai/AiClient';
import {getProvider} from 'services/ai/providers';
import {startLoopbackServer} from 'test/startLoopbackServer';

export const API_KEY = 'loopback-key-1234567890';

/**
 * Starts a server that answers each request with `getReply(request)`, which is
 * `{status?, headers?, body, isLeftOpen?}`. A body that is not a string is sent as JSON.
 */
export async function startProviderServer(getReply) {
  const requests = [];
  const origin = await startLoopbackServer(async (request, response) => {
    const bodyText = await text(request);
    const record = {
      method: request.method,
      url: request.url,
      headers: request.headers,
      body: bodyText === '' ? null : JSON.parse(bodyText),
      response,
    };
    requests.push(record);
    const {status = 200, headers, body, isLeftOpen} = getReply(record);
    const isText = typeof body === 'string';
    response.writeHead(status, {
      'content-type': isText ? 'text/event-stream' : 'application/json',
      ...headers,
    });
    response.write(isText ? body : JSON.stringify(body));
    if (!isLeftOpen) {
      response.end();
    }
  });
  return {origin, requests};
}

/**
 * Returns the real client for a bundled provider. Its `fetch` records the URL
 * in `urls` and sends the request to a loopback server instead.
 */
export async function connectProvider(providerId, getReply) {
  const {origin, requests} = await startProviderServer(getReply);
  const urls = [];
  const client = new AiClient(
    createHttpClient((url, options) => {
      urls.push(url);
      const {pathname, search} = new URL(url);
      return fetch(origin + pathname + search, options);
    }),
  );
  const provider = {...getProvider(providerId), apiKey: API_KEY};
  const sendQuestion = options =>
    client.send(
      provider,
      'model-1',
      [{role: 'user', text: 'Hi'}],
      null,
      options,
    );
  return {client, provider, sendQuestion, origin, requests, urls};
}
