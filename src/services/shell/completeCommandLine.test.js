import {createTestShell} from 'test/shell/createTestShell';
import {completeCommandLine} from './completeCommandLine';

const FILES = {
  'README.md': '',
  'my notes.txt': '',
  'script.js': '',
  'src/main.js': '',
  'src/math.js': '',
  'app/[id].js': '',
  '.env': '',
};

test.each([
  ['gre', 'grep '],
  ['ls | so', 'ls | sort '],
  ['git sw', 'git switch '],
  ['git log --one', 'git log --oneline '],
  ['cat sr', 'cat src/'],
  ['cat src/m', 'cat src/ma'],
  ['cat /src/mai', 'cat /src/main.js '],
  ['cd s', 'cd src/'],
  ['cat read', 'cat README.md '],
  ['cat .e', 'cat .env '],
  ['cat my', 'cat my\\ notes.txt '],
  ['cat "my n', 'cat my\\ notes.txt '],
  ['cat app/', 'cat app/\\[id\\].js '],
  ['ls >sc', 'ls >script.js '],
  ['cat ../', 'cat ../'],
  ['cat zzz', 'cat zzz'],
])('%j completes to %j', async (typedText, expected) => {
  const {shell} = await createTestShell(FILES);

  expect((await completeCommandLine(shell, typedText)).text).toBe(expected);
});

test('an ambiguous prefix lists the choices', async () => {
  const {shell} = await createTestShell(FILES);

  expect(await completeCommandLine(shell, 'cat src/ma')).toEqual({
    text: 'cat src/ma',
    choices: ['main.js', 'math.js'],
  });
});
