import {init as initializeLexer, parse as lexCommonJs} from 'cjs-module-lexer';
import {visit as visitJson} from 'jsonc-parser';
import {getExtension} from 'utils/paths';
import {analyzeProgram} from './analyzeProgram';
import {instrumentProgram} from './instrumentProgram';
import {createSyntaxError, LoadError, toLoadFailure} from './LoadError';
import {isTypeScriptPath, ModuleResolver} from './ModuleResolver';
import {
  createImportFacade,
  RUNTIME_MODULE_CODE,
  RUNTIME_MODULE_NAME,
  wrapCommonJs,
  wrapModule,
} from './moduleWrappers';
import {parseProgram} from './parseProgram';
import {stripTypes} from './stripTypes';

const FORMATS_BY_EXTENSION = {
  '.mjs': 'module',
  '.mts': 'module',
  '.cjs': 'commonjs',
  '.cts': 'commonjs',
  '.json': 'json',
};
const EXTENSIONS_WITHOUT_FORMAT = ['.js', '.ts', ''];

// QuickJS counts only LF as a line break, and a hashbang cannot follow a wrapper.
const normalizeSource = text =>
  text.replace(/\r\n?/g, '\n').replace(/^#!/, '//');

const getDependencyKey = ({kind, specifier}) =>
  `${kind === 'require' ? 'require' : 'import'} ${specifier}`;

// The errors of JSON.parse have no position in WebKit, and only some do in Chromium.
function findJsonErrorLine(text) {
  let errorLine = null;
  const onError = (code, offset, length, lineIndex) => {
    errorLine ??= lineIndex + 1;
  };
  visitJson(text, {onError}, {disallowComments: true});
  return errorLine ?? 1;
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createSyntaxError(error.message, findJsonErrorLine(text));
  }
}

/**
 * The modules of a program, fetched ahead because QuickJS loads them
 * synchronously. A module or dependency that cannot be loaded holds a `failure`,
 * which is thrown only if the program reaches it. In QuickJS, the name of a
 * module is its project path with a leading "/".
 */
export class ModuleGraph {
  constructor(readFile) {
    const textsByPath = new Map();
    this.readFile = path => {
      textsByPath.set(path, textsByPath.get(path) ?? readFile(path));
      return textsByPath.get(path);
    };
    this.resolver = new ModuleResolver(this.readFile);
    this.modulesByPath = new Map();
    this.statementCount = 0;
  }

  async loadEntry(path) {
    await initializeLexer();
    await this.loadModule(path);
  }

  async loadDynamicImport({importerPath, specifier, line}) {
    const dependency = {kind: 'dynamic', specifier, line, names: []};
    await this.loadDependency(this.modulesByPath.get(importerPath), dependency);
  }

  async loadModule(path) {
    if (this.modulesByPath.has(path)) {
      return;
    }
    const module = {path, dependencies: [], targets: new Map(), statements: []};
    this.modulesByPath.set(path, module);
    try {
      Object.assign(module, await this.parseModule(path));
    } catch (error) {
      module.failure = toLoadFailure(error, path);
    }
    await Promise.all(
      module.dependencies.map(dependency =>
        this.loadDependency(module, dependency),
      ),
    );
  }

  async parseModule(path) {
    const text = normalizeSource(await this.readFile(path));
    const declaredFormat = await this.getDeclaredFormat(path);
    if (declaredFormat === 'json') {
      const exportNames = Object.keys(parseJson(text) ?? {});
      return {format: 'json', source: text, exportNames};
    }
    const source = isTypeScriptPath(path) ? stripTypes(text) : text;
    const {ast, format} = parseProgram(source, declaredFormat);
    return {source, ast, format, ...analyzeProgram(ast)};
  }

  async getDeclaredFormat(path) {
    const extension = getExtension(path).toLowerCase();
    if (!EXTENSIONS_WITHOUT_FORMAT.includes(extension)) {
      if (!FORMATS_BY_EXTENSION[extension]) {
        throw new LoadError(`Cannot import ${extension} files: ${path}`);
      }
      return FORMATS_BY_EXTENSION[extension];
    }
    const scope = await this.resolver.findPackageScope(path);
    return scope?.manifest.type === 'module' ? 'module' : null;
  }

