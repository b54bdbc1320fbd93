import asyncifyVariant from '@jitl/quickjs-wasmfile-release-asyncify';
import syncVariant from '@jitl/quickjs-wasmfile-release-sync';
import {
  newQuickJSAsyncWASMModuleFromVariant,
  newQuickJSWASMModuleFromVariant,
  newVariant,
} from 'quickjs-emscripten-core';
import {waitForDelay} from 'utils/waitForDelay';
import {MEMORY_LIMIT_BYTES} from '../protocol';
import {createSuspendableJobRunner} from './createSuspendableJobRunner';

const WASM_PAGE_BYTES = 64 * 1024;
const INITIAL_MEMORY_BYTES = 16 * 1024 * 1024;
const ASYNCIFY_STACK_BYTES = 4 * 1024 * 1024;
const INTERNAL_FILE_NAME = 'tabstop:internal';

/**
 * A QuickJS context with the functions of `guest/host.js` installed. With
 * `canSuspend` it uses the slower Asyncify build, in which the guest can wait
 * for the host. Nothing is disposed: the worker ends with the run.
 */
export class VirtualMachine {
  static async create(options) {
    const {engine, canSuspend} = options;
    const buildName = canSuspend ? 'asyncify' : 'sync';
    // setMemoryLimit does not cap the total; the memory's maximum does.
    const wasmMemory = new WebAssembly.Memory({
      initial: INITIAL_MEMORY_BYTES / WASM_PAGE_BYTES,
      maximum: MEMORY_LIMIT_BYTES / WASM_PAGE_BYTES,
    });
    const variant = newVariant(canSuspend ? asyncifyVariant : syncVariant, {
      wasmModule: engine.wasmModules[buildName],
      wasmMemory,
    });
    const quickJs = await (canSuspend
      ? newQuickJSAsyncWASMModuleFromVariant(variant)
      : newQuickJSWASMModuleFromVariant(variant));
    const context = quickJs.newContext();
    context.runtime.setMaxStackSize(engine.stackBytes[buildName]);
    if (canSuspend) {
      // setMaxStackSize also sets the module-wide Asyncify stack, which must be larger.
      quickJs.newRuntime().setMaxStackSize(ASYNCIFY_STACK_BYTES);
    }
    return new VirtualMachine({...options, context, wasmMemory});
  }

  constructor({context, wasmMemory, canSuspend, graph, ...hostOptions}) {
    this.context = context;
    this.wasmMemory = wasmMemory;
    this.canSuspend = canSuspend;
    this.graph = graph;
    this.runPendingJobs = canSuspend
      ? createSuspendableJobRunner(context)
      : () => context.runtime.executePendingJobs().unwrap();
    context.runtime.setModuleLoader(
      moduleName => graph.getModuleCode(moduleName),
      (importerName, specifier) =>
        graph.resolveModuleName(importerName, specifier),
    );
    this.installHost(hostOptions);
  }

  getMemoryBytes() {
    return this.wasmMemory.buffer.byteLength;
  }

  /** Runs `code` as a script, and resolves with its completion value. */
  async evaluate(code) {
    const args = [code, INTERNAL_FILE_NAME, {type: 'global'}];
    const result = this.canSuspend
      ? await this.context.evalCodeAsync(...args)
      : this.context.evalCode(...args);
    return this.context.unwrapResult(result).consume(this.context.dump);
  }

  /** Calls a function of the guest runtime. `callFunction` could not suspend. */
  callGuest(functionName, ...args) {
    return this.evaluate(
      `__tabstop.${functionName}(...${JSON.stringify(args)})`,
    );
  }

  /** Interrupts running code to call a function of the guest runtime, which must not suspend. */
  callGuestWhileBusy(functionName, intervalMs) {
    let lastCallTime = performance.now();
    this.context.runtime.setInterruptHandler(() => {
      if (performance.now() - lastCallTime >= intervalMs) {
        lastCallTime = performance.now();
        // The call fails only at the stack or memory limit, which the program reports itself.
        this.context
          .evalCode(`__tabstop.${functionName}()`, INTERNAL_FILE_NAME, {
            type: 'global',
          })
          .dispose();
      }
      return false;
    });
  }

  installHost({hostFunctions, waitForCommand}) {
    const {context, graph} = this;
    // Values cross as JSON, since a raw string is truncated at NUL.
    const parseHandle = handle => JSON.parse(context.getString(handle));
    const createHandle = value =>
      context.newString(JSON.stringify(value ?? null));

    const bindings = {
      callFunction: requestHandle => {
        const [functionName, ...args] = parseHandle(requestHandle);
        return createHandle(hostFunctions[functionName](...args));
      },
      waitForCommand: async eventHandle =>
        createHandle(await waitForCommand(parseHandle(eventHandle))),
      receiveMessages: () => waitForDelay(0),
      compileCommonJs: pathHandle => {
        const path = context.getString(pathHandle);
        return context.evalCode(graph.getCommonJsCode(path), `/${path}`, {
          type: 'global',
        });
      },
      evaluateModule: codeHandle =>
        context.evalCode(context.getString(codeHandle), INTERNAL_FILE_NAME, {
          type: 'module',
        }),
      getPromiseState: promiseHandle => this.describePromise(promiseHandle),
    };

    const host = context.newObject();
    for (const [name, implementation] of Object.entries(bindings)) {
      context.setProp(host, name, context.newFunction(name, implementation));
    }
    context.setProp(context.global, '__tabstopHost', host);
  }

  describePromise(promiseHandle) {
    const {context} = this;
    const state = context.getPromiseState(promiseHandle);
    const description = context.newObject();
    context
      .newString(state.type)
      .consume(type => context.setProp(description, 'state', type));
    if (state.type !== 'pending' && !state.notAPromise) {
      (state.value ?? state.error).consume(result =>
        context.setProp(description, 'result', result),
      );
    }
    return description;
  }
}
