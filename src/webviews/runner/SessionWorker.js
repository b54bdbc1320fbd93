import {createFailure, RunEvent} from './protocol';

const OUTPUT_INTERVAL_MS = 100;
const MAX_BATCH_LINE_COUNT = 500;

/**
 * The worker of one run. A busy worker cannot run a timer, so it posts each
 * console line at once, and this class batches the lines for the app.
 */
export class SessionWorker {
  constructor({worker, onEvent, onTerminate}) {
    this.onEvent = onEvent;
    this.onTerminate = onTerminate;
    this.pendingLines = [];
    this.flushTimer = null;
    this.worker = worker;
    this.worker.onmessage = ({data}) => this.handleEvent(data);
    this.worker.onerror = ({message}) =>
      this.handleEvent({
        type: RunEvent.ENDED,
        failure: createFailure('RUN_ENGINE_FAILED', {message}),
      });
  }

  postCommand(command) {
    this.worker.postMessage(command);
  }

  terminate() {
    this.worker.onmessage = null;
    this.worker.terminate();
    this.flushLines();
    this.onTerminate();
  }

  handleEvent(event) {
    if (event.type === RunEvent.OUTPUT) {
      this.queueLines(event.lines);
      return;
    }
    this.flushLines();
    this.onEvent(event);
    if (event.type === RunEvent.ENDED) {
      this.terminate();
    }
  }

  queueLines(lines) {
    this.pendingLines.push(...lines);
    if (this.pendingLines.length >= MAX_BATCH_LINE_COUNT) {
      this.flushLines();
    } else {
      this.flushTimer ??= setTimeout(
        () => this.flushLines(),
        OUTPUT_INTERVAL_MS,
      );
    }
  }

  flushLines() {
    clearTimeout(this.flushTimer);
    this.flushTimer = null;
    if (this.pendingLines.length > 0) {
      this.onEvent({type: RunEvent.OUTPUT, lines: this.pendingLines.splice(0)});
    }
  }
}