  async loadDependency(module, dependency) {
    const importerPath = module.path;
    const target = await this.resolver
      .resolve({...dependency, importerPath})
      .then(
        path => ({path}),
        error => ({
          failure: toLoadFailure(error, importerPath, dependency.line),
        }),
      );
    module.targets.set(getDependencyKey(dependency), target);
    if (target.path) {
      await this.loadModule(target.path);
    }
  }

  /** Generates the code of the modules that were loaded since the last call. */
  compileModules(shouldInsertHooks) {
    // A computed import can bring an alias to modules that are already compiled.
    const mayAliasPromise = this.listModules().some(
      module => module.aliasesPromise || module.hasComputedImport,
    );
    for (const module of this.listModules().filter(({ast}) => ast)) {
      module.hasHooks = shouldInsertHooks(module.path);
      const {code, statements, usesImportMeta} = instrumentProgram({
        ...module,
        mayAliasPromise,
        firstStatementId: this.statementCount,
      });
      this.statementCount += statements.length;
      Object.assign(module, {code, statements, usesImportMeta, ast: null});
    }
  }

  listModules() {
    return [...this.modulesByPath.values()];
  }

  listPathsWithoutHooks() {
    return this.listModules()
      .filter(({hasHooks}) => hasHooks === false)
      .map(({path}) => path);
  }

  /** Returns the `{id, line}` of each statement that has a hook, in source order. */
  getStatements(path) {
    return this.modulesByPath.get(path)?.statements ?? [];
  }

  /** Returns `{path}` or `{failure}`, or null if the dependency was not fetched. */
  findDependency({importerPath, ...dependency}) {
    const {targets} = this.modulesByPath.get(importerPath);
    return targets.get(getDependencyKey(dependency)) ?? null;
  }

  describeModule(path) {
    const {format, source} = this.modulesByPath.get(path);
    return {
      format,
      json: format === 'json' ? source : null,
      failure: this.findStaticFailure(path, new Set()),
    };
  }

  findStaticFailure(path, visitedPaths) {
    if (visitedPaths.has(path)) {
      return null;
    }
    visitedPaths.add(path);
    const module = this.modulesByPath.get(path);
    for (const dependency of module.dependencies) {
      if (dependency.kind === 'static') {
        const target = module.targets.get(getDependencyKey(dependency));
        const failure =
          target.failure ?? this.findStaticFailure(target.path, visitedPaths);
        if (failure) {
          return failure;
        }
      }
    }
    return module.failure ?? null;
  }

  /** Returns the `{path, line}` of the import of `name` from `exporterPath`, or null. */
  locateImportOf({name, exporterPath}) {
    for (const {path, dependencies, targets} of this.listModules()) {
      const match = dependencies.find(
        dependency =>
          dependency.names.includes(name) &&
          targets.get(getDependencyKey(dependency)).path === exporterPath,
      );
      if (match) {
        return {path, line: match.line};
      }
    }
    return null;
  }

  resolveModuleName(importerName, specifier) {
    const importerPath = importerName.slice(1);
    if (
      specifier === RUNTIME_MODULE_NAME ||
      !this.modulesByPath.has(importerPath)
    ) {
      return specifier;
    }
    return `/${this.findDependency({importerPath, specifier}).path}`;
  }

  getModuleCode(moduleName) {
    if (moduleName === RUNTIME_MODULE_NAME) {
      return RUNTIME_MODULE_CODE;
    }
    const module = this.modulesByPath.get(moduleName.slice(1));
    if (!module) {
      throw new Error(`Cannot import '${moduleName}' from evaluated code`);
    }
    return module.format === 'module'
      ? wrapModule(module)
      : createImportFacade(module.path, this.getExportNames(module, new Set()));
  }

  getCommonJsCode(path) {
    return wrapCommonJs(this.modulesByPath.get(path));
  }

  getExportNames(module, visitedModules) {
    if (module?.format !== 'commonjs' || visitedModules.has(module)) {
      return module?.exportNames ?? [];
    }
    visitedModules.add(module);
    const {exports: names, reexports} = lexCommonJs(module.source);
    const reexportedNames = reexports.flatMap(specifier => {
      const key = getDependencyKey({kind: 'require', specifier});
      const target = this.modulesByPath.get(module.targets.get(key)?.path);
      return this.getExportNames(target, visitedModules);
    });
    return [...names, ...reexportedNames];
  }
}
