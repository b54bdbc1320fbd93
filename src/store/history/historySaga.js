import {buffers, channel} from 'redux-saga';
import {
  call,
  delay,
  flush,
  fork,
  put,
  select,
  take,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import {i18n} from 'localization/i18n';
import {getItemName} from 'services/trash/trashItems';
import {takeCommand} from 'store/commands/commandsActions';
import {appForegrounded} from 'store/lifecycle/lifecycleSlice';
import {projectsRefreshRequested} from 'store/projects/projectsSlice';
import {getServices, reportErrors, takeEveryEvent} from 'store/sagaHelpers';
import {selectActivePath} from 'store/tabs/tabsSelectors';
import {
  fileHistoryOpened,
  trashDeleteRequested,
  trashOpened,
  trashRestoreRequested,
} from './historySlice';

// Deletions this close together, as from "rm *.js" or a sync, share one toast.
const DELETION_GROUP_DELAY_MS = 250;

function* takeDeletionGroup(addedItems) {
  const items = [];
  let newItems = [yield take(addedItems)];
  while (newItems.length > 0) {
    items.push(...newItems);
    yield delay(DELETION_GROUP_DELAY_MS);
    newItems = yield flush(addedItems);
  }
  return items;
}

function* offerUndoOfDeletions(restoreRequests) {
  const {trash, prompts} = yield getServices();
  const addedItems = channel(buffers.expanding());
  yield takeEveryEvent(trash, 'itemAdded', addedItems.put);

  while (true) {
    const items = yield call(takeDeletionGroup, addedItems);
    prompts.showToast(
      i18n.t('trash.deleted', {
        count: items.length,
        name: getItemName(items[0]),
      }),
      {
        label: i18n.t('trash.undo'),
        // Newest first, so that a directory returns before the files deleted from it earlier.
        onPress: () =>
          restoreRequests.put(trashRestoreRequested([...items].reverse())),
      },
    );
  }
}

function* restoreItems(items) {
  const {trash, prompts} = yield getServices();
  const renamedNames = [];
  try {
    for (const item of items) {
      const name = yield trash.restoreItem(item);
      if (name !== getItemName(item)) {
        renamedNames.push(name);
      }
    }
  } finally {
    yield put(projectsRefreshRequested());
  }
  prompts.showToast(
    renamedNames.length > 0
      ? i18n.t('trash.restoredAs', {
          count: renamedNames.length,
          name: renamedNames[0],
        })
      : i18n.t('trash.restored', {
          count: items.length,
          name: getItemName(items[0]),
        }),
  );
}

/** One at a time, so that two items never choose the same name. */
function* restoreRequestedItems(restoreRequests) {
  while (true) {
    const {payload: items} = yield take(restoreRequests);
    yield call(reportErrors(restoreItems), items);
  }
}

function* deleteItems({payload: items}) {
  const {trash, prompts} = yield getServices();
  const isConfirmed = yield prompts.confirm({
    title: i18n.t('trash.deleteTitle', {
      count: items.length,
      name: getItemName(items[0]),
    }),
    message: i18n.t('trash.deleteMessage'),
    label: i18n.t('trash.deleteConfirm'),
  });
  if (isConfirmed) {
    yield trash.deleteItems(items);
  }
}

function* recoverOrphanedItems() {
  const {trash} = yield getServices();
  yield trash.recoverOrphanedItems();
}

function* deleteExpiredData() {
  const {trash, history} = yield getServices();
  yield trash.deleteExpiredItems();
  yield history.pruneVersions();
}

function* showFileHistory() {
  const path = yield select(selectActivePath);
  if (path) {
    yield put(fileHistoryOpened(path));
  }
}

function* showTrash() {
  yield put(trashOpened());
}

export function* historySaga() {
  const restoreRequests = channel(buffers.expanding());
  yield takeEvery(trashRestoreRequested, restoreRequests.put);
  yield fork(restoreRequestedItems, restoreRequests);
  yield fork(offerUndoOfDeletions, restoreRequests);
  yield takeEvery(trashDeleteRequested, reportErrors(deleteItems));
  yield takeLeading(appForegrounded, reportErrors(deleteExpiredData));
  yield fork(reportErrors(recoverOrphanedItems));
  yield fork(reportErrors(deleteExpiredData));
  yield takeCommand('showFileHistory', showFileHistory);
  yield takeCommand('showRecentlyDeleted', showTrash);
}
