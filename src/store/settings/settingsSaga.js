import {put, select, takeEvery} from 'redux-saga/effects';
import {
  DEFAULT_SETTINGS,
  pickValidSettings,
} from 'services/settings/settingsSchema';
import {takeCommand} from 'store/commands/commandsActions';
import {getServices, reportErrors, takeEveryEvent} from 'store/sagaHelpers';
import {TO_APP} from 'webviews/editor/protocol';
import {selectSettings} from './settingsSelectors';
import {settingsChanged} from './settingsSlice';

const PREFERENCE_KEY = 'settings';

export async function readStoredSettings({preferences}) {
  return {
    ...DEFAULT_SETTINGS,
    ...pickValidSettings(await preferences.getValue(PREFERENCE_KEY, {})),
  };
}

function* applySettings({payload: changes}) {
  const {documents, preferences} = yield getServices();
  const settings = yield select(selectSettings);
  documents.isAutosaveEnabled = settings.autosave;
  yield preferences.setValue(PREFERENCE_KEY, settings);
  if (changes.autosave) {
    yield documents.persistDocuments();
  }
}

function* changeFontSize(difference) {
  const {fontSize} = yield select(selectSettings);
  yield put(settingsChanged({fontSize: fontSize + difference}));
}

function* toggleWordWrap() {
  const {wordWrap} = yield select(selectSettings);
  yield put(settingsChanged({wordWrap: !wordWrap}));
}

function* applyPinch({fontSize}) {
  yield put(settingsChanged({fontSize}));
}

export function* settingsSaga() {
  const {documents, editor} = yield getServices();
  documents.isAutosaveEnabled = (yield select(selectSettings)).autosave;

  yield takeEvery(settingsChanged, reportErrors(applySettings));
  yield takeEveryEvent(editor.page, TO_APP.fontSize, applyPinch);
  yield takeCommand('increaseFontSize', () => changeFontSize(1));
  yield takeCommand('decreaseFontSize', () => changeFontSize(-1));
  yield takeCommand('toggleWordWrap', toggleWordWrap);
}
