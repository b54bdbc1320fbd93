import {getParentPath} from 'utils/paths';

// Each prefix stays on the first line, so that line numbers do not move.
// Instrumented code refers to `__runtime` and `__flags`.

export const RUNTIME_MODULE_NAME = 'tabstop:runtime';

export const RUNTIME_MODULE_CODE =
  'export const __runtime = __tabstop, __flags = __tabstop.flags;';

const EXPORT_NAME_PATTERN = /^[\p{ID_Start}_$][\p{ID_Continue}$]*$/u;

export function wrapModule({path, code, usesImportMeta}) {
  const importMeta = JSON.stringify({
    url: encodeURI(`file:///${path}`),
    filename: `/${path}`,
    dirname: `/${getParentPath(path)}`,
  });
  return (
    `import {__runtime, __flags} from '${RUNTIME_MODULE_NAME}';` +
    (usesImportMeta ? `Object.assign(import.meta, ${importMeta});` : '') +
    code
  );
}

export function wrapCommonJs({code}) {
  return `((__runtime, __flags) => function (exports, require, module, __filename, __dirname) {${code}\n})(__tabstop, __tabstop.flags)`;
}

/** Returns the ES module through which a CommonJS or JSON file is imported. */
export function createImportFacade(path, exportNames) {
  const namedExports = [...new Set(exportNames)]
    .filter(name => name !== 'default' && EXPORT_NAME_PATTERN.test(name))
    .map(
      (name, index) =>
        `const export${index} = value.${name}; export {export${index} as ${name}};`,
    );
  return `const value = __tabstop.requireFromFacade(${JSON.stringify(path)}); export default value; ${namedExports.join('')}`;
}
