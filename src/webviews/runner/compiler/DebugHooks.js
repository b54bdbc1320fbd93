import {analyze as analyzeScopes} from 'eslint-scope';
import {findEnclosingFunction} from './nodes';

// A larger scope is described once, in a function at its start, and not in each
// hook. That costs a closure per entry, but keeps the code linear in size.
const MAX_INLINE_VARIABLE_COUNT = 12;

const getVariableNames = scope =>
  scope.variables
    .filter(({name, defs}) => defs.length > 0 && name !== 'arguments')
    .map(({name}) => name);

/** Returns the code of `[names, access]`, where `access(index, isWrite, value)` reads or writes a variable. */
function createScopeLiteral(names) {
  const cases = names.map(
    (name, index) => `case ${index}:return __write?${name}=__value:${name};`,
  );
  return `[${JSON.stringify(names)},(__index,__write,__value)=>{switch(__index){${cases.join('')}}}]`;
}

function getScopeKind(scope, statementScope) {
  if (scope.variableScope === statementScope.variableScope) {
    return 'local';
  }
  return scope.block.type === 'Program' ? 'module' : 'closure';
}

/**
 * Generates the code that lets `guest/debugger.js` pause. Before a statement, a
 * hook tests the statement's entry in `__flags`, which is set only for a
 * breakpoint or during a step. `__frame` numbers calls in order of entry.
 */
export class DebugHooks {
  constructor({ast, format, firstStatementId}) {
    this.format = format;
    this.firstStatementId = firstStatementId;
    this.statements = [];
    this.scopeManager = analyzeScopes(ast, {
      ecmaVersion: 2025,
      sourceType: format,
    });
    this.scopeCodes = new Map(
      this.scopeManager.scopes.map((scope, index) => {
        const names = getVariableNames(scope);
        const isShared =
          names.length > MAX_INLINE_VARIABLE_COUNT &&
          ['module', 'function', 'block'].includes(scope.type) &&
          !scope.block.expression;
        const code = names.length > 0 && {
          literal: createScopeLiteral(names),
          functionName: isShared ? `__getScope${index}` : null,
        };
        return [scope, code];
      }),
    );
  }

  listStatements() {
    return this.statements.sort((first, second) => first.start - second.start);
  }

  createFrameDeclaration() {
    return 'var __frame=++__runtime.frameCount;';
  }

  createAsyncExit() {
    return 'finally{__runtime.exitAsyncFrame(__frame)}';
  }

  createProgramPrologue(program) {
    // ES modules run one after another, as if they were one function.
    const frameDeclaration =
      this.format === 'module'
        ? 'var __frame=0;'
        : this.createFrameDeclaration();
    return frameDeclaration + this.createScopeDeclaration(program);
  }

  createScopeDeclaration(node) {
    const code = this.scopeCodes.get(this.scopeManager.acquire(node, true));
    return code?.functionName
      ? `function ${code.functionName}(){return${code.literal}}`
      : '';
  }

  createHook(node, ancestors) {
    const id = this.firstStatementId + this.statements.length;
    this.statements.push({id, line: node.loc.start.line, start: node.start});
    const isAsync = findEnclosingFunction(ancestors)?.async ?? false;
    const scopes = this.createScopeList(node, ancestors);
    const condition =
      node.type === 'DebuggerStatement'
        ? 'true'
        : `__flags[${id}]&&__runtime.shouldPause(${id},__frame)`;
    return `if(${condition})__runtime.pause(__frame,${isAsync},()=>this,${scopes});`;
  }

  /** Returns the code of `[[kind, [names, access]], ...]`, innermost scope first. */
  createScopeList(node, ancestors) {
    const statementScope = this.scopeManager.acquire(
      ancestors.findLast(
        ancestor => ancestor !== node && this.scopeManager.acquire(ancestor),
      ),
      true,
    );
    const entries = [];
    for (let scope = statementScope; scope; scope = scope.upper) {
      const code = this.scopeCodes.get(scope);
      if (code) {
        // A default parameter value cannot see the functions of the body.
        const isInParameters = node.start < scope.block.body?.start;
        const accessor =
          code.functionName && !isInParameters
            ? `${code.functionName}()`
            : code.literal;
        entries.push(`["${getScopeKind(scope, statementScope)}",${accessor}]`);
      }
    }
    return `[${entries.join(',')}]`;
  }
}
