import {createSlice} from '@reduxjs/toolkit';

const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: {isForeground: true},
  reducers: {
    appForegrounded: () => ({isForeground: true}),
    appBackgrounded: () => ({isForeground: false}),
  },
});

export const {appForegrounded, appBackgrounded} = lifecycleSlice.actions;
export default lifecycleSlice.reducer;
