import {createTestProject} from 'test/createTestProject';
import {readImage} from './projectLinks';

const GIF_BASE64 = 'R0lGODlhAwACAAAAACw=';

async function readProjectImage(path, contents) {
  const {services, id} = await createTestProject({[path]: contents});
  return readImage(services.projects.getFiles(id), path);
}

test('readImage gives the size from the header', async () => {
  expect(
    await readProjectImage('a.gif', Buffer.from(GIF_BASE64, 'base64')),
  ).toEqual({uri: `data:image/gif;base64,${GIF_BASE64}`, width: 3, height: 2});
});

test('readImage gives null for a file that is not an image', async () => {
  expect(await readProjectImage('a.png', 'text')).toBeNull();
});
