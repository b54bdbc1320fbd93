import {createRunProject, getPreviews} from 'test/runner/createRunProject';
import {attachShell} from 'test/shell/createTestShell';
import {EXAMPLE_PROGRAM, EXAMPLE_SESSION} from './examples';

const createExampleProject = () =>
  createRunProject({[EXAMPLE_PROGRAM.path]: EXAMPLE_PROGRAM.code});

test('the example program prints what the guide shows', async () => {
  const {output} = await (await createExampleProject()).runProgram();

  expect(output).toEqual([EXAMPLE_PROGRAM.output]);
});

test('the example breakpoint shows price and total', async () => {
  const project = await createExampleProject();
  await project.toggleBreakpoint(EXAMPLE_PROGRAM.breakpointLine);

  const status = await project.runToPause();

  expect(getPreviews(status)).toMatchObject({price: '4', total: '0'});
});

test('the example commands print what the guide shows', async () => {
  const {execute} = attachShell(await createExampleProject());

  const session = [];
  for (const {command} of EXAMPLE_SESSION) {
    const {output, errors} = await execute(command);
    session.push({command, output: (output + errors).trimEnd()});
  }

  expect(session).toEqual(EXAMPLE_SESSION);
});
