import {createTestShell} from 'test/shell/createTestShell';

const LINE_COUNT = 60_000;
const NUMBERS = Array.from(
  {length: LINE_COUNT},
  (_, index) => (index * 7919) % LINE_COUNT,
);
const LARGE_TEXT = `${NUMBERS.join('\n')}\n`;

test.each([
  ['sort -n large | tail -2', '59998\n59999\n'],
  ['sort -rn large | head -1', '59999\n'],
  ['tail -n 30000 large | wc -l', '30000\n'],
  ['tail -n +30001 large | wc -l', '30000\n'],
  ['head -n 30000 large | wc -l', '30000\n'],
  ['wc -w large', '60000 large\n'],
  ['cat -n large | tail -1', ' 60000\t52081\n'],
  ['grep -n 52081 large', '60000:52081\n'],
  ['cat large large | sort -u | wc -l', '60000\n'],
])('%s is correct across chunks', async (commandLine, expected) => {
  const {execute} = await createTestShell({large: LARGE_TEXT});

  expect((await execute(commandLine)).output).toBe(expected);
});

test('a reader that ends early stops the writer', async () => {
  const {execute, device} = await createTestShell({
    large: LARGE_TEXT.repeat(10),
  });

  await execute('cat large | head -1');

  const reads = device.hostCalls.filter(call => call.methodName === 'read');
  expect(reads.length).toBeLessThan(5);
});

test('Ctrl-C stops a command after its first output and skips the rest of the line', async () => {
  const {execute, hasDiskFile} = await createTestShell({large: LARGE_TEXT});
  const controller = new AbortController();
  const writeOutput = jest.fn(() => controller.abort());

  const {exitCode} = await execute('cat large; touch after', {
    signal: controller.signal,
    writeOutput,
  });

  expect(exitCode).toBe(130);
  expect(writeOutput).toHaveBeenCalledTimes(1);
  expect(hasDiskFile('after')).toBe(false);
});

test('an interrupted pipeline does not write its redirect', async () => {
  const {execute, device, readDiskFile} = await createTestShell({
    large: LARGE_TEXT,
    out: 'kept',
  });
  const controller = new AbortController();
  device.onHostCall = ({methodName, args}) => {
    if (methodName === 'read' && args[2] > 0) {
      controller.abort();
    }
  };

  await execute('cat large | cat > out', {signal: controller.signal});

  expect(readDiskFile('out')).toBe('kept');
});

test('grep terminates on a pathological pattern', async () => {
  const {execute} = await createTestShell({a: `${'a'.repeat(50_000)}!\n`});

  expect((await execute("grep -cE '^(a+)+$' a")).output).toBe('0\n');
});
