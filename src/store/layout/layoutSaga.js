import {debounce, put, select} from 'redux-saga/effects';
import {ROUTES} from 'navigation/routes';
import {takeCommand} from 'store/commands/commandsActions';
import {getServices, reportErrors} from 'store/sagaHelpers';
import {selectPaneSizes} from './layoutSelectors';
import {
  destinationRequested,
  INITIAL_LAYOUT,
  paneResized,
  previewToggled,
} from './layoutSlice';

const PREFERENCE_KEY = 'paneSizes';
const SAVE_DELAY_MS = 300;

export async function readStoredLayout({preferences}) {
  return {
    ...INITIAL_LAYOUT,
    sizes: await preferences.getValue(PREFERENCE_KEY, INITIAL_LAYOUT.sizes),
  };
}

function* savePaneSizes() {
  const {preferences} = yield getServices();
  yield preferences.setValue(PREFERENCE_KEY, yield select(selectPaneSizes));
}

function* showSettings() {
  yield put(destinationRequested({route: ROUTES.settings}));
}

function* togglePreview() {
  yield put(previewToggled());
}

export function* layoutSaga() {
  yield debounce(SAVE_DELAY_MS, paneResized, reportErrors(savePaneSizes));
  yield takeCommand('showSettings', showSettings);
  yield takeCommand('togglePreview', togglePreview);
}
