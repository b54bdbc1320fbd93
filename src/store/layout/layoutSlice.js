import {createSlice} from '@reduxjs/toolkit';
import {ROUTES} from 'navigation/routes';

export const INITIAL_LAYOUT = {
  /** What each position around the editor shows: a route name, a bottom panel id, or null. */
  panes: {side: ROUTES.files, right: null, bottom: null},
  /** Which of "side" and "right" stays when only one fits. */
  preferredPosition: 'side',
  sizes: {side: 260, right: 380, bottom: 250},
  isPreviewOn: false,
  /** The latest `{route, itemId}` that the navigator was asked to show. */
  destinationRequest: null,
};

const layoutSlice = createSlice({
  name: 'layout',
  initialState: INITIAL_LAYOUT,
  reducers: {
    /** Shows `route` as a screen or a pane, as the layout suits. `itemId` picks a detail page. */
    destinationRequested: (state, {payload}) => {
      state.destinationRequest = {...payload};
    },
    paneOpened: (state, {payload: {position, id}}) => {
      state.panes[position] = id;
      if (position !== 'bottom') {
        state.preferredPosition = position;
      }
    },
    previewToggled: state => {
      state.isPreviewOn = !state.isPreviewOn;
    },
    paneClosed: (state, {payload: position}) => {
      state.panes[position] = null;
    },
    paneResized: (state, {payload: {position, size}}) => {
      state.sizes[position] = Math.round(size);
    },
  },
});

export const {
  destinationRequested,
  paneOpened,
  paneClosed,
  paneResized,
  previewToggled,
} = layoutSlice.actions;
export default layoutSlice.reducer;
