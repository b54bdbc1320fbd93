import {ensureSyntaxTree, syntaxTree} from '@codemirror/language';

const PARSE_TIMEOUT_MS = 1000;
const MAX_NAME_LENGTH = 120;

// The declarations of the Lezer grammars, by node name.
const KIND_PATTERNS = {
  function:
    /^(Function(Declaration|Definition|Decl|Item)|Method(Declaration|Decl)|ConstructorDeclaration)$/,
  type: /^(Class(Declaration|Definition|Specifier)|(Interface|Enum|TypeAlias|Namespace)Declaration|(Struct|Enum|Trait)Item|TypeSpec)$/,
  heading: /^(ATX|Setext)Heading\d$/,
  rule: /^RuleSet$/,
};
const NAME_NODE_PATTERN =
  /^(\w*Definition|\w*Identifier|VariableName|DefName|FieldName|Name|FunctionDeclarator)$/;
// Stream modes have only tokens, so a name counts if it follows a declaring keyword.
const NAME_TOKEN_PATTERN = /^(variableName|typeName|propertyName)/;
const DECLARING_KEYWORD_PATTERN =
  /\b(?:(func|function|fun|fn|def|sub)|class|struct|enum|protocol|extension|interface|module|trait) $/;
const MAX_KEYWORD_LENGTH = 12;

const TOP_LEVEL_PATHS = {
  VariableDefinition: [
    ['Script', 'VariableDeclaration'],
    ['ExportDeclaration', 'VariableDeclaration'],
  ],
  PropertyName: [['JsonText', 'Object', 'Property']],
  Key: [['Document', 'BlockMapping', 'Pair']],
};

function findNameNode(node) {
  let child = node.firstChild;
  while (child && !NAME_NODE_PATTERN.test(child.name)) {
    child = child.nextSibling;
  }
  return child?.name === 'FunctionDeclarator' ? child.firstChild : child;
}

/** Returns `{kind, from, to}` if the node declares a symbol; the range is that of its name. */
function readSymbol(nodeRef, doc) {
  const {name, from, to} = nodeRef;
  if (NAME_TOKEN_PATTERN.test(name)) {
    const match = DECLARING_KEYWORD_PATTERN.exec(
      doc.sliceString(Math.max(0, from - MAX_KEYWORD_LENGTH), from),
    );
    return match && {kind: match[1] ? 'function' : 'type', from, to};
  }
  if (TOP_LEVEL_PATHS[name]?.some(path => nodeRef.matchContext(path))) {
    return {kind: 'variable', from, to};
  }
  const kind = Object.keys(KIND_PATTERNS).find(key =>
    KIND_PATTERNS[key].test(name),
  );
  if (kind === 'heading') {
    return {kind, from, to};
  }
  if (kind === 'rule') {
    return {kind, from, to: nodeRef.node.lastChild.from};
  }
  const nameNode = kind && findNameNode(nodeRef.node);
  return nameNode && {kind, from: nameNode.from, to: nameNode.to};
}

/** Returns the `{name, kind, line, column}` of each declaration or heading in the document. */
export function listSymbols(state) {
  const {doc} = state;
  const tree =
    ensureSyntaxTree(state, doc.length, PARSE_TIMEOUT_MS) ?? syntaxTree(state);
  const symbols = [];
  tree.iterate({
    enter(nodeRef) {
      const symbol = readSymbol(nodeRef, doc);
      if (symbol) {
        const line = doc.lineAt(symbol.from);
        const text = doc.sliceString(
          symbol.from,
          Math.min(symbol.to, line.to, symbol.from + MAX_NAME_LENGTH),
        );
        const name = text.replace(/^#+ |^"|"$/g, '').trim();
        symbols.push({
          name,
          kind: symbol.kind,
          line: line.number,
          column: symbol.from - line.from + 1,
        });
      }
    },
  });
  return symbols;
}
