import {EditorView} from '@codemirror/view';
import {listenToApp, postToApp} from 'webviews/pageChannel';
import {EditorPage} from './EditorPage';
import {FEATURES} from './features';
import {installPageStyles} from './pageStyles';
import {TO_APP} from './protocol';

// EditContext breaks text input in Android's WebView.
EditorView.EDIT_CONTEXT = false;

installPageStyles();
const page = new EditorPage({
  parent: document.body,
  features: FEATURES,
  postToApp,
});
listenToApp(message => page.handleMessage(message));
postToApp({type: TO_APP.ready});
