import {createTestDevice} from 'test/createTestDevice';
import {TEST_GIT_CREDENTIALS} from '../../../dev/testGitCredentials';
import {getAuthorError, getTokenError} from './GitSettings';

test.each([
  ['name', {name: ' ', email: 'a@example.com'}],
  ['name', {name: 'A\ncommitter B', email: 'a@example.com'}],
  ['email', {name: 'A', email: '<a@example.com>'}],
])('the %s of %j is invalid', (field, author) => {
  expect(getAuthorError(author).details).toEqual({field});
});

test.each([
  ['host', {host: 'two words', token: 'a'}],
  ['username', {host: 'example.com', username: 'a:b', token: 'a'}],
  ['token', {host: 'example.com', token: ''}],
])('the %s of %j is invalid', (field, fields) => {
  expect(getTokenError(fields).details).toEqual({field});
});

test('a token is listed masked, under the host of a pasted URL', async () => {
  const {gitSettings} = await createTestDevice().launchApp();

  await gitSettings.setToken({
    host: 'https://Example.com/a/b',
    ...TEST_GIT_CREDENTIALS,
  });

  expect(await gitSettings.listTokens()).toEqual([
    {host: 'example.com', username: 'tester', maskedToken: '••••••••6789'},
  ]);
});

test('a token reaches neither the database nor a file', async () => {
  const device = createTestDevice();
  const {gitSettings} = await device.launchApp();
  device.hostCalls.length = 0;

  await gitSettings.setToken({host: 'example.com', ...TEST_GIT_CREDENTIALS});

  expect(device.hostCalls).toEqual([]);
});
