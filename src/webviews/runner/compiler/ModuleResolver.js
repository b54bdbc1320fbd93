import builtinModules from 'builtin-modules';
import {resolve as resolvePackageEntry} from 'resolve.exports';
import {normalizeProjectPath} from 'services/files/projectPaths';
import {getAncestorPaths, getParentPath, joinPath} from 'utils/paths';
import {LoadError} from './LoadError';

const EXTENSIONS = ['.js', '.ts', '.mjs', '.mts', '.cjs', '.cts', '.json'];
const RELATIVE_SPECIFIER_PATTERN = /^(\/|\.\.?(\/|$))/;
const PACKAGE_NAME_PATTERN = /^(@[^/]+\/)?[^/]+/;
const TYPESCRIPT_PATTERN = /\.[mc]?ts$/i;

export const isTypeScriptPath = path => TYPESCRIPT_PATTERN.test(path);

const getEnclosingDirectories = path => [
  ...getAncestorPaths(path).reverse(),
  '',
];

function createNotFoundError(message) {
  return new LoadError(message, {code: 'MODULE_NOT_FOUND'});
}

function resolvePath(directory, relativePath) {
  try {
    return normalizeProjectPath(relativePath, directory);
  } catch (error) {
    if (error.code !== 'OUTSIDE_PROJECT') {
      throw createNotFoundError(`'${relativePath}' is not a valid path`);
    }
    throw createNotFoundError(`'${relativePath}' is outside the project`);
  }
}

/** Node's module resolution, with TypeScript's extensions, over `readFile(path)`. */
export class ModuleResolver {
  constructor(readFile) {
    this.readFile = readFile;
  }

  /** Resolves with the project path of a dependency of `importerPath`, or throws a LoadError. */
  async resolve({importerPath, specifier, kind}) {
    const request = {importerPath, specifier, isRequire: kind === 'require'};
    let path;
    if (RELATIVE_SPECIFIER_PATTERN.test(specifier)) {
      const basePath = resolvePath(getParentPath(importerPath), specifier);
      path = await this.findModule(basePath, request);
    } else if (specifier.startsWith('#')) {
      const scope = await this.findPackageScope(importerPath);
      path = scope && (await this.findMappedEntry(scope, request));
    } else {
      path = await this.findInPackages(request);
    }
    if (!path) {
      throw createNotFoundError(`Cannot find module '${specifier}'`);
    }
    return path;
  }

  /** Resolves with `{directory, manifest}` of the package.json nearest to `path`, or null. */
  async findPackageScope(path) {
    for (const directory of getEnclosingDirectories(path)) {
      const manifest = await this.readManifest(directory);
      if (manifest) {
        return {directory, manifest};
      }
    }
    return null;
  }

  async readManifest(directory) {
    const path = joinPath(directory, 'package.json');
    const text = await this.readFile(path);
    try {
      return text?.trim() ? JSON.parse(text) : null;
    } catch (error) {
      throw new LoadError(`${path} is not valid JSON: ${error.message}`);
    }
  }

  async findFirstFile(paths) {
    for (const path of paths) {
      if ((await this.readFile(path)) !== null) {
        return path;
      }
    }
    return null;
  }

  findFile(basePath, {importerPath}) {
    const typeScriptPath = basePath.replace(/\.([mc]?)js$/, '.$1ts');
    const paths = [
      basePath,
      typeScriptPath,
      ...EXTENSIONS.map(extension => basePath + extension),
    ];
    // From TypeScript, a source file wins over its compiled output.
    return this.findFirstFile(
      isTypeScriptPath(importerPath)
        ? [...paths.filter(isTypeScriptPath), ...paths]
        : paths,
    );
  }

  async findModule(basePath, request) {
    const isDirectoryOnly = /(^|\/)\.{0,2}$/.test(request.specifier);
    return (
      (!isDirectoryOnly && (await this.findFile(basePath, request))) ||
      this.findDirectoryEntry(basePath, request)
    );
  }

  async findDirectoryEntry(directory, request) {
    const {main} = (await this.readManifest(directory)) ?? {};
    const entryPaths = typeof main === 'string' ? [main, `${main}/index`] : [];
    for (const entryPath of [...entryPaths, 'index']) {
      const path = await this.findFile(
        resolvePath(directory, entryPath),
        request,
      );
      if (path) {
        return path;
      }
    }
    return null;
  }

  /** Looks `entry` up in the "exports" or "imports" of a package. */
  findMappedEntry({directory, manifest}, request, entry = request.specifier) {
    let targets;
    try {
      targets = resolvePackageEntry(manifest, entry, {
        require: request.isRequire,
      });
    } catch (error) {
      throw createNotFoundError(error.message);
    }
    return (
      targets && this.findFile(resolvePath(directory, targets[0]), request)
    );
  }

  async findInPackages(request) {
    const {importerPath, specifier} = request;
    const [packageName] = specifier.match(PACKAGE_NAME_PATTERN) ?? [''];
    const subpath = `.${specifier.slice(packageName.length)}`;

    for (const parentPath of getEnclosingDirectories(importerPath)) {
      const directory = resolvePath(parentPath, `node_modules/${packageName}`);
      const manifest = await this.readManifest(directory);
      const path = manifest?.exports
        ? await this.findMappedEntry({directory, manifest}, request, subpath)
        : await this.findModule(resolvePath(directory, subpath), request);
      if (path) {
        return path;
      }
    }
    throw createNotFoundError(
      specifier.startsWith('node:') || builtinModules.includes(specifier)
        ? `'${specifier}' is a Node built-in module, which Tabstop does not have`
        : `Cannot find package '${specifier}' in the project's node_modules`,
    );
  }
}
