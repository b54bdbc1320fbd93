import {createTestDevice} from 'test/createTestDevice';
import {installGlobals} from './installGlobals';

test('an engine without Web Crypto gets a native SHA-1 that accepts a Buffer', async () => {
  const {hashBytes} = await createTestDevice().launchApp();
  const globals = {};

  installGlobals(hashBytes, globals);

  const digest = await globals.crypto.subtle.digest(
    'SHA-1',
    Buffer.from('abc'),
  );
  expect(Buffer.from(digest).toString('hex')).toBe(
    'a9993e364706816aba3e25717850c26c9cd0d89d',
  );
});
