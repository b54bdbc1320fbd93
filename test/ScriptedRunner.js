import EventEmitter from 'eventemitter3';
import {assertRunnablePath} from 'services/runner/runnableFiles';
import {createId} from 'utils/createId';

const createLine = line => ({
  level: 'log',
  ts: 0,
  path: null,
  line: null,
  isValue: false,
  ...(typeof line === 'string' ? {text: line} : line),
});

/**
 * A Runner that replays `script` for each run, and emits on `events` as the real
 * one does. An entry is `{lines}`, `{pause: {frames, scopes}}`, which waits for a
 * step, or `{end: state, failure?}`. A script without an end runs until stopped.
 */
export class ScriptedRunner {
  /** Each call, as `[methodName, ...argumentsAfterProjectId]`. */
  calls = [];
  propertiesByReference = {};
  resultsByExpression = {};

  constructor(script, events = new EventEmitter()) {
    this.script = script;
    this.events = events;
  }

  async start(projectId, entryPath, {onLines, signal} = {}) {
    assertRunnablePath(entryPath);
    this.calls.push(['start', entryPath]);
    this.onLines = onLines;
    this.remainingEntries = [...this.script];
    this.status = {id: createId(), projectId, entryPath, startedAt: 0};
    signal?.addEventListener('abort', () => this.stop());
    return new Promise(resolve => {
      this.resolveRun = resolve;
      this.replayEntries();
    });
  }

  continue() {
    this.calls.push(['continue']);
    this.replayEntries();
  }

  step(projectId, stepMode) {
    this.calls.push(['step', stepMode]);
    this.replayEntries();
  }

  stop() {
    this.calls.push(['stop']);
    this.endRun({end: 'stopped'});
  }

  async getProperties(projectId, reference) {
    return this.propertiesByReference[reference];
  }

  async evaluate(projectId, expression) {
    return this.resultsByExpression[expression];
  }

  replayEntries() {
    this.publishStatus({state: 'running'});
    while (
      this.status.state === 'running' &&
      this.remainingEntries.length > 0
    ) {
      const entry = this.remainingEntries.shift();
      if (entry.lines) {
        this.publishLines(entry.lines.map(createLine));
      } else if (entry.pause) {
        this.publishStatus({
          state: 'paused',
          pause: {id: createId(), ...entry.pause},
        });
      } else {
        this.endRun(entry);
      }
    }
  }

  endRun({end, failure = null}) {
    this.publishStatus({state: end, failure, endedAt: 120});
    this.resolveRun(this.status);
  }

  publishLines(lines) {
    const {id: sessionId, projectId} = this.status;
    this.events.emit('runOutput', {projectId, sessionId, lines});
    this.onLines?.(lines);
  }

  publishStatus(fields) {
    const defaults = {pause: null, failure: null, endedAt: null};
    this.status = {...this.status, ...defaults, ...fields};
    this.events.emit('runChanged', this.status);
  }
}
