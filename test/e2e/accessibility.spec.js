import AxeBuilder from '@axe-core/playwright';
import {SCENARIOS} from '../screens/catalogue';
import {closeDialog} from '../screens/scenarioSteps';
import {waitForRedraw} from '../screens/waitForRedraw';
import {findSmallTargets} from './findSmallTargets';
import {expect, test} from './fixtures';
import {runCommand, showTerminal} from './steps/terminalSteps';

const REPORTED_IMPACTS = ['serious', 'critical'];

async function findViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => REPORTED_IMPACTS.includes(impact))
    .flatMap(({nodes}) =>
      nodes.map(({html, failureSummary}) => `${failureSummary}\n${html}`),
    );
}

for (const [name, runScenario] of Object.entries(SCENARIOS)) {
  test(`passes axe and has 44 pt targets: ${name}`, async ({app, page}) => {
    test.slow();
    // One theme per layout checks each state in both themes, in half the time.
    const colorScheme = app.isPhone ? 'light' : 'dark';
    await page.emulateMedia({colorScheme});

    await runScenario(app, async (stateName, locator) => {
      await expect(locator).toBeVisible();
      await waitForRedraw(page);
      expect.soft(await findViolations(page), stateName).toEqual([]);
      expect.soft(await findSmallTargets(page), stateName).toEqual([]);
    });
  });
}

test('a menu that opens takes the keyboard focus', async ({app}) => {
  app.writeProject('demo');
  await app.launch();

  await app.getButton('Actions for demo').press('Enter');

  await expect(app.page.getByRole('menuitem').first()).toBeFocused();
});

test('a tap on the backdrop closes a menu', async ({app, page}) => {
  app.writeProject('demo');
  await app.launch();
  await app.getButton('Actions for demo').click();
  await app.getControl('menuitem', 'Rename').hover();

  await page.mouse.click(20, 20);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a closed dialog returns the focus to the button of its menu', async ({
  app,
}) => {
  app.writeProject('demo');
  await app.launch();
  await app.getButton('Actions for demo').press('Enter');
  await app.chooseMenuItem('Rename');
  await expect(app.getField('Name')).toBeFocused();

  await closeDialog(app);

  await expect(app.getButton('Actions for demo')).toBeFocused();
});

test('the editor gets the keyboard back after a dialog', async ({app}) => {
  await app.launchProject({'a.js': ''}, {file: 'a.js'});
  await app.typeCode('1');
  await app.getButton('JavaScript').click();
  await app.getField('Search languages').fill('py');

  await closeDialog(app);
  await expect(app.code).toBeFocused();
  await app.page.keyboard.type('2');

  await app.expectCode('12');
});

test(
  'Go to source opens the line that wrote to the console',
  {tag: '@phone'},
  async ({app}) => {
    await app.launchProject({'a.js': '\n\nconsole.log(1);\n'}, {file: 'a.js'});
    await app.getButton('Run').click();

    await app.getButton('Go to source').click();
    await app.chooseMenuItem('a.js:3');

    await expect(app.getButton('Ln 3, Col 1')).toBeVisible();
  },
);

test(
  'the menu of a terminal row opens the link of the next row',
  {tag: '@phone'},
  async ({app}) => {
    await app.launchProject({'a.txt': 'foo\nbar\nfoo\n'});
    await showTerminal(app);
    await runCommand(app, 'grep -rn foo .');

    await app.page
      .getByRole('link', {name: 'a.txt:1:'})
      .click({button: 'right'});
    await app.page.getByRole('menuitem', {name: 'a.txt:3'}).click();

    await expect(app.getButton('Ln 3, Col 1')).toBeVisible();
  },
);
