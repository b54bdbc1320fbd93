import {DEFAULT_SETTINGS} from 'services/settings/settingsSchema';
import {TO_APP, TO_PAGE} from 'webviews/editor/protocol';
import {expect, test} from './fixtures';

const documentId = 'document';

async function openEditor(webKit, text) {
  await webKit.openPage('editor');
  const messages = [
    {
      type: TO_PAGE.configure,
      settings: DEFAULT_SETTINGS,
      themeName: 'light',
      platform: 'ios',
      phrases: {},
    },
    {type: TO_PAGE.appendText, documentId, text},
    {
      type: TO_PAGE.openDocument,
      documentId,
      version: 0,
      selection: {anchor: text.length, head: text.length},
      options: {path: 'a.js', languageId: 'javascript', isReadOnly: false},
    },
    {type: TO_PAGE.showDocument, documentId},
    {type: TO_PAGE.focus},
  ];
  for (const message of messages) {
    await webKit.postMessage(message);
  }
}

const getTexts = (webKit, selector) =>
  webKit.evaluate(
    query =>
      [...document.querySelectorAll(query)].map(element => element.textContent),
    selector,
  );

test('typed text reaches the app', async ({webKit}) => {
  await openEditor(webKit, 'a');

  await webKit.typeKeys('b');

  expect((await webKit.waitForMessage(TO_APP.edit)).changes).toEqual([
    1,
    [0, 'b'],
  ]);
});

test('undo removes typed text', async ({webKit}) => {
  await openEditor(webKit, 'a');
  await webKit.typeKeys('b');
  await expect.poll(() => getTexts(webKit, '.cm-line')).toEqual(['ab']);

  await webKit.postMessage({type: TO_PAGE.runCommand, commandId: 'undo'});

  await expect.poll(() => getTexts(webKit, '.cm-line')).toEqual(['a']);
});

test('find marks the matches of a regular expression', async ({webKit}) => {
  await openEditor(webKit, 'a1 b a2');

  await webKit.postMessage({
    type: TO_PAGE.setFindQuery,
    pattern: 'a\\d',
    options: {isRegex: true},
  });

  await expect
    .poll(() => getTexts(webKit, '.find-match'))
    .toEqual(['a1', 'a2']);
});

test('a typed keyword is highlighted', async ({webKit}) => {
  await openEditor(webKit, '');

  await webKit.typeKeys('const x');

  await expect
    .poll(() => getTexts(webKit, '.token-keyword'))
    .toEqual(['const']);
});
