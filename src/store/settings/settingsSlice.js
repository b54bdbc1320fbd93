import {createSlice} from '@reduxjs/toolkit';
import {
  DEFAULT_SETTINGS,
  pickValidSettings,
} from 'services/settings/settingsSchema';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    /** The payload holds the changed settings; invalid values are ignored. */
    settingsChanged: (state, {payload}) => {
      Object.assign(state, pickValidSettings(payload));
    },
  },
});

export const {settingsChanged} = settingsSlice.actions;
export default settingsSlice.reducer;
