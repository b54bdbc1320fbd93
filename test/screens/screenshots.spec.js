import path from 'node:path';
import {expect, test} from '../e2e/fixtures';
import {SCENARIOS} from './catalogue';
import {waitForRedraw} from './waitForRedraw';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

const COLOR_SCHEMES = ['light', 'dark'];

// The sizes of one layout share their navigation, so a state survives resizing among them.
const VIEWPORTS = {
  phone: [
    {width: 390, height: 844},
    {width: 320, height: 568},
    {width: 844, height: 390},
  ],
  tablet: [
    {width: 1194, height: 834},
    {width: 834, height: 1194},
  ],
};

async function setAppearance(page, {viewport, colorScheme}) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
  await waitForRedraw(page);
}

async function captureState(page, stateName, viewports) {
  for (const viewport of viewports) {
    for (const colorScheme of COLOR_SCHEMES) {
      await setAppearance(page, {viewport, colorScheme});
      const size = `${viewport.width}x${viewport.height}`;
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          `${stateName}.${size}.${colorScheme}.png`,
        ),
      });
    }
  }
  await setAppearance(page, {viewport: viewports[0], colorScheme: 'light'});
}

for (const [name, runScenario] of Object.entries(SCENARIOS)) {
  test(name, async ({app, page}, {project}) => {
    await runScenario(app, async (stateName, locator) => {
      await expect(locator).toBeVisible();
      await captureState(page, stateName, VIEWPORTS[project.name]);
    });
  });
}
