import {simple as walkNodes} from 'acorn-walk';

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

/**
 * Returns `{dependencies, hasDebuggerStatement, hasComputedImport}`. A dependency is
 * `{kind, specifier, line, names}`, where `kind` is "static", "dynamic" or "require".
 */
export function analyzeProgram(ast) {
  const analysis = {
    dependencies: [],
    hasDebuggerStatement: false,
    hasComputedImport: false,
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
    DebuggerStatement() {
      analysis.hasDebuggerStatement = true;
    },
  });
  return analysis;
}
