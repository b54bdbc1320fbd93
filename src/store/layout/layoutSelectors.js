import {selectIsActiveFileMarkdown} from 'store/tabs/tabsSelectors';

export const selectPanes = state => state.layout.panes;
export const selectPaneSizes = state => state.layout.sizes;
export const selectPreferredPosition = state => state.layout.preferredPosition;
export const selectDestinationRequest = state =>
  state.layout.destinationRequest;
export const selectShowsMarkdownPreview = state =>
  state.layout.isPreviewOn && selectIsActiveFileMarkdown(state);
