import {
  forEachDiagnostic,
  linter,
  setDiagnosticsEffect,
} from '@codemirror/lint';
import {EditorView} from '@codemirror/view';
import {getLanguageById} from 'languages/languages';
import {getTextPosition} from 'services/documents/textPositions';
import {documentOptions} from '../documentOptions';
import {TO_APP} from '../protocol';
import {createProblemTheme, problemGutter} from './problemGutter';
import {SyntaxChecker} from './SyntaxChecker';
import workerSource from './worker.js?bundle';

const CHECK_DELAY_MS = 600;

function createWorker() {
  const blob = new Blob([workerSource], {type: 'text/javascript'});
  return new Worker(URL.createObjectURL(blob));
}

function createLinter() {
  const checker = new SyntaxChecker(createWorker);
  const findDiagnostics = async ({state}) => {
    const {languageId, path} = state.facet(documentOptions);
    if (!getLanguageById(languageId).isChecked) {
      return [];
    }
    const problems = await checker.checkDocument({
      doc: state.doc,
      languageId,
      path,
    });
    return problems.map(problem => ({...problem, severity: 'error'}));
  };

  return linter(findDiagnostics, {
    delay: CHECK_DELAY_MS,
    needsRefresh: ({startState, state}) =>
      startState.facet(documentOptions) !== state.facet(documentOptions),
    // The app shows the message for the cursor's line; a tooltip would cover the code.
    tooltipFilter: () => null,
  });
}

function listProblems(state) {
  const problems = [];
  forEachDiagnostic(state, ({message}, from) =>
    problems.push({...getTextPosition(state.doc, from), message}),
  );
  return problems;
}

const hasCheckResult = ({effects}) =>
  effects.some(effect => effect.is(setDiagnosticsEffect));

function createReporter(page) {
  let reportedKey = null;

  return EditorView.updateListener.of(({state, transactions}) => {
    const {documentId, path} = state.facet(documentOptions);
    const problems = listProblems(state);
    // Columns shift with each keystroke, so only a new check reports them.
    const key = [documentId, path, ...problems.map(({line}) => line)].join();
    if (
      key !== reportedKey ||
      (problems.length > 0 && transactions.some(hasCheckResult))
    ) {
      reportedKey = key;
      page.postToApp({type: TO_APP.problems, path, problems});
    }
  });
}

export const diagnosticsFeature = page => ({
  extension: [createLinter(), problemGutter, createReporter(page)],
  createThemedExtension: ({colors}) => createProblemTheme(colors),
});
