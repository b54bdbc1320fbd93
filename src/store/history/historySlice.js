import {createAction, createSlice} from '@reduxjs/toolkit';
import {projectClosed} from 'store/projects/projectsSlice';

/** The payload is a list of trash items. */
export const trashRestoreRequested = createAction(
  'history/trashRestoreRequested',
);

/** The payload is a list of trash items, to delete permanently after a confirmation. */
export const trashDeleteRequested = createAction(
  'history/trashDeleteRequested',
);

const historySlice = createSlice({
  name: 'history',
  initialState: {
    /** `path` outlives the closing animation, and `key` changes with each opening. */
    fileHistory: {isVisible: false, path: null, key: 0},
    isTrashVisible: false,
  },
  reducers: {
    /** The payload is a path in the open project. */
    fileHistoryOpened: (state, {payload: path}) => {
      state.fileHistory = {
        isVisible: true,
        path,
        key: state.fileHistory.key + 1,
      };
    },
    fileHistoryClosed: state => {
      state.fileHistory.isVisible = false;
    },
    trashOpened: state => {
      state.isTrashVisible = true;
    },
    trashClosed: state => {
      state.isTrashVisible = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(projectClosed, state => {
      state.fileHistory.isVisible = false;
    }),
});

export const {fileHistoryOpened, fileHistoryClosed, trashOpened, trashClosed} =
  historySlice.actions;
export default historySlice.reducer;
