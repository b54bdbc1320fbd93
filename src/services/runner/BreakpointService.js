import EventEmitter from 'eventemitter3';
import {createId} from 'utils/createId';
import {getMovedPath, isSameOrDescendant} from 'utils/paths';
import {mapBreakpoints} from './mapLineThroughEdit';

const compareBreakpoints = (first, second) =>
  first.path.localeCompare(second.path) || first.line - second.line;

/** Sorts `breakpoints`, and keeps one of those that an edit has moved onto the same line. */
function normalizeBreakpoints(breakpoints) {
  const entries = breakpoints.map(breakpoint => [
    `${breakpoint.line} ${breakpoint.path}`,
    breakpoint,
  ]);
  return [...new Map(entries).values()].sort(compareBreakpoints);
}

/**
 * The stored breakpoints, each `{id, path, line, enabled}`. They follow edits,
 * renames and deletions. It emits "changed" with `{projectId, breakpoints}`.
 */
export class BreakpointService extends EventEmitter {
  breakpointsByProjectId = new Map();

  constructor({database, editor, events}) {
    super();
    this.database = database;
    editor.on('edited', edit => this.followEdit(edit).catch(console.error));
    events.on('filesChanged', change =>
      this.followFilesChange(change).catch(console.error),
    );
  }

  async loadProject(projectId) {
    if (this.breakpointsByProjectId.has(projectId)) {
      return;
    }
    const rows = await this.database.getAll(
      'SELECT id, path, line, enabled FROM breakpoints WHERE projectId = ?',
      [projectId],
    );
    if (!this.breakpointsByProjectId.has(projectId)) {
      this.publishBreakpoints(
        projectId,
        rows.map(row => ({...row, enabled: Boolean(row.enabled)})),
      );
    }
  }

  /** Returns the breakpoints of a project that `loadProject` has loaded. */
  listBreakpoints(projectId) {
    return this.breakpointsByProjectId.get(projectId) ?? [];
  }

  toggleBreakpoint(projectId, {path, line}) {
    return this.updateBreakpoints(projectId, breakpoints => {
      const others = breakpoints.filter(
        breakpoint => breakpoint.path !== path || breakpoint.line !== line,
      );
      return others.length < breakpoints.length
        ? others
        : [...others, {id: createId(), path, line, enabled: true}];
    });
  }

  setEnabled(projectId, breakpointId, enabled) {
    return this.updateBreakpoints(projectId, breakpoints =>
      breakpoints.map(breakpoint =>
        breakpoint.id === breakpointId ? {...breakpoint, enabled} : breakpoint,
      ),
    );
  }

  removeAllBreakpoints(projectId) {
    return this.updateBreakpoints(projectId, () => []);
  }

  followEdit({textDocument: {projectId, path, text}, changeSet, previousText}) {
    const edit = {changeSet, previousText, text};
    return this.updateBreakpoints(projectId, breakpoints =>
      breakpoints.flatMap(breakpoint =>
        breakpoint.path === path
          ? mapBreakpoints([breakpoint], edit)
          : breakpoint,
      ),
    );
  }

  async followFilesChange({projectId, type, path, previousPath}) {
    if (type === 'moved') {
      await this.updateBreakpoints(projectId, breakpoints =>
        breakpoints.map(breakpoint => ({
          ...breakpoint,
          path: getMovedPath(breakpoint.path, previousPath, path),
        })),
      );
    } else if (type === 'deleted') {
      await this.updateBreakpoints(projectId, breakpoints =>
        breakpoints.filter(
          breakpoint => !isSameOrDescendant(breakpoint.path, path),
        ),
      );
    }
  }

  async updateBreakpoints(projectId, getUpdatedBreakpoints) {
    await this.loadProject(projectId);
    const previousBreakpoints = this.listBreakpoints(projectId);
    const breakpoints = getUpdatedBreakpoints(previousBreakpoints);
    if (JSON.stringify(breakpoints) === JSON.stringify(previousBreakpoints)) {
      return;
    }
    this.publishBreakpoints(projectId, breakpoints);
    await this.database.runTransaction([
      ['DELETE FROM breakpoints WHERE projectId = ?', [projectId]],
      ...this.listBreakpoints(projectId).map(({id, path, line, enabled}) => [
        'INSERT INTO breakpoints (id, projectId, path, line, enabled) VALUES (?, ?, ?, ?, ?)',
        [id, projectId, path, line, Number(enabled)],
      ]),
    ]);
  }

  publishBreakpoints(projectId, unsortedBreakpoints) {
    const breakpoints = normalizeBreakpoints(unsortedBreakpoints);
    this.breakpointsByProjectId.set(projectId, breakpoints);
    this.emit('changed', {projectId, breakpoints});
  }
}
