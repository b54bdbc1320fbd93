const FUNCTION_TYPES = [
  'FunctionDeclaration',
  'FunctionExpression',
  'ArrowFunctionExpression',
];
const LIST_PARENT_TYPES = [
  'Program',
  'BlockStatement',
  'StaticBlock',
  'SwitchCase',
];
const EXECUTABLE_TYPE_PATTERN =
  /^(?!Block|Empty).+Statement$|^(Variable|Class)Declaration$/;

export const isFunction = node => FUNCTION_TYPES.includes(node.type);

export const findEnclosingFunction = ancestors =>
  ancestors.findLast(isFunction) ?? null;

export const isTopLevelCall = (node, parent) =>
  node.type === 'ExpressionStatement' &&
  node.expression.type === 'CallExpression' &&
  parent.type === 'Program';

/** A call that wraps such a node would itself become the callee of `new`. */
export const startsConstructorCallee = (node, ancestors) =>
  ancestors.some(
    ({type, callee}) => type === 'NewExpression' && callee.start === node.start,
  );

/** Matches `error.stack` and `new Error().stack`, except as the callee of `new`. */
export const isStackAccess = (node, ancestors) =>
  node.type === 'MemberExpression' &&
  !node.computed &&
  node.property.name === 'stack' &&
  ['Identifier', 'NewExpression'].includes(node.object.type) &&
  !startsConstructorCallee(node, ancestors);

function isExecutable(node) {
  if (node.type.startsWith('Export')) {
    return Boolean(node.declaration) && !isFunction(node.declaration);
  }
  return EXECUTABLE_TYPE_PATTERN.test(node.type) && !node.directive;
}

/**
 * Returns "listItem" or "bareBody" (a body without braces) for a statement at
 * which the program can pause, and null for any other node.
 */
export function getStatementRole(node, parent) {
  // A label must stay next to its loop, so the hook goes before the label.
  if (!isExecutable(node) || parent.type === 'LabeledStatement') {
    return null;
  }
  if (LIST_PARENT_TYPES.includes(parent.type)) {
    return 'listItem';
  }
  const bodies = [parent.body, parent.consequent, parent.alternate];
  return bodies.includes(node) ? 'bareBody' : null;
}

/** Returns the last of the consecutive labels that include the target of `continueNode`. */
export function findInnermostLabel(continueNode, ancestors) {
  let statement = ancestors.findLast(
    ({type, label}) =>
      type === 'LabeledStatement' && label.name === continueNode.label.name,
  );
  while (statement.body.type === 'LabeledStatement') {
    statement = statement.body;
  }
  return statement.label.name;
}
