import {expect} from '@playwright/test';
import path from 'node:path';
import {seedSampleProjects} from '../../dev/server/seedSampleProjects';

export const LONG_NAME =
  'quarterly-temperature-comparison-for-coastal-stations';

/** Writes the projects of dev/samples, and returns the disk access of "weather-report". */
export function writeSamples(app) {
  seedSampleProjects(path.join(app.dataDirectory, 'Documents'));
  return app.writeProject('weather-report');
}

/** Launches with "weather-report" open, and src/summary.ts in the editor. */
export async function openSample(app, launchOptions) {
  await app.launch(launchOptions);
  await app.openProject('weather-report');
  await app.openFile('src/summary.ts');
  await expect(app.code).toHaveAttribute('data-language', 'typescript');
}

export async function closeDialog(app) {
  await app.page.keyboard.press('Escape');
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

/** Closes a detail that is a sheet on a phone and a column on a tablet. */
export async function closeDetail(app) {
  if (app.isPhone) {
    await closeDialog(app);
  }
}

/** Returns to the list of Settings or Docs, which a tablet always shows. */
export async function returnToList(app) {
  if (app.isPhone) {
    await app.getButton('Back').click();
  }
}

/** Taps `button`, and picks `directory` in the system picker that it opens. */
export async function chooseDirectory(app, button, directory) {
  const chooserEvent = app.page.waitForEvent('filechooser');
  await button.click();
  await (await chooserEvent).setFiles(directory);
}

export const findLoadingIndicator = app =>
  app.getControl('progressbar', 'Loading').first();

export const findText = (app, pattern) =>
  app.page.getByText(pattern).filter({visible: true}).first();
