import {call, select, takeEvery} from 'redux-saga/effects';
import {UTF_8} from 'services/documents/textCodec';
import {getServices, reportErrors, takeEveryEvent} from 'store/sagaHelpers';
import {TO_PAGE} from 'webviews/editor/protocol';
import {selectGitStatus, selectIsConflicted} from './gitSelectors';
import {statusLoaded} from './gitSlice';

/** Resolves with the staged text in the editor's form (LF, no BOM), or null if there is none to compare. */
async function readBaseText(services, {projectId, path, encoding, isEditable}) {
  if (!isEditable || encoding !== UTF_8) {
    return null;
  }
  const git = await services.loadGit();
  const text = await git.getRepository(projectId).readBaseText(path);
  return text && text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
}

/** Tells the editor page what the shown file is compared with, and whether it has a conflict. */
export function* editorMarksSaga() {
  const services = yield getServices();
  const {editor} = services;
  let sentState = null;

  function* sendGitState() {
    const textDocument = editor.activeDocument;
    if (!textDocument) {
      return;
    }
    const hasRepository = (yield select(selectGitStatus)) !== null;
    const baseText = hasRepository
      ? yield readBaseText(services, textDocument)
      : null;
    // The Accept buttons edit the text, and saving a read-only document would corrupt its bytes.
    const isConflicted =
      textDocument.isEditable &&
      (yield select(selectIsConflicted, textDocument.path));
    const gitState = {
      documentId: textDocument.id,
      baseText: isConflicted ? null : baseText,
      isConflicted,
    };
    if (Object.keys(gitState).some(key => gitState[key] !== sentState?.[key])) {
      sentState = gitState;
      editor.page.sendMessage(TO_PAGE.setGitState, gitState);
    }
  }

  yield takeEvery(statusLoaded, reportErrors(sendGitState));
  yield takeEveryEvent(editor, 'documentShown', function* resendGitState() {
    sentState = null;
    yield call(sendGitState);
  });
}
