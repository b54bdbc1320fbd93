import {TO_PAGE} from '../protocol';
import {listSymbols} from './listSymbols';

export const symbolsFeature = page => ({
  messageHandlers: {[TO_PAGE.listSymbols]: () => listSymbols(page.view.state)},
});
