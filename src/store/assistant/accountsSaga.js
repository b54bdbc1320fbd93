import {call, put} from 'redux-saga/effects';
import {getServices} from 'store/sagaHelpers';
import {serializeError} from 'utils/AppError';
import {accountsLoaded, loadFailed} from './assistantSlice';

/** Returns the result of `createAssistant`, whose code loads on first use. */
export function* loadAssistant() {
  const services = yield getServices();
  return yield services.loadAssistant();
}

export function* readAccounts() {
  const {accounts} = yield call(loadAssistant);
  yield put(
    accountsLoaded({
      accounts: yield accounts.listAccounts(),
      selectedProviderId: yield accounts.getSelectedProviderId(),
    }),
  );
}

export function* loadAccounts() {
  try {
    yield call(readAccounts);
  } catch (error) {
    yield put(loadFailed(serializeError(error)));
  }
}

export function* chooseModel({payload: {providerId, model}}) {
  const {accounts} = yield call(loadAssistant);
  yield accounts.selectModel(providerId, model);
  yield call(readAccounts);
}
