import axios from 'axios';
import {AppError, throwIfCancelled} from 'utils/AppError';

const DEFAULT_IDLE_TIMEOUT_MS = 60_000;

/** Aborts when the caller's signal does, or after `idleTimeoutMs` without data. */
function createRequestMonitor({
  signal,
  idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS,
}) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  signal?.addEventListener('abort', abort);

  return {
    signal: controller.signal,

    /** Awaits one network step and translates its failure. */
    async awaitData(promise) {
      const timer = setTimeout(abort, idleTimeoutMs);
      try {
        return await promise;
      } catch (error) {
        throwIfCancelled(signal);
        const isTimeout = controller.signal.aborted;
        const reason = isTimeout
          ? `no data for ${idleTimeoutMs} ms`
          : error.message;
        throw new AppError('NO_CONNECTION', `request failed: ${reason}`, {
          isTimeout,
        });
      } finally {
        clearTimeout(timer);
      }
    },

    release() {
      signal?.removeEventListener('abort', abort);
      abort();
    },
  };
}

async function* readChunks(body, monitor) {
  try {
    const reader = body?.getReader();
    while (reader) {
      const {done, value} = await monitor.awaitData(reader.read());
      if (done) {
        return;
      }
      yield value;
    }
  } finally {
    monitor.release();
  }
}

// axios's own adapters cannot stream on React Native, and its timeout covers
// the whole response on Android, which would cut a long answer.
async function sendRequest(fetch, config) {
  const monitor = createRequestMonitor(config);
  try {
    const response = await monitor.awaitData(
      fetch(axios.getUri(config), {
        method: config.method.toUpperCase(),
        headers: config.headers.toJSON(),
        body: config.data,
        signal: monitor.signal,
        redirect: 'manual',
        credentials: 'omit',
      }),
    );
    return {
      config,
      status: response.status,
      statusText: response.statusText,
      headers: Object.fromEntries(response.headers),
      data: readChunks(response.body, monitor),
    };
  } catch (error) {
    monitor.release();
    throw error;
  }
}

/**
 * Returns the axios client that AI and git requests share.
 *
 * - `data` is sent as given: a string or a Uint8Array.
 * - Every status resolves, and redirects are not followed, so credentials
 *   reach only the host that the caller named.
 * - `response.data` is an async iterable of Uint8Array chunks.
 * - The request and the iteration throw CANCELLED after `signal` is aborted,
 *   and NO_CONNECTION on a network failure or after `idleTimeoutMs` without data.
 */
export function createHttpClient(fetch) {
  const client = axios.create({
    adapter: config => sendRequest(fetch, config),
    transformRequest: [],
    transformResponse: [],
  });
  client.interceptors.response.use(undefined, error => {
    throw axios.isCancel(error)
      ? new AppError('CANCELLED', 'signal was aborted')
      : error;
  });
  return client;
}
