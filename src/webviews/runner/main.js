import asyncifyBinary from '@jitl/quickjs-wasmfile-release-asyncify/wasm';
import syncBinary from '@jitl/quickjs-wasmfile-release-sync/wasm';
import {listenToApp, postToApp} from '../pageChannel';
import workerSource from './engine/worker.js?bundle';
import {RunCommand, RunEvent} from './protocol';
import {SessionWorker} from './SessionWorker';

// The deepest QuickJS stacks that fit the native stack of a worker, so that an
// overflow is an error that the program can catch.
const WEBKIT_STACK_BYTES = {sync: 900 * 1024, asyncify: 280 * 1024};
const CHROMIUM_STACK_BYTES = {sync: 160 * 1024, asyncify: 160 * 1024};

async function startPage() {
  const [sync, asyncify] = await Promise.all([
    WebAssembly.compile(syncBinary),
    WebAssembly.compile(asyncifyBinary),
  ]);
  const engine = {
    wasmModules: {sync, asyncify},
    stackBytes: navigator.userAgent.includes('Chrome/')
      ? CHROMIUM_STACK_BYTES
      : WEBKIT_STACK_BYTES,
  };
  const workerUrl = URL.createObjectURL(
    new Blob([workerSource], {type: 'text/javascript'}),
  );
  const workersBySessionId = new Map();
  // A worker serves one run. The next one loads its script between runs.
  let idleWorker = new Worker(workerUrl);

  listenToApp(command => {
    const {type, sessionId} = command;
    if (type === RunCommand.START) {
      const worker = new SessionWorker({
        worker: idleWorker ?? new Worker(workerUrl),
        onEvent: event => postToApp({...event, sessionId}),
        onTerminate: () => {
          workersBySessionId.delete(sessionId);
          idleWorker ??= new Worker(workerUrl);
        },
      });
      idleWorker = null;
      workersBySessionId.set(sessionId, worker);
      worker.postCommand({...command, engine});
    } else if (type === RunCommand.STOP) {
      workersBySessionId.get(sessionId)?.terminate();
      postToApp({type: RunEvent.REPLY, requestId: command.requestId});
    } else {
      workersBySessionId.get(sessionId)?.postCommand(command);
    }
  });
  postToApp({type: 'ready'});
}

startPage();
