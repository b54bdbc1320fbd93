import vm from 'node:vm';
import {Worker as WorkerThread} from 'node:worker_threads';
import runnerPage from 'webviews/generated/runnerPage';
import {addCleanupTask} from '../cleanup';

// Node's V8 uses larger WebAssembly frames than a WebView does.
const WORKER_STACK_MB = 32;

const WORKER_PRELUDE = `
  const {parentPort} = require('node:worker_threads');
  globalThis.self = {postMessage: message => parentPort.postMessage(message)};
  parentPort.on('message', data => self.onmessage({data}));
`;

const pageHtml = Buffer.from(runnerPage.base64, 'base64').toString();
const pageScript = new vm.Script(
  pageHtml.slice(
    pageHtml.indexOf('<script>') + '<script>'.length,
    pageHtml.lastIndexOf('</script>'),
  ),
);

const workers = new Set();

class ThreadWorker {
  hasStarted = false;

  constructor(source) {
    this.thread = new WorkerThread(WORKER_PRELUDE + source, {
      eval: true,
      resourceLimits: {stackSizeMb: WORKER_STACK_MB},
    });
    this.thread.on('message', data => this.onmessage?.({data}));
    this.thread.on('error', error => this.onerror(error));
    workers.add(this);
  }

  postMessage(message) {
    this.hasStarted = true;
    this.thread.postMessage(message);
  }

  terminate() {
    workers.delete(this);
    this.thread.terminate();
  }
}

const listStartedWorkers = () =>
  [...workers].filter(worker => worker.hasStarted);

afterAll(() => workers.forEach(worker => worker.terminate()));

/** Loads the built runner page with worker threads as its workers. Messages are JSON values. */
function loadRunnerPage(onMessage) {
  const messageListeners = [];
  pageScript.runInNewContext({
    window: {
      ReactNativeWebView: {postMessage: json => onMessage(JSON.parse(json))},
      addEventListener: (type, listener) => messageListeners.push(listener),
    },
    document: {addEventListener() {}},
    navigator: {userAgent: 'Chrome/'},
    Worker: ThreadWorker,
    Blob: Array,
    URL: {createObjectURL: ([[source]]) => source},
    setTimeout,
    clearTimeout,
  });
  return {
    postMessage: message =>
      messageListeners.forEach(listener =>
        listener({data: JSON.stringify(message)}),
      ),
  };
}

let sharedPage = null;
let currentConnection = null;

/**
 * Connects `connection` to the real runner page, as PageView does, and resolves
 * with `{getActiveWorkerCount}`. The tests of one file share the page, which is slow to load.
 */
export async function connectRunnerPage(connection) {
  sharedPage ??= new Promise(resolve => {
    const page = loadRunnerPage(message =>
      message.type === 'ready'
        ? resolve(page)
        : currentConnection.receiveMessage(message),
    );
  });
  const {postMessage} = await sharedPage;
  currentConnection = connection;
  connection.connect(postMessage);
  addCleanupTask(() => {
    connection.disconnect();
    listStartedWorkers().forEach(worker => worker.terminate());
  });
  return {getActiveWorkerCount: () => listStartedWorkers().length};
}
