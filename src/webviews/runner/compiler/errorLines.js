// QuickJS reports two common errors on the wrong line. These predicates find the
// nodes at which instrumentProgram corrects that.
import {simple as walkNodes} from 'acorn-walk';

/** Returns every name that a `const` or an import declares, in any scope. */
export function findConstantNames(ast) {
  const names = new Set();
  const visitors = {VariablePattern: ({name}) => names.add(name)};
  walkNodes(ast, {
    VariableDeclaration({kind, declarations}) {
      if (kind === 'const') {
        declarations.forEach(({id}) =>
          walkNodes(id, visitors, null, null, 'Pattern'),
        );
      }
    },
    ImportDeclaration: ({specifiers}) =>
      specifiers.forEach(({local}) => names.add(local.name)),
  });
  return names;
}

/** A write to a constant takes the line of the last unreachable statement after it. */
export function mayWriteConstant(node, parent, constantNames) {
  // Only a whole statement can be wrapped without regard to precedence.
  if (parent?.type !== 'ExpressionStatement' && parent?.update !== node) {
    return false;
  }
  return (
    (node.type === 'AssignmentExpression' &&
      constantNames.has(node.left.name)) ||
    (node.type === 'UpdateExpression' && constantNames.has(node.argument.name))
  );
}

/** A failed destructuring takes the line of the previous statement. */
export function hasDestructuring(statement) {
  const {declarations = []} =
    statement.declaration ?? statement.left ?? statement;
  return declarations.some(({id}) => id.type !== 'Identifier');
}
