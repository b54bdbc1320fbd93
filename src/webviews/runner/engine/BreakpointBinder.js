const isPackagePath = path => path.split('/').includes('node_modules');

/** Maps line breakpoints to the ids of the statements that pause for them. */
export class BreakpointBinder {
  constructor(graph, breakpoints) {
    this.graph = graph;
    // An edit during a run moves a breakpoint's line, but not the running code.
    this.firstLinesById = new Map();
    this.boundStatementCount = null;
    this.setBreakpoints(breakpoints);
  }

  setBreakpoints(breakpoints) {
    this.breakpoints = breakpoints;
    this.boundStatementCount = null;
    for (const {id, line} of breakpoints) {
      this.firstLinesById.set(id, this.firstLinesById.get(id) ?? line);
    }
  }

  /** Returns whether the loaded program can reach a breakpoint or `debugger` statement. */
  canPause() {
    return this.graph
      .listModules()
      .some(
        ({path, hasDebuggerStatement, hasComputedImport}) =>
          this.hasBreakpoint(path) ||
          (hasDebuggerStatement && !isPackagePath(path)) ||
          (hasComputedImport && this.breakpoints.length > 0),
      );
  }

  /** Stepping skips packages, except for files that have a breakpoint. */
  shouldInsertHooks(path) {
    return !isPackagePath(path) || this.hasBreakpoint(path);
  }

  hasBreakpoint(path) {
    return this.breakpoints.some(breakpoint => breakpoint.path === path);
  }

  /** Returns `{statementCount, statementIds}`, or null if neither changed since the last call. */
  takeChanges() {
    const {statementCount} = this.graph;
    if (statementCount === this.boundStatementCount) {
      return null;
    }
    this.boundStatementCount = statementCount;
    const statementIds = this.breakpoints
      .map(({id, path}) =>
        this.graph
          .getStatements(path)
          .find(({line}) => line >= this.firstLinesById.get(id)),
      )
      .filter(Boolean)
      .map(statement => statement.id);
    return {statementCount, statementIds};
  }
}
