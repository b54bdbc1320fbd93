import {getErrorMessage} from 'localization/i18n';
import {TO_APP, TO_PAGE} from 'webviews/editor/protocol';
import {mapRunMark} from './mapLineThroughEdit';
import {isRunnablePath} from './runnableFiles';

function createRunMark({pause, failure}) {
  const [frame] = (pause ?? failure)?.frames ?? [];
  if (!frame) {
    return null;
  }
  const {path, line} = frame;
  return pause
    ? {
        kind: 'paused',
        path,
        line,
        variables: pause.scopes.flatMap(scope => scope.variables),
      }
    : {
        kind: 'error',
        path,
        line,
        message: getErrorMessage(failure).split('\n')[0],
      };
}

/** Shows breakpoints and the paused or failed line in the editor page, and takes its gutter taps. */
export class DebugMarks {
  runMarksByProjectId = new Map();

  constructor({editor, breakpoints, events}) {
    this.editor = editor;
    this.breakpoints = breakpoints;

    editor.page.on(TO_APP.toggleBreakpoint, message =>
      this.toggleBreakpoint(message).catch(console.error),
    );
    editor.on('documentShown', ({projectId}) =>
      breakpoints
        .loadProject(projectId)
        .then(() => this.sendMarks(), console.error),
    );
    editor.on('edited', edit => this.followEdit(edit));
    breakpoints.on('changed', () => this.sendMarks());
    events.on('runChanged', status => {
      this.runMarksByProjectId.set(status.projectId, createRunMark(status));
      this.sendMarks();
    });
  }

  async toggleBreakpoint({documentId, line}) {
    const {id, projectId, path} = this.editor.activeDocument ?? {};
    if (id === documentId && isRunnablePath(path)) {
      await this.breakpoints.toggleBreakpoint(projectId, {path, line});
    }
  }

  followEdit({textDocument: {projectId, path, text}, changeSet, previousText}) {
    const runMark = this.runMarksByProjectId.get(projectId);
    if (runMark?.path === path) {
      this.runMarksByProjectId.set(
        projectId,
        mapRunMark(runMark, {changeSet, previousText, text}),
      );
    }
  }

  sendMarks() {
    if (!this.editor.activeDocument) {
      return;
    }
    const {id: documentId, projectId, path} = this.editor.activeDocument;
    const runMark = this.runMarksByProjectId.get(projectId);
    this.editor.page.sendMessage(TO_PAGE.setDebugMarks, {
      documentId,
      breakpoints: this.breakpoints
        .listBreakpoints(projectId)
        .filter(breakpoint => breakpoint.path === path),
      runMark: runMark?.path === path ? runMark : null,
    });
  }
}
