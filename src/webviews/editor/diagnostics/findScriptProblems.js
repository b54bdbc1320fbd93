import {parse} from '@babel/parser';
import problemStrings from 'localization/en/problems';

const PARSER_OPTIONS = {
  sourceType: 'unambiguous',
  errorRecovery: true,
  attachComment: false,
  // Valid in CommonJS modules, in the runner and in ambient declarations.
  allowAwaitOutsideFunction: true,
  allowNewTargetOutsideFunction: true,
  allowReturnOutsideFunction: true,
  allowUndeclaredExports: true,
};

const SHARED_PLUGINS = [
  'decorators',
  'decoratorAutoAccessors',
  'deprecatedImportAssert',
  'deferredImportEvaluation',
  'sourcePhaseImports',
  'exportDefaultFrom',
];

// Babel reports these for code that TypeScript accepts: merged declarations,
// a type and a value of one name, and parameter decorators.
const FALSE_TYPESCRIPT_ERRORS = new Set([
  'VarRedeclaration',
  'DuplicateExport',
  'DuplicateDefaultExport',
  'UnsupportedParameterDecorator',
]);

// Flow has syntax that Babel cannot parse.
const FLOW_MARKER = /@(?:no)?flow\b|^(?:import|export) type(?:of)? /m;
const DECLARATION_FILE_NAME = /\.d\.(?:\w+\.)?[cm]?ts$/i;
const TOKEN = /^(?:[\p{L}\p{N}_$]+|\S)/u;
const MAX_TOKEN_LENGTH = 40;

function getParseErrors(text, plugins) {
  try {
    const options = {
      ...PARSER_OPTIONS,
      plugins: [...SHARED_PLUGINS, ...plugins],
    };
    const {errors, program} = parse(text, options);
    // "unambiguous" keeps the strict-mode errors of its first parse, as a module.
    return errors.length > 0 && program.sourceType === 'script'
      ? parse(text, {...options, sourceType: 'script'}).errors
      : errors;
  } catch (error) {
    if (error instanceof SyntaxError) {
      return [error];
    }
    throw error;
  }
}

function toProblem(text, {pos, message}) {
  const token = TOKEN.exec(text.slice(pos, pos + MAX_TOKEN_LENGTH))?.[0] ?? '';
  const nameToken = prefix =>
    pos >= text.length ? problemStrings.unexpectedEnd : `${prefix} “${token}”`;
  return {
    from: pos,
    to: pos + token.length,
    message: message
      .replace(/\.? \(\d+:\d+\)$/, '')
      .replace(/"([^"]+)"$/, '“$1”')
      .replace(/^Unexpected token(?=$|,)/, nameToken),
  };
}

export function findJavaScriptProblems(text) {
  if (FLOW_MARKER.test(text)) {
    return [];
  }
  return getParseErrors(text, ['jsx']).map(error => toProblem(text, error));
}

export function findTypeScriptProblems(text, {path, hasJsx}) {
  const typescript = ['typescript', {dts: DECLARATION_FILE_NAME.test(path)}];
  return getParseErrors(text, hasJsx ? [typescript, 'jsx'] : [typescript])
    .filter(({reasonCode}) => !FALSE_TYPESCRIPT_ERRORS.has(reasonCode))
    .map(error => toProblem(text, error));
}
