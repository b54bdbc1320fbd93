import {AppError, serializeError} from 'utils/AppError';
import {createId} from 'utils/createId';
import {createFailure, RunCommand, RunEvent} from 'webviews/runner/protocol';
import {readSourceText} from './readSourceText';
import {assertRunnablePath} from './runnableFiles';
import {RunSession} from './RunSession';

/**
 * Runs programs in the runner page, one at a time in each project.
 *
 * `services.events` gets "runChanged" with a session's status, and "runOutput"
 * with `{projectId, sessionId, lines}`. The page is mounted on the first
 * "runChanged", and a session waits until it has connected. "runCannotPause" has
 * the status of a session that got a breakpoint in a module without debug hooks.
 */
export class Runner {
  sessionsByProjectId = new Map();
  /** Also holds ended sessions, until their last lines have arrived. */
  sessionsById = new Map();

  constructor(services) {
    this.services = services;
    this.page = services.runnerPage;
    this.records = services.runRecords;

    this.listenToPage(RunEvent.READ_FILE, this.provideFile);
    this.listenToPage(RunEvent.COMPILED_WITHOUT_HOOKS, (session, {paths}) => {
      session.pathsWithoutHooks = new Set(paths);
      this.reportUnusableBreakpoint(session);
    });
    this.listenToPage(RunEvent.OUTPUT, this.receiveOutput);
    this.listenToPage(RunEvent.PAUSED, this.receivePause);
    this.listenToPage(RunEvent.ENDED, this.receiveEnd);
    this.page.on('disconnected', () => this.failLaunchedSessions());
    services.events.on('filesChanged', change => this.followMove(change));
    services.breakpoints.on('changed', ({projectId}) =>
      this.sendBreakpoints(projectId),
    );
  }

  /**
   * Runs `entryPath`, and resolves with the session's status when it has ended.
   * `onLines` gets each batch of console lines; aborting `signal` stops the run.
   */
  async start(projectId, entryPath, {onLines, signal} = {}) {
    assertRunnablePath(entryPath);
    await this.services.documents.syncPage();
    if ((await readSourceText(this.services, projectId, entryPath)) === null) {
      throw new AppError('NOT_FOUND', `entryPath is not a file: ${entryPath}`);
    }
    if (this.sessionsByProjectId.has(projectId)) {
      throw new AppError('RUN_IN_PROGRESS', `${projectId} has an active run`);
    }

    const session = new RunSession({
      projectId,
      entryPath,
      onLines,
      onTimeLimit: () =>
        this.failSession(
          session,
          session.isLaunched ? 'RUN_TIME_LIMIT' : 'RUN_ENGINE_FAILED',
        ),
    });
    this.sessionsByProjectId.set(projectId, session);
    this.sessionsById.set(session.id, session);
    this.publishStatus(session);

    const stopSession = () => this.terminateSession(session, 'stopped');
    signal?.addEventListener('abort', stopSession);
    if (signal?.aborted) {
      stopSession();
    }
    this.runForSession(session, () => this.launchSession(session));
    await session.completion;
    signal?.removeEventListener('abort', stopSession);
    await session.termination;
    this.sessionsById.delete(session.id);
    await this.records.saveEnd(session.getStatus());
    return session.getStatus();
  }

  continue(projectId) {
    this.step(projectId, null);
  }

  /** Resumes a paused run until the next statement of `stepMode`: "over", "into" or "out". */
  step(projectId, stepMode) {
    const session = this.getPausedSession(projectId);
    if (session) {
      session.markResumed();
      this.sendCommand(session, RunCommand.RESUME, {stepMode});
      this.publishStatus(session);
    }
  }

  stop(projectId) {
    const session = this.sessionsByProjectId.get(projectId);
    if (session) {
      this.terminateSession(session, 'stopped');
    }
  }

  /** Resolves with the variables inside the value that `reference` identifies. */
  getProperties(projectId, reference) {
    return this.sendProgramRequest(projectId, RunCommand.GET_PROPERTIES, {
      reference,
    });
  }

  /** Evaluates `expression` in the paused frame, and resolves with `{variable, isError}`. */
  async evaluate(projectId, expression) {
    const session = this.getPausedSession(projectId);
    const pause = session?.pause;
    const {scopes, ...result} = await this.sendProgramRequest(
      projectId,
      RunCommand.EVALUATE,
      {expression},
    );
    // The expression may have assigned to a variable.
    if (session.pause?.id === pause.id) {
      session.pause = {...pause, scopes};
      this.publishStatus(session);
    }
    return result;
  }

