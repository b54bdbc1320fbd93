const POINTER_BYTES = 4;
const ALL_JOBS = -1;

/**
 * Returns an async function that runs the promise jobs of `context`, and waits
 * while one is paused. In quickjs-emscripten 0.32, `executePendingJobs` reports
 * completion as soon as a job suspends, so this wraps the C function itself.
 * It is the only use of that library's private API.
 */
export function createSuspendableJobRunner(context) {
  const {runtime, module} = context;
  const executeJobs = module.cwrap(
    'QTS_ExecutePendingJob',
    'number',
    ['number', 'number', 'number'],
    {async: true},
  );
  const lastContextPointer = module._malloc(POINTER_BYTES);

  return async function runPendingJobs() {
    while (runtime.hasPendingJob()) {
      const resultPointer = await executeJobs(
        runtime.rt.value,
        ALL_JOBS,
        lastContextPointer,
      );
      const result = context
        .getMemory(runtime.rt.value)
        .heapValueHandle(resultPointer)
        .consume(context.dump);
      if (typeof result !== 'number') {
        throw new Error(`a promise job failed: ${JSON.stringify(result)}`);
      }
    }
  };
}
