import {configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {readStoredLayout} from './layout/layoutSaga';
import {REDUCERS} from './reducers';
import {rootSaga} from './sagas';
import {readStoredSettings} from './settings/settingsSaga';

/** Creates the store with the state that the first frame needs, and starts the sagas. */
export async function createStore(services) {
  const [settings, layout] = await Promise.all([
    readStoredSettings(services),
    readStoredLayout(services),
  ]);
  const sagaMiddleware = createSagaMiddleware({context: {services}});
  const store = configureStore({
    reducer: REDUCERS,
    preloadedState: {settings, layout},
    // The development checks walk the whole state, which holds lists of thousands of rows.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: false,
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagaMiddleware),
  });
  const rootTask = sagaMiddleware.run(rootSaga);
  return {...store, stopSagas: () => rootTask.cancel()};
}
