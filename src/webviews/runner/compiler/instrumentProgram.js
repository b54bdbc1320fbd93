import {fullAncestor as walkWithAncestors} from 'acorn-walk';
import MagicString from 'magic-string';
import {
  createForwardingParameters,
  findRedeclaredFunctions,
  shouldMoveParameters,
} from './asyncFunctions';
import {DebugHooks} from './DebugHooks';
import {
  findConstantNames,
  hasDestructuring,
  mayWriteConstant,
} from './errorLines';
import {markInsertion, markRemoval} from './insertionMarkers';
import {
  findEnclosingFunction,
  findInnermostLabel,
  getStatementRole,
  isFunction,
  isStackAccess,
  isTopLevelCall,
  startsConstructorCallee,
} from './nodes';

/**
 * Inserts the calls that the guest runtime relies on, without moving any line.
 * Nodes are visited after their children, so each insertion wraps the earlier ones.
 */
class Instrumenter {
  constructor({path, source, ast, hooks, mayAliasPromise}) {
    this.constantNames = findConstantNames(ast);
    this.path = path;
    this.output = new MagicString(source);
    this.hooks = hooks;
    this.mayAliasPromise = mayAliasPromise;
    this.usesImportMeta = false;
  }

  wrapNode({start, end}, prefix, suffix = '') {
    this.output.prependRight(start, markInsertion(prefix));
    this.output.appendLeft(end, markInsertion(suffix));
  }

  replaceRange({start, end}, code) {
    const removedCode = this.output.original.slice(start, end);
    this.output.update(
      start,
      end,
      markInsertion(code) + markRemoval(removedCode),
    );
  }

  /** Inserts `code` at the start of a program or block, after its directives. */
  insertPrologue(block, code) {
    const lastDirective = block.body.findLast(({directive}) => directive);
    const blockStart = block.type === 'Program' ? 0 : block.start + 1;
    this.output.appendLeft(
      lastDirective?.end ?? blockStart,
      markInsertion(code && `;${code}`),
    );
  }

  visitNode(node, ancestors) {
    this.insertRuntimeCalls(node, ancestors);
    if (isFunction(node)) {
      this.instrumentFunction(node, ancestors);
    } else if (node.type === 'Program') {
      this.insertPrologue(node, this.hooks?.createProgramPrologue(node) ?? '');
    } else if (node.type === 'BlockStatement') {
      this.insertPrologue(node, this.hooks?.createScopeDeclaration(node) ?? '');
    } else {
      this.instrumentStatement(node, ancestors);
    }
  }

  insertRuntimeCalls(node, ancestors) {
    if (node.type === 'ThrowStatement') {
      this.wrapNode(node.argument, '__runtime.recordThrow((', '))');
    } else if (node.type === 'NewExpression') {
      this.instrumentConstruction(node, ancestors);
    } else if (node.type === 'ReturnStatement' && node.argument) {
      this.trackResult(findEnclosingFunction(ancestors), node.argument);
    } else if (isTopLevelCall(node, ancestors.at(-2))) {
      this.wrapNode(node.expression, '__runtime.trackCallResult(', ')');
    } else if (mayWriteConstant(node, ancestors.at(-2), this.constantNames)) {
      // The branch keeps the code after the write reachable.
      this.wrapNode(node, '__runtime&&(', ')');
    } else if (isStackAccess(node, ancestors)) {
      this.wrapNode(node.object, '__runtime.addStackHeading(', ')');
    } else if (node.type === 'ImportExpression') {
      const location = `${JSON.stringify(this.path)},${node.loc.start.line},`;
      this.wrapNode(node.source, location);
      this.wrapNode(node, '__runtime.');
    } else if (node.type === 'ContinueStatement' && node.label) {
      // QuickJS continues a loop only by the label next to it.
      this.replaceRange(node.label, findInnermostLabel(node, ancestors));
    } else if (node.type === 'MetaProperty') {
      this.usesImportMeta ||= node.meta.name === 'import';
    } else if (node.attributes?.length > 0) {
      // The file extension decides the module type, so attributes are dropped.
      this.removeAttributes(node);
    }
  }

  instrumentConstruction(node, ancestors) {
    if (this.mayCreatePromise(node)) {
      this.wrapNode(node, '__runtime.trackPromise(', ')');
    }
    // QuickJS also parses `new new Factory()()` as `new (new Factory()())`.
    if (startsConstructorCallee(node, ancestors)) {
      this.wrapNode(node, '(', ')');
    }
  }

