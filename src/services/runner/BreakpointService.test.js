import {createTestProject} from 'test/createTestProject';

async function createProject() {
  const project = await createTestProject({'src/a.js': 'a\nb\n'});
  const {breakpoints} = project.services;
  await breakpoints.toggleBreakpoint(project.id, {path: 'src/a.js', line: 2});
  const nextChange = new Promise(resolve =>
    breakpoints.once('changed', change => resolve(change.breakpoints)),
  );
  return {...project, nextChange};
}

test('a breakpoint survives a restart', async () => {
  const {id, restartApp} = await createProject();

  const {breakpoints} = (await restartApp()).services;
  await breakpoints.loadProject(id);

  expect(breakpoints.listBreakpoints(id)).toMatchObject([
    {path: 'src/a.js', line: 2, enabled: true},
  ]);
});

test('a second toggle removes the breakpoint', async () => {
  const {id, services, nextChange} = await createProject();

  await services.breakpoints.toggleBreakpoint(id, {path: 'src/a.js', line: 2});

  expect(await nextChange).toEqual([]);
});

test('a breakpoint moves with an edit', async () => {
  const {id, services, nextChange} = await createProject();
  const textDocument = await services.documents.openDocument(id, 'src/a.js');

  await services.editor.applyEdit(textDocument, {
    baseVersion: textDocument.version,
    changes: {from: 0, insert: '\n\n'},
  });

  expect(await nextChange).toMatchObject([{line: 4}]);
  await services.documents.closeDocument(textDocument);
});

test('a breakpoint follows the rename of its directory', async () => {
  const {files, nextChange} = await createProject();

  await files.move('src', 'lib');

  expect(await nextChange).toMatchObject([{path: 'lib/a.js', line: 2}]);
});

test('deleting a file removes its breakpoints', async () => {
  const {files, nextChange} = await createProject();

  await files.remove('src');

  expect(await nextChange).toEqual([]);
});
