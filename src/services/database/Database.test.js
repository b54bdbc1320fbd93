import {createTestDevice} from 'test/createTestDevice';

const INSERT = 'INSERT INTO preferences (key, value) VALUES (?, ?)';
const LARGE_TEXT = 'x'.repeat(3 * 1024 ** 2);

const launchApp = () => createTestDevice().launchApp();

async function openFullDatabase() {
  const {database} = await launchApp();
  // SQLite raises a smaller limit to the current page count.
  await database.getFirst('PRAGMA max_page_count = 1');
  return database;
}

test('a statement on a full disk throws DISK_FULL', async () => {
  const database = await openFullDatabase();

  await expect(database.run(INSERT, ['a', LARGE_TEXT])).rejects.toMatchObject({
    code: 'DISK_FULL',
  });
});

test('a transaction on a full disk throws DISK_FULL', async () => {
  const database = await openFullDatabase();

  await expect(
    database.runTransaction([[INSERT, ['a', LARGE_TEXT]]]),
  ).rejects.toMatchObject({code: 'DISK_FULL'});
});

test('a failed transaction stores none of its statements', async () => {
  const {database} = await launchApp();

  await expect(
    database.runTransaction([
      [INSERT, ['a', '1']],
      [INSERT, ['a', '2']],
    ]),
  ).rejects.toThrow('UNIQUE constraint failed');
  expect(
    await database.getAll("SELECT * FROM preferences WHERE key = 'a'"),
  ).toEqual([]);
});

test.each([
  ['undefined as NULL', undefined, null],
  ['text up to its first NUL', 'a\0b', 'a'],
])(
  'the fake binds %s, as expo-sqlite does',
  async (description, parameter, value) => {
    const {database} = await launchApp();

    expect(await database.getFirst('SELECT ? AS value', [parameter])).toEqual({
      value,
    });
  },
);

test('a preference keeps NUL and a lone surrogate', async () => {
  const {preferences} = await launchApp();

  await preferences.setValue('a', 'a\0b\ud800');

  expect(await preferences.getValue('a')).toBe('a\0b\ud800');
});
