import {expect, test} from './fixtures';
import {chooseEditorAction} from './steps/editorSteps';

async function openFindBar(app) {
  await app.launchProject({'a.js': 'let a;'}, {file: 'a.js'});
  await chooseEditorAction(app, 'Find and replace');
  await expect(app.getField('Find')).toBeFocused();
  return app.page.getByRole('search');
}

test('the find bar fades in', {tag: '@tablet'}, async ({app}) => {
  await app.page.emulateMedia({reducedMotion: 'no-preference'});

  await expect(await openFindBar(app)).toHaveCSS('animation-duration', '0.2s');
});

test('Reduce Motion turns the fade off', {tag: '@tablet'}, async ({app}) => {
  await app.page.emulateMedia({reducedMotion: 'reduce'});

  await expect(await openFindBar(app)).toHaveCSS('animation-name', 'none');
});
