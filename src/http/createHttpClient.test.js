import {buffer, text} from 'node:stream/consumers';
import {startLoopbackServer} from 'test/startLoopbackServer';
import {createHttpClient} from './createHttpClient';

const client = createHttpClient(fetch);

test('a byte body is sent unchanged', async () => {
  const url = await startLoopbackServer((request, response) =>
    request.pipe(response),
  );

  const {data} = await client.post(
    url,
    Uint8Array.of(9, 0, 255, 9).subarray(1, 3),
  );

  expect([...(await buffer(data))]).toEqual([0, 255]);
});

test('a redirect is returned and not followed', async () => {
  const url = await startLoopbackServer((request, response) =>
    response.writeHead(302, {location: '/other'}).end(),
  );

  const {status, headers} = await client.get(url);

  expect([status, headers.location]).toEqual([302, '/other']);
});

test('a stalled body throws NO_CONNECTION after idleTimeoutMs', async () => {
  const url = await startLoopbackServer((request, response) =>
    response.write('start'),
  );

  const reading = client
    .get(url, {idleTimeoutMs: 100})
    .then(({data}) => text(data));

  await expect(reading).rejects.toMatchObject({
    code: 'NO_CONNECTION',
    details: {isTimeout: true},
  });
});

test('aborting the signal throws CANCELLED', async () => {
  const controller = new AbortController();
  const url = await startLoopbackServer(() => controller.abort());

  await expect(
    client.get(url, {signal: controller.signal}),
  ).rejects.toMatchObject({code: 'CANCELLED'});
});
