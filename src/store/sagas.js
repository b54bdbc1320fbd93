import {all, fork} from 'redux-saga/effects';
import {assistantSaga} from './assistant/assistantSaga';
import {cloudSaga} from './cloud/cloudSaga';
import {commandsSaga} from './commands/commandsSaga';
import {gitSaga} from './git/gitSaga';
import {historySaga} from './history/historySaga';
import {layoutSaga} from './layout/layoutSaga';
import {problemsSaga} from './problems/problemsSaga';
import {projectsSaga} from './projects/projectsSaga';
import {runSaga} from './run/runSaga';
import {searchSaga} from './search/searchSaga';
import {settingsSaga} from './settings/settingsSaga';
import {snippetsSaga} from './snippets/snippetsSaga';
import {tabsSaga} from './tabs/tabsSaga';
import {terminalSaga} from './terminal/terminalSaga';
import {treeSaga} from './tree/treeSaga';

const SAGAS = [
  assistantSaga,
  cloudSaga,
  commandsSaga,
  gitSaga,
  historySaga,
  layoutSaga,
  problemsSaga,
  projectsSaga,
  runSaga,
  searchSaga,
  settingsSaga,
  snippetsSaga,
  tabsSaga,
  terminalSaga,
  treeSaga,
];

export function* rootSaga() {
  yield all(SAGAS.map(saga => fork(saga)));
}
