import {test as baseTest, expect} from '@playwright/test';
import {createHosts} from '../../dev/hosts/createHosts';
import {buildPreview} from '../../dev/server/buildPreview';
import {startPreviewServer} from '../../dev/server/startPreviewServer';
import {createTemporaryDirectory, runCleanupTasks} from '../cleanup';
import {AppDriver} from './AppDriver';

export {expect};

/** Each test gets `app`, an AppDriver on its own preview server and empty data directory. */
export const test = baseTest.extend({
  bundle: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provide) => provide(await buildPreview({isDevelopment: false})),
    {scope: 'worker', timeout: 120_000},
  ],

  app: async ({page, bundle}, provide) => {
    const dataDirectory = createTemporaryDirectory();
    const hosts = createHosts({dataDirectory});
    const server = await startPreviewServer({
      port: 0,
      hosts,
      bundle,
      isLoopbackOnly: true,
    });
    const pageErrors = [];
    const externalUrls = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    page.on('request', request => {
      if (
        /^(http|ws)/.test(request.url()) &&
        new URL(request.url()).origin !== new URL(server.url).origin
      ) {
        externalUrls.push(request.url());
      }
    });

    await provide(new AppDriver({page, url: server.url, dataDirectory, hosts}));

    await page.close();
    server.close();
    hosts.sqlite.close();
    await runCleanupTasks();
    expect({pageErrors, externalUrls}).toEqual({
      pageErrors: [],
      externalUrls: [],
    });
  },
});
