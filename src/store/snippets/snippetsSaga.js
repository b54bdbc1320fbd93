import {call, put, select, takeEvery, takeLatest} from 'redux-saga/effects';
import {i18n} from 'localization/i18n';
import {ROUTES} from 'navigation/routes';
import {destinationRequested} from 'store/layout/layoutSlice';
import {getServices, reportErrors, takeEveryEvent} from 'store/sagaHelpers';
import {selectIsActiveFileEditable} from 'store/tabs/tabsSelectors';
import {AppError} from 'utils/AppError';
import {TO_PAGE} from 'webviews/editor/protocol';
import {
  snippetDeleteRequested,
  snippetInsertRequested,
  snippetsLoaded,
  snippetsRefreshRequested,
} from './snippetsSlice';

function* refreshSnippets() {
  const {loadSnippets, editor} = yield getServices();
  const snippets = yield (yield loadSnippets()).listSnippets();
  editor.page.sendMessage(TO_PAGE.setSnippets, {snippets});
  yield put(snippetsLoaded(snippets));
}

function* insertSnippet({payload: snippet}) {
  const {editor} = yield getServices();
  if (!(yield select(selectIsActiveFileEditable))) {
    throw new AppError('SNIPPET_NEEDS_FILE', 'no editable file is active');
  }
  yield put(destinationRequested({route: ROUTES.editor}));
  editor.page.sendMessage(TO_PAGE.insertSnippet, {snippet});
  editor.focusEditor();
}

function* deleteSnippet({payload: {id, title}}) {
  const {loadSnippets, prompts} = yield getServices();
  const isConfirmed = yield prompts.confirm({
    title: i18n.t('snippets.deleteTitle', {title}),
    message: i18n.t('snippets.deleteMessage'),
    label: i18n.t('common.delete'),
  });
  if (isConfirmed) {
    yield (yield loadSnippets()).deleteSnippet(id);
    yield call(refreshSnippets);
    prompts.showToast(i18n.t('snippets.deleted', {title}));
  }
}

export function* snippetsSaga() {
  const {editor} = yield getServices();
  yield takeEveryEvent(editor.page, 'connected', refreshSnippets);
  yield takeLatest(snippetsRefreshRequested, reportErrors(refreshSnippets));
  yield takeEvery(snippetInsertRequested, reportErrors(insertSnippet));
  yield takeEvery(snippetDeleteRequested, reportErrors(deleteSnippet));
}
