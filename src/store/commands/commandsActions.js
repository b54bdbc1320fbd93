import {createAction} from '@reduxjs/toolkit';
import {takeEvery} from 'redux-saga/effects';
import {reportErrors} from 'store/sagaHelpers';

/** The payload is an id of the command table. */
export const commandRequested = createAction('commands/commandRequested');

/** Runs `worker` each time the command `commandId` is requested. */
export function takeCommand(commandId, worker) {
  const matchesCommand = action =>
    commandRequested.match(action) && action.payload === commandId;
  return takeEvery(matchesCommand, reportErrors(worker));
}
