import {put, select, takeEvery} from 'redux-saga/effects';
import {getServices, takeEveryEvent} from 'store/sagaHelpers';
import {TO_APP} from 'webviews/editor/protocol';
import {commandRequested} from './commandsActions';
import {selectAvailableCommands} from './commandsSelectors';

/** Sends an editor command to the page, and an app command to `useCommandHandler`. */
function* forwardCommand({payload: commandId}) {
  const {editor, events} = yield getServices();
  const command = (yield select(selectAvailableCommands)).find(
    ({id}) => id === commandId,
  );
  if (command?.scope === 'editor') {
    editor.runCommand(commandId);
  } else if (command) {
    events.emit('command', commandId);
  }
}

function* receiveShortcut({commandId}) {
  yield put(commandRequested(commandId));
}

export function* commandsSaga() {
  const {editor} = yield getServices();
  yield takeEvery(commandRequested, forwardCommand);
  yield takeEveryEvent(editor.page, TO_APP.command, receiveShortcut);
}
