import {unzipSync} from 'fflate';
import fs from 'node:fs';
import {expect, test} from './fixtures';

async function launchAndChooseAction(app, action) {
  app.writeProject('demo', {'.gitignore': '*.log', 'a.js': 'a', 'a.log': ''});
  await app.launch();
  await app.chooseProjectAction('demo', action);
}

test(
  'Share offers the project as a zip',
  {tag: '@phone'},
  async ({app, page}) => {
    const downloadEvent = page.waitForEvent('download');

    await launchAndChooseAction(app, 'Share');

    const archive = fs.readFileSync(await (await downloadEvent).path());
    expect(Object.keys(unzipSync(archive))).toEqual([
      'demo/',
      'demo/.gitignore',
      'demo/a.js',
    ]);
  },
);

test(
  "Reveal opens the project's directory",
  {tag: '@tablet'},
  async ({app}) => {
    await launchAndChooseAction(app, 'Reveal');

    await expect(app.getControl('dialog', 'System file browser')).toContainText(
      'Documents › demo',
    );
  },
);
