import {getParentPath} from 'utils/paths';
import {runWithoutPausing} from './debugger';
import {reportError} from './errors';
import {callHost, compileCommonJs, evaluateModule} from './host';
import {trackPromise} from './rejections';

const commonJsModules = new Map();
const importRequests = [];
let mainModule;
let isEntrySettled = true;

function importByPath(path) {
  // The bundler would read a template literal in import() as a glob.
  const moduleName = `/${path}`;
  return import(moduleName);
}

function throwIfFailed({failure}) {
  if (failure) {
    const {errorName, message, code, path, line} = failure;
    const error = new globalThis[errorName](message);
    error.stack = `    at /${path}:${line}\n`;
    throw code ? Object.assign(error, {code}) : error;
  }
}

function describeModule(path) {
  const description = callHost('describeModule', path);
  throwIfFailed(description);
  return description;
}

function createRequire(importerPath) {
  const pathsBySpecifier = new Map();

  function resolveSpecifier(specifier) {
    const request = {importerPath, specifier, kind: 'require'};
    const target = callHost('findDependency', request);
    if (!target) {
      throw new Error(
        `Cannot require '${specifier}' by a computed name. Use a string literal, or import().`,
      );
    }
    throwIfFailed(target);
    pathsBySpecifier.set(specifier, target.path);
    return target.path;
  }

  const requireSpecifier = specifier =>
    requireModule(
      pathsBySpecifier.get(specifier) ?? resolveSpecifier(specifier),
    );
  return Object.assign(requireSpecifier, {main: mainModule});
}

function requireEsModule(path) {
  // The host evaluates the module in a nested call, which Asyncify cannot suspend.
  const result = runWithoutPausing(() =>
    evaluateModule(`export * as namespace from ${JSON.stringify(`/${path}`)}`),
  );
  if (result instanceof Promise) {
    throw new Error(
      `Cannot require ${path}, which uses top-level await. Use import().`,
    );
  }
  return result.namespace;
}

function requireModule(path, {isEntry = false} = {}) {
  if (commonJsModules.has(path)) {
    return commonJsModules.get(path).exports;
  }
  const {format, json} = describeModule(path);
  if (format === 'module') {
    return requireEsModule(path);
  }
  const filename = `/${path}`;
  const module = {
    id: isEntry ? '.' : filename,
    filename,
    exports: format === 'json' ? JSON.parse(json) : {},
    loaded: false,
  };
  if (isEntry) {
    mainModule = module;
  }
  commonJsModules.set(path, module);
  try {
    if (format === 'commonjs') {
      compileCommonJs(path).call(
        module.exports,
        module.exports,
        createRequire(path),
        module,
        filename,
        `/${getParentPath(path)}`,
      );
    }
    module.loaded = true;
    return module.exports;
  } finally {
    if (!module.loaded) {
      commonJsModules.delete(path);
    }
  }
}

// A method keeps its name when minified, and stack.js looks for that name.
export const {requireFromFacade} = {
  requireFromFacade(path) {
    return requireModule(path);
  },
};

/** Stands in for `import()`. The host fetches the module before `completeImportRequest`. */
export function importModule(importerPath, line, specifier) {
  return trackPromise(
    new Promise((resolve, reject) => {
      const request = {importerPath, line, specifier: `${specifier}`};
      importRequests.push({request, resolve, reject});
    }),
  );
}

export const getNextImportRequest = () => importRequests[0]?.request;

export function completeImportRequest() {
  const {request, resolve, reject} = importRequests.shift();
  try {
    const target = callHost('findDependency', request);
    throwIfFailed(target);
    describeModule(target.path);
    resolve(importByPath(target.path));
  } catch (error) {
    reject(error);
  }
}

export function runEntry(path) {
  if (describeModule(path).format === 'commonjs') {
    requireModule(path, {isEntry: true});
    return;
  }
  isEntrySettled = false;
  importByPath(path).then(() => (isEntrySettled = true), reportError);
}

export const isEntryPending = () => !isEntrySettled;
