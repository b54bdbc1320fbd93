import {waitForDelay} from 'utils/waitForDelay';
import {ModuleGraph} from '../compiler/ModuleGraph';
import guestSource from '../guest/main.js?bundle';
import {
  createFailure,
  MEMORY_LIMIT_BYTES,
  RunCommand,
  RunEvent,
} from '../protocol';
import {BreakpointBinder} from './BreakpointBinder';
import {createPlatformFunctions} from './platformFunctions';
import {VirtualMachine} from './VirtualMachine';

const STACK_OVERFLOW_PATTERN =
  /^(InternalError|SyntaxError): stack overflow|^RangeError: Maximum call stack/;
// QuickJS throws null when it cannot allocate the error object.
const ALLOCATION_FAILURE_PATTERN = /^Uncaught null$/;

const BREAKPOINT_POLL_INTERVAL_MS = 200;

/** One run of a program: loads its modules, then drives the guest's event loop. */
export class ProgramRun {
  constructor({entryPath, breakpoints, engine}, postEvent) {
    this.entryPath = entryPath;
    this.engine = engine;
    this.postEvent = postEvent;
    this.fileResolvers = new Map();
    this.resolveDebugCommand = null;
    this.machine = null;
    this.graph = new ModuleGraph(path => this.readFile(path));
    this.binder = new BreakpointBinder(this.graph, breakpoints);
  }

  async start() {
    try {
      await this.runProgram();
    } catch (error) {
      this.reportFailure({
        message: String(error),
        frames: [],
        isEngineError: true,
      });
    }
  }

  handleCommand(command) {
    if (command.type === RunCommand.PROVIDE_FILE) {
      this.fileResolvers.get(command.path)(command.text);
    } else if (command.type === RunCommand.SET_BREAKPOINTS) {
      this.binder.setBreakpoints(command.breakpoints);
    } else {
      this.resolveDebugCommand(command);
    }
  }

  readFile(path) {
    return new Promise(resolve => {
      this.fileResolvers.set(path, resolve);
      this.postEvent({type: RunEvent.READ_FILE, path});
    });
  }

  async runProgram() {
    await this.graph.loadEntry(this.entryPath);
    this.isDebugging = this.binder.canPause();
    this.compileModules();
    this.machine = await VirtualMachine.create({
      engine: this.engine,
      canSuspend: this.isDebugging,
      graph: this.graph,
      hostFunctions: this.createHostFunctions(),
      waitForCommand: event => this.waitForDebugCommand(event),
    });
    await this.machine.evaluate(guestSource);
    if (this.isDebugging) {
      this.machine.callGuestWhileBusy(
        'requestBreakpointPoll',
        BREAKPOINT_POLL_INTERVAL_MS,
      );
    }
    await this.machine.callGuest('runEntry', this.entryPath, this.isDebugging);
    await this.runEventLoop();
  }

  compileModules() {
    this.graph.compileModules(
      path => this.isDebugging && this.binder.shouldInsertHooks(path),
    );
    this.postEvent({
      type: RunEvent.COMPILED_WITHOUT_HOOKS,
      paths: this.graph.listPathsWithoutHooks(),
    });
  }

  async runEventLoop() {
    for (;;) {
      await this.machine.runPendingJobs();
      const task = await this.machine.callGuest('getNextTask');
      if (task === null) {
        this.postEvent({type: RunEvent.ENDED, failure: null});
        return;
      }
      if (task.importRequest) {
        await this.graph.loadDynamicImport(task.importRequest);
        this.compileModules();
      } else if (task.delayMs > 0) {
        await waitForDelay(Math.ceil(task.delayMs));
      }
      await this.machine.callGuest('runNextTask');
    }
  }

  waitForDebugCommand(event) {
    return new Promise(resolve => {
      this.resolveDebugCommand = resolve;
      this.postEvent(event);
    });
  }

  createHostFunctions() {
    return {
      ...createPlatformFunctions(),
      writeLine: line => this.postEvent({type: RunEvent.OUTPUT, lines: [line]}),
      reportError: error => this.reportFailure(error),
      reportUnsettledAwait: () =>
        this.postEvent({
          type: RunEvent.ENDED,
          failure: createFailure('RUN_UNSETTLED_AWAIT'),
        }),
      describeModule: path => this.graph.describeModule(path),
      findDependency: request => this.graph.findDependency(request),
      locateMissingExport: name => this.graph.locateImportOf(name),
      takeBreakpointChanges: () => this.binder.takeChanges(),
    };
  }

  reportFailure({message, frames, isEngineError = false}) {
    const isMemoryLow = this.machine?.getMemoryBytes() > MEMORY_LIMIT_BYTES / 2;
    let code = isEngineError ? 'RUN_ENGINE_FAILED' : 'RUN_UNCAUGHT_ERROR';
    if (STACK_OVERFLOW_PATTERN.test(message)) {
      code = 'RUN_STACK_OVERFLOW';
    } else if (
      message === 'InternalError: out of memory' ||
      (isMemoryLow &&
        (isEngineError || ALLOCATION_FAILURE_PATTERN.test(message)))
    ) {
      code = 'RUN_MEMORY_LIMIT';
    }
    this.postEvent({
      type: RunEvent.ENDED,
      failure: createFailure(code, {message}, frames),
    });
  }
}