  /** Tracking every `new` costs time, so it is done only where a promise can have another name. */
  mayCreatePromise({callee}) {
    return (
      // Inspecting a proxy would run its traps.
      (this.mayAliasPromise && callee.name !== 'Proxy') ||
      callee.name === 'Promise' ||
      callee.property?.name === 'constructor'
    );
  }

  removeAttributes({source, end, loc}) {
    const lineBreaks = '\n'.repeat(loc.end.line - source.loc.end.line);
    this.output.update(source.end, end, `;${lineBreaks}`);
  }

  trackResult(functionNode, resultNode) {
    if (functionNode?.async && !functionNode.generator) {
      this.wrapNode(resultNode, '__runtime.trackAsyncResult((', '))');
    }
  }

  instrumentFunction(node, ancestors) {
    if (!node.async && !this.hooks) {
      return;
    }
    let entryCode = this.hooks?.createFrameDeclaration() ?? '';
    let exitCode = '';
    let declarations = this.hooks?.createScopeDeclaration(node) ?? '';
    if (node.async) {
      entryCode += 'try{';
      exitCode =
        '}catch(__error){throw __runtime.trackAsyncThrow(__error)}' +
        (this.hooks?.createAsyncExit() ?? '');
      declarations += findRedeclaredFunctions(node)
        .map(declaration => this.convertToVariable(declaration))
        .join('');
    }

    if (node.async && shouldMoveParameters(node)) {
      this.wrapBody(node, ancestors, declarations, '');
      this.moveParameters(node, entryCode, exitCode);
    } else {
      this.wrapBody(node, ancestors, entryCode + declarations, exitCode);
    }
  }

  /** Makes the body of a function a block that starts with `prologue` and ends with `epilogue`. */
  wrapBody(node, ancestors, prologue, epilogue) {
    if (node.expression) {
      const hook = this.hooks?.createHook(node.body, ancestors) ?? '';
      this.trackResult(node, node.body);
      this.wrapNode(node.body, `{${prologue}${hook}return `, `${epilogue}}`);
    } else {
      this.insertPrologue(node.body, prologue);
      this.output.prependRight(node.body.end - 1, markInsertion(epilogue));
    }
  }

  /** Turns `(params) {body}` into `(arguments) {entryCode let [params] = [arguments]; {body} exitCode}`. */
  moveParameters({type, params, body, end}, entryCode, exitCode) {
    const argumentList = createForwardingParameters(params);
    const arrow = type === 'ArrowFunctionExpression' ? '=>' : '';
    // Reading any variable makes QuickJS record the line.
    this.wrapNode(
      {start: params[0].start, end},
      `${argumentList})${arrow}{${entryCode}__runtime;let[`,
      `${exitCode}}`,
    );
    this.replaceRange(
      {start: params.at(-1).end, end: body.start},
      `]=[${argumentList}];`,
    );
  }

  /** Wraps a function declaration in a hoisted getter, and returns the `var` that takes its name. */
  convertToVariable(declaration) {
    const {id, start} = declaration;
    const getterName = `__getFunction${start}`;
    // The property names the function, without the binding of a named function expression.
    this.replaceRange(id, '');
    this.wrapNode(
      declaration,
      `function ${getterName}(){return{${id.name}:`,
      `}.${id.name}}`,
    );
    return `var ${id.name}=${getterName}();`;
  }

  instrumentStatement(node, ancestors) {
    const role = getStatementRole(node, ancestors.at(-2));
    if (!role) {
      return;
    }
    // Reading any variable makes QuickJS record the line.
    const prefix =
      this.hooks?.createHook(node, ancestors) ??
      (hasDestructuring(node) ? '__runtime;' : '');
    if (role === 'bareBody' && prefix !== '') {
      this.wrapNode(node, `{${prefix}`, '}');
    } else {
      this.wrapNode(node, prefix);
    }
  }
}

/** Returns `{code, statements, usesImportMeta}`. With `hasHooks`, the code can pause at each of `statements`. */
export function instrumentProgram(module) {
  const hooks = module.hasHooks ? new DebugHooks(module) : null;
  const instrumenter = new Instrumenter({...module, hooks});
  walkWithAncestors(module.ast, (node, state, ancestors) =>
    instrumenter.visitNode(node, ancestors),
  );
  return {
    code: instrumenter.output.toString(),
    statements: hooks?.listStatements() ?? [],
    usesImportMeta: instrumenter.usesImportMeta,
  };
}
