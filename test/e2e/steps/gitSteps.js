import {TEST_AUTHOR} from '../../git/runGit';

export async function submitAuthor(app) {
  await app.getField('Name').fill(TEST_AUTHOR.name);
  await app.getField('E-mail').fill(TEST_AUTHOR.email);
  await app.getDialogButton('Save').click();
}