  getPausedSession(projectId) {
    const session = this.sessionsByProjectId.get(projectId);
    return session?.state === 'paused' ? session : null;
  }

  async sendProgramRequest(projectId, type, fields) {
    const sessionId = this.getPausedSession(projectId)?.id;
    const result =
      sessionId && (await this.page.sendRequest(type, {...fields, sessionId}));
    if (!result) {
      throw new AppError(
        'RUN_NO_REPLY',
        `no paused program replied to ${type}`,
      );
    }
    return result;
  }

  async launchSession(session) {
    await this.records.createSession(session.getStatus());
    await this.services.breakpoints.loadProject(session.projectId);
    if (!this.page.isConnected) {
      await new Promise(resolve => this.page.once('connected', resolve));
    }
    if (!session.hasEnded) {
      session.markLaunched();
      this.sendCommand(session, RunCommand.START, {
        entryPath: session.entryPath,
        breakpoints: this.listEnabledBreakpoints(session),
      });
    }
  }

  listEnabledBreakpoints(session) {
    return session.toProgramLocations(
      this.services.breakpoints
        .listBreakpoints(session.projectId)
        .filter(({enabled}) => enabled),
    );
  }

  followMove({projectId, type, path, previousPath}) {
    const session = this.sessionsByProjectId.get(projectId);
    if (type === 'moved' && session?.isLaunched) {
      session.recordMove({path, previousPath});
      this.publishStatus(session);
    }
  }

  sendBreakpoints(projectId) {
    const session = this.sessionsByProjectId.get(projectId);
    if (session?.isLaunched) {
      this.sendCommand(session, RunCommand.SET_BREAKPOINTS, {
        breakpoints: this.listEnabledBreakpoints(session),
      });
      this.reportUnusableBreakpoint(session);
    }
  }

  reportUnusableBreakpoint(session) {
    const isUnusable = ({path}) => session.pathsWithoutHooks.has(path);
    if (
      !session.hasReportedBreakpoint &&
      this.listEnabledBreakpoints(session).some(isUnusable)
    ) {
      session.hasReportedBreakpoint = true;
      this.services.events.emit('runCannotPause', session.getStatus());
    }
  }

  sendCommand(session, type, fields) {
    this.page.sendMessage(type, {...fields, sessionId: session.id});
  }

  /** Of a session that has ended, only output is still accepted. */
  listenToPage(type, handleEvent) {
    this.page.on(type, event => {
      const session = this.sessionsById.get(event.sessionId);
      if (session && (!session.hasEnded || type === RunEvent.OUTPUT)) {
        this.runForSession(session, () =>
          handleEvent.call(this, session, event),
        );
      }
    });
  }

  /** Fails `session` if `operation` throws. */
  async runForSession(session, operation) {
    try {
      await operation();
    } catch (error) {
      const {code, details} = serializeError(error);
      this.failSession(session, code, details);
    }
  }

  async provideFile(session, {path}) {
    const text = await readSourceText(this.services, session.projectId, path);
    this.sendCommand(session, RunCommand.PROVIDE_FILE, {path, text});
  }

  async receiveOutput(session, event) {
    const {id: sessionId, projectId, onLines} = session;
    const lines = session.toCurrentLocations(event.lines);
    this.services.events.emit('runOutput', {projectId, sessionId, lines});
    onLines?.(lines);
    await this.records.appendLines(sessionId, lines);
  }

  receivePause(session, {frames, scopes}) {
    session.markPaused({
      id: createId(),
      frames: session.toCurrentLocations(frames),
      scopes,
    });
    this.publishStatus(session);
  }

  receiveEnd(session, {failure}) {
    if (failure) {
      const frames = session.toCurrentLocations(failure.frames);
      this.endSession(session, 'failed', {...failure, frames});
    } else {
      this.endSession(session, 'finished', null);
    }
  }

  failLaunchedSessions() {
    [...this.sessionsByProjectId.values()]
      .filter(session => session.isLaunched)
      .forEach(session => this.failSession(session, 'RUN_ENGINE_TERMINATED'));
  }

  failSession(session, code, details) {
    this.terminateSession(session, 'failed', createFailure(code, details));
  }

  terminateSession(session, state, failure = null) {
    if (!session.hasEnded) {
      this.endSession(session, state, failure);
      session.termination = this.page.sendRequest(RunCommand.STOP, {
        sessionId: session.id,
      });
    }
  }

  endSession(session, state, failure) {
    this.sessionsByProjectId.delete(session.projectId);
    session.markEnded(state, failure);
    this.publishStatus(session);
  }

  publishStatus(session) {
    this.services.events.emit('runChanged', session.getStatus());
  }
}
