import {expect, test} from './fixtures';

const PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

async function openPreview(app, contentsByPath) {
  await app.launchProject(contentsByPath, {file: 'a.md'});
  await app.getButton('Preview').click();
}

test('the preview shows headings and images of the project', async ({app}) => {
  await openPreview(app, {
    'a.md':
      '# Title\n\n![Dot](img/a%20dot.png)\n\n![Remote](https://example.com/a.png)',
    'img/a dot.png': PIXEL_PNG,
  });

  await expect(app.getControl('heading', 'Title')).toBeVisible();
  await expect(app.page.locator('img[src^="data:image/png"]')).toHaveCount(1);
});

test(
  'the preview follows typing beside it',
  {tag: '@tablet'},
  async ({app}) => {
    await openPreview(app, {'a.md': '# One'});

    await app.typeCode('2');

    await expect(app.getControl('heading', 'One2')).toBeVisible();
  },
);

test('a relative link opens that file', {tag: '@phone'}, async ({app}) => {
  await openPreview(app, {'a.md': '[Code](src/b.js)', 'src/b.js': 'b'});

  await app.getControl('link', 'Code').click();

  await app.expectCode('b');
});
