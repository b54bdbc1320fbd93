export const selectIsForeground = state => state.lifecycle.isForeground;
