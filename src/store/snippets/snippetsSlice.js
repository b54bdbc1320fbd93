import {createAction, createSlice} from '@reduxjs/toolkit';

export const snippetsRefreshRequested = createAction(
  'snippets/refreshRequested',
);
/** Each payload is the snippet. */
export const snippetInsertRequested = createAction('snippets/insertRequested');
export const snippetDeleteRequested = createAction('snippets/deleteRequested');

const snippetsSlice = createSlice({
  name: 'snippets',
  /** `items` is null until loaded; the user's snippets come first. */
  initialState: {items: null},
  reducers: {
    snippetsLoaded: (state, {payload: items}) => ({items}),
  },
});

export const {snippetsLoaded} = snippetsSlice.actions;
export default snippetsSlice.reducer;
