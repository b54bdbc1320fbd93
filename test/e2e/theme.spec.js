import {waitForRedraw} from '../screens/waitForRedraw';
import {expect, test} from './fixtures';
import {getLineNumber} from './steps/editorSteps';

test(
  'a change of theme keeps the scroll position of the code',
  {tag: '@phone'},
  async ({app, page}) => {
    await app.launchProject({'a.txt': 'line\n'.repeat(500)}, {file: 'a.txt'});
    const scroller = app.editorFrame.locator('.cm-scroller');
    await expect(app.code).toContainText('line');
    await scroller.evaluate(element => element.scrollTo(0, 4000));
    await expect(getLineNumber(app, 190)).toBeInViewport();

    await page.emulateMedia({colorScheme: 'dark'});

    await expect(app.editorFrame.locator('.cm-editor')).toHaveCSS(
      'background-color',
      'rgb(10, 28, 45)',
    );
    await waitForRedraw(page);
    await expect(getLineNumber(app, 190)).toBeInViewport();
  },
);
