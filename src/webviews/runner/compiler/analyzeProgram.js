import {ancestor as walkNodes} from 'acorn-walk';

/** Returns the value of a string literal or a template without substitutions, or null. */
function getStaticString(node) {
  if (node?.type === 'TemplateLiteral' && node.expressions.length === 0) {
    return node.quasis[0].value.cooked;
  }
  return typeof node?.value === 'string' ? node.value : null;
}

function getImportedName(specifier) {
  if (specifier.type === 'ImportNamespaceSpecifier') {
    return '*';
  }
  if (specifier.type === 'ImportDefaultSpecifier') {
    return 'default';
  }
  const {name, value} = specifier.imported ?? specifier.local;
  return name ?? value;
}

/** Matches the use of `node` in `new node()`, `node.name` and `value instanceof node`. */
const isDirectUse = (node, parent) =>
  parent.callee === node ||
  parent.object === node ||
  parent.operator === 'instanceof';

/**
 * Returns `{dependencies, hasDebuggerStatement, hasComputedImport, aliasesPromise}`.
 * A dependency is `{kind, specifier, line, names}`, where `kind` is "static",
 * "dynamic" or "require". `aliasesPromise` also covers a subclass.
 */
export function analyzeProgram(ast) {
  const analysis = {
    dependencies: [],
    hasDebuggerStatement: false,
    hasComputedImport: false,
    aliasesPromise: false,
  };

  function addDependency(kind, sourceNode, names = []) {
    const specifier = getStaticString(sourceNode);
    if (specifier !== null) {
      const {line} = sourceNode.loc.start;
      analysis.dependencies.push({kind, specifier, line, names});
    }
  }

  const addStaticDependency = ({source, specifiers = []}) =>
    addDependency('static', source, specifiers.map(getImportedName));

  walkNodes(ast, {
    ImportDeclaration: addStaticDependency,
    ExportNamedDeclaration: addStaticDependency,
    ExportAllDeclaration: addStaticDependency,
    ImportExpression({source}) {
      addDependency('dynamic', source);
      analysis.hasComputedImport ||= getStaticString(source) === null;
    },
    CallExpression({callee, arguments: [firstArgument]}) {
      if (callee.name === 'require') {
        addDependency('require', firstArgument);
      }
    },
    Identifier(node, ancestors) {
      analysis.aliasesPromise ||=
        node.name === 'Promise' && !isDirectUse(node, ancestors.at(-2));
    },
    MemberExpression({property}) {
      analysis.aliasesPromise ||= property.name === 'Promise';
    },
    DebuggerStatement() {
      analysis.hasDebuggerStatement = true;
    },
  });
  return analysis;
}
