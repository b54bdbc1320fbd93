import {test as baseTest, expect} from '@playwright/test';
import getPort from 'get-port';
import {spawn} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {buildPageHtml} from '../../scripts/buildWebViews';
import {createTemporaryDirectory, runCleanupTasks} from '../cleanup';
import {waitUntil} from '../waitUntil';

export {expect};

const BRIDGE_SCRIPT = `<script>
window.receivedMessages = [];
window.ReactNativeWebView = {postMessage: data => receivedMessages.push(JSON.parse(data))};
</script>`;

/** A WebKitGTK window, driven over the WebDriver protocol. */
class WebKitSession {
  constructor(driverUrl) {
    this.url = `${driverUrl}/session`;
  }

  async sendCommand(commandPath, body, method = 'POST') {
    const response = await fetch(this.url + commandPath, {
      method,
      body: body && JSON.stringify(body),
    });
    const {value} = await response.json();
    if (!response.ok) {
      throw new Error(`WebDriver ${commandPath} failed: ${value.message}`);
    }
    return value;
  }

  // Without a `binary`, the driver starts its own package's MiniBrowser in automation mode.
  async start() {
    const {sessionId} = await this.sendCommand('', {capabilities: {}});
    this.url += `/${sessionId}`;
  }

  /** Loads a built page over file://, as the device does, and waits for its ready message. */
  async openPage(pageName) {
    const pagePath = path.join(createTemporaryDirectory(), 'page.html');
    const html = await buildPageHtml(pageName);
    fs.writeFileSync(
      pagePath,
      html.replace('<body>', `<body>${BRIDGE_SCRIPT}`),
    );
    await this.sendCommand('/url', {url: pathToFileURL(pagePath).href});
    await this.waitForMessage('ready');
  }

  /** Runs `pageFunction(...args)` in the page. */
  evaluate(pageFunction, ...args) {
    return this.sendCommand('/execute/sync', {
      script: `return (${pageFunction})(...arguments)`,
      args,
    });
  }

  postMessage(message) {
    return this.evaluate(
      data => window.dispatchEvent(new MessageEvent('message', {data})),
      JSON.stringify(message),
    );
  }

  /** Resolves with the messages of `type` that the page has posted. */
  async getMessages(type) {
    const messages = await this.evaluate(() => window.receivedMessages);
    return messages.filter(message => message.type === type);
  }

  waitForMessage(type) {
    return waitUntil(async () => (await this.getMessages(type)).at(-1));
  }

  /** Types with real key events. */
  typeKeys(text) {
    const actions = [...text].flatMap(value => [
      {type: 'keyDown', value},
      {type: 'keyUp', value},
    ]);
    return this.sendCommand('/actions', {
      actions: [{type: 'key', id: 'keyboard', actions}],
    });
  }
}

/** Each test gets `webKit`, a WebKitSession. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  webKit: async ({}, provide) => {
    const port = await getPort({host: '127.0.0.1'});
    const driver = spawn(
      'WebKitWebDriver',
      [`--port=${port}`, '--host=127.0.0.1'],
      {stdio: 'ignore'},
    );
    const driverUrl = `http://127.0.0.1:${port}`;
    try {
      await expect(() => fetch(`${driverUrl}/status`)).toPass({
        timeout: 20_000,
      });
      const session = new WebKitSession(driverUrl);
      await session.start();
      await provide(session);
      await session.sendCommand('', undefined, 'DELETE');
    } finally {
      driver.kill();
      await runCleanupTasks();
    }
  },
});
