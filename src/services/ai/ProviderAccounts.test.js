import {API_KEY, startProviderServer} from 'test/ai/startProviderServer';
import {createTestDevice} from 'test/createTestDevice';

async function launchAccounts(device = createTestDevice()) {
  const services = await device.launchApp();
  return (await services.loadAssistant()).accounts;
}

async function createSavedAccount(address = '', device) {
  const accounts = await launchAccounts(device);
  await accounts.saveAccount('openai', {apiKey: API_KEY, address});
  return accounts;
}

test('a pasted key is saved without surrounding whitespace', async () => {
  const accounts = await launchAccounts();

  await accounts.saveAccount('openai', {
    apiKey: `\u200B ${API_KEY}\r\n`,
    address: '',
  });

  expect((await accounts.getConnection('openai')).apiKey).toBe(API_KEY);
});

test.each([
  ['', '', 'AI_KEY_EMPTY'],
  ['a\r\nHost: b', '', 'AI_KEY_INVALID'],
  ['sk-…', '', 'AI_KEY_INVALID'],
  ['key', 'example.test/v1', 'AI_ADDRESS_INVALID'],
  ['key', 'https://a@example.test', 'AI_ADDRESS_INVALID'],
  ['key', 'https://example.test?key=1', 'AI_ADDRESS_INVALID'],
  ['key', 'https://example.test:99999', 'AI_ADDRESS_INVALID'],
  ['key', 'http://example.test', 'AI_ADDRESS_INSECURE'],
  ['key', 'http://localhost.example.test', 'AI_ADDRESS_INSECURE'],
])('key %j with address %j is %s', async (apiKey, address, code) => {
  const accounts = await launchAccounts();

  await expect(
    accounts.saveAccount('openai', {apiKey, address}),
  ).rejects.toMatchObject({code});
});

test.each([
  ['', 'https://api.openai.com/v1'],
  [' Https://eu.example.test/v1/ ', 'https://eu.example.test/v1'],
  ['http://localhost:11434/v1/chat/completions', 'http://localhost:11434/v1'],
])('address %j is saved as %s', async (address, expected) => {
  const accounts = await createSavedAccount(address);

  expect((await accounts.getConnection('openai')).baseUrl).toBe(expected);
});

test('the saved key is not tested against another host', async () => {
  const {origin, requests} = await startProviderServer(() => ({body: {}}));
  const accounts = await createSavedAccount();

  const testing = accounts.testAccount('openai', {apiKey: '', address: origin});

  await expect(testing).rejects.toMatchObject({code: 'AI_KEY_NEEDED_FOR_HOST'});
  expect(requests).toEqual([]);
});

test('another path on the same host keeps the key', async () => {
  const accounts = await createSavedAccount();

  await accounts.saveAccount('openai', {
    apiKey: '',
    address: 'https://api.openai.com/v2',
  });

  expect((await accounts.getConnection('openai')).apiKey).toBe(API_KEY);
});

test('a removed account is no longer listed', async () => {
  const accounts = await createSavedAccount();

  await accounts.removeAccount('openai');

  expect(await accounts.listAccounts()).toEqual([]);
});

test('each provider remembers its model after a restart', async () => {
  const device = createTestDevice();
  const accounts = await createSavedAccount('', device);
  await accounts.saveAccount('xai', {apiKey: API_KEY, address: ''});
  await accounts.selectModel('openai', 'typed-model');

  const restoredAccounts = await (await launchAccounts(device)).listAccounts();

  expect(restoredAccounts.map(({model}) => model)).toEqual([
    'typed-model',
    'grok-4.7',
  ]);
});

test('refreshModels replaces the bundled models', async () => {
  const {origin} = await startProviderServer(() => ({
    body: {data: [{id: 'new'}]},
  }));
  const accounts = await createSavedAccount(origin);

  await accounts.refreshModels('openai');

  expect((await accounts.describeAccount('openai')).models).toEqual(['new']);
});
