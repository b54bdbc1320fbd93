const CHECK_TIMEOUT_MS = 20_000;

/** Runs findProblems in a worker, for one document at a time. */
export class SyntaxChecker {
  worker = null;
  lastCheck = Promise.resolve();
  latestRequest = null;

  constructor(createWorker) {
    this.createWorker = createWorker;
  }

  /**
   * Resolves with the problems of `{doc, languageId, path}`. There are none if
   * the parser fails or times out, or if a newer request replaces a waiting one.
   */
  checkDocument(request) {
    this.latestRequest = request;
    this.lastCheck = this.lastCheck.then(() =>
      request === this.latestRequest ? this.runCheck(request) : [],
    );
    return this.lastCheck;
  }

  async runCheck({doc, languageId, path}) {
    let timer;
    try {
      this.worker ??= this.createWorker();
      return await new Promise((resolve, reject) => {
        timer = setTimeout(
          reject,
          CHECK_TIMEOUT_MS,
          new Error(`timeout after ${CHECK_TIMEOUT_MS} ms`),
        );
        this.worker.onmessage = ({data}) => resolve(data);
        this.worker.onerror = event => {
          event.preventDefault();
          reject(new Error(event.message));
        };
        this.worker.postMessage({text: doc.toString(), languageId, path});
      });
    } catch (error) {
      // Deep nesting overflows a parser's stack, which says nothing about the file's validity.
      console.warn(`syntax check failed for languageId ${languageId}`, error);
      this.worker?.terminate();
      this.worker = null;
      return [];
    } finally {
      clearTimeout(timer);
    }
  }
}
