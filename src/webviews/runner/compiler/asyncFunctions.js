// instrumentProgram puts the body of an async function in a `try` block, to see
// its rejection. These functions find what that block would change or miss.
import {full as walkAll, recursive as walkSelectively} from 'acorn-walk';

/** Returns the names that `var` declares in a function's `body`, and its function declarations at any depth. */
function findHoistedDeclarations(body) {
  const variableNames = new Set();
  const functionNames = new Set();
  const skipNode = () => {};
  walkSelectively(body, null, {
    Expression: skipNode,
    ClassDeclaration: skipNode,
    FunctionDeclaration: ({id}) => functionNames.add(id.name),
    VariablePattern: ({name}) => variableNames.add(name),
    CatchClause: (clause, state, visit) => visit(clause.body, state),
    VariableDeclaration({kind, declarations}, state, visit) {
      if (kind === 'var') {
        declarations.forEach(({id}) => visit(id, state, 'Pattern'));
      }
    },
  });
  return {variableNames, functionNames};
}

const listFunctionDeclarations = ({body, expression}) =>
  expression
    ? []
    : body.body.filter(({type}) => type === 'FunctionDeclaration');

/**
 * Returns the function declarations in the body of `functionNode` that share their
 * name with another one or with a `var`. A function body allows that; a block does not.
 */
export function findRedeclaredFunctions(functionNode) {
  const declarations = listFunctionDeclarations(functionNode);
  if (declarations.length === 0) {
    return [];
  }
  const {variableNames} = findHoistedDeclarations(functionNode.body);
  const seenNames = new Set();
  const redeclaredNames = new Set(variableNames);
  for (const {id} of declarations) {
    (seenNames.has(id.name) ? redeclaredNames : seenNames).add(id.name);
  }
  return declarations.filter(({id}) => redeclaredNames.has(id.name));
}

function canParameterThrow({type, left, right, argument}) {
  if (type === 'AssignmentPattern') {
    return canParameterThrow(left) || right.type !== 'Literal';
  }
  return type === 'RestElement'
    ? canParameterThrow(argument)
    : type !== 'Identifier';
}

/**
 * Returns whether the parameters of an async function can reject its promise, and
 * mean the same inside its body. Those of a generator throw at the call.
 */
export function shouldMoveParameters({params, body, generator, expression}) {
  if (generator || !params.some(canParameterThrow)) {
    return false;
  }
  if (expression) {
    return true;
  }
  const {variableNames, functionNames} = findHoistedDeclarations(body);
  let isShadowed = false;
  function checkName({name}) {
    isShadowed ||= variableNames.has(name) || functionNames.has(name);
  }
  params.forEach(parameter =>
    walkAll(parameter, checkName, null, null, 'Pattern'),
  );
  return !isShadowed;
}

/** Returns a list of plain parameters that takes any arguments and has the `length` of `params`. */
export function createForwardingParameters(params) {
  const optionalIndex = params.findIndex(({type}) =>
    ['AssignmentPattern', 'RestElement'].includes(type),
  );
  const names = params
    .slice(0, optionalIndex === -1 ? params.length : optionalIndex)
    .map((parameter, index) => `__argument${index}`);
  return [...names, '...__otherArguments'].join(',');
}
