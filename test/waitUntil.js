import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 20_000;

/** Resolves with the first truthy result of `getResult`, which may be async. */
export async function waitUntil(getResult) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`condition not met within ${TIMEOUT_MS} ms: ${getResult}`);
}
