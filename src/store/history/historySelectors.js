export const selectFileHistory = state => state.history.fileHistory;
export const selectIsTrashVisible = state => state.history.isTrashVisible;
