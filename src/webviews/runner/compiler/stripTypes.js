import {parse} from '@babel/parser';
import {transform} from 'sucrase';
import {convertParserError, createSyntaxError} from './LoadError';

const NAMESPACE_PATTERN = /\b(namespace|module)\s+[\p{ID_Start}_$]/u;
const TYPE_DECLARATIONS = ['TSInterfaceDeclaration', 'TSTypeAliasDeclaration'];

const unwrapExport = node =>
  node.type === 'ExportNamedDeclaration' ? (node.declaration ?? node) : node;

function hasRuntimeCode(statement) {
  const node = unwrapExport(statement);
  if (node.declare || TYPE_DECLARATIONS.includes(node.type)) {
    return false;
  }
  if (node.type === 'TSModuleDeclaration') {
    return hasRuntimeCode(node.body);
  }
  return node.type !== 'TSModuleBlock' || node.body.some(hasRuntimeCode);
}

// sucrase drops the body of a namespace without an error.
function assertNoValueNamespace(source) {
  const {program} = parse(source, {
    sourceType: 'module',
    errorRecovery: true,
    plugins: ['typescript', 'decorators'],
  });
  const namespace = program.body
    .map(unwrapExport)
    .find(node => node.type === 'TSModuleDeclaration' && hasRuntimeCode(node));
  if (namespace) {
    throw createSyntaxError(
      'A namespace that holds values is not supported. Use a module instead.',
      namespace.loc.start.line,
    );
  }
}

/** Returns TypeScript `source` as JavaScript, with every statement on its original line. */
export function stripTypes(source) {
  try {
    if (NAMESPACE_PATTERN.test(source)) {
      assertNoValueNamespace(source);
    }
    return transform(source, {
      transforms: ['typescript'],
      disableESTransforms: true,
    }).code;
  } catch (error) {
    throw convertParserError(error);
  }
}
