import {parse} from 'acorn';
import {convertParserError, createSyntaxError} from './LoadError';

function tryParse(source, sourceType) {
  try {
    const ast = parse(source, {
      sourceType,
      ecmaVersion: 2025,
      locations: true,
      ranges: true,
      preserveParens: true,
    });
    return {ast, format: sourceType};
  } catch (error) {
    if (!(error instanceof SyntaxError)) {
      throw error;
    }
    return {error};
  }
}

/**
 * Returns `{ast, format}`, where `format` is "module" or "commonjs". Without a
 * `declaredFormat`, `source` is CommonJS unless it needs module syntax, as in Node.
 */
export function parseProgram(source, declaredFormat) {
  const errors = [];
  for (const format of declaredFormat
    ? [declaredFormat]
    : ['commonjs', 'module']) {
    const result = tryParse(source, format);
    if (result.ast) {
      return result;
    }
    errors.push(result.error);
  }
  // The format that parsed further is the one that the author meant.
  const [error] = errors.sort((first, second) => second.pos - first.pos);
  if (source[error.pos] === '@') {
    throw createSyntaxError('Decorators are not supported', error.loc.line);
  }
  throw convertParserError(error);
}
