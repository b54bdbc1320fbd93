import {Text} from '@codemirror/state';
import {createReplacement, getAnswerCode} from './answerCode';

/** `markedText` shows the selection between « and ». */
function replaceSelection(markedText, code) {
  const doc = Text.of(markedText.replace(/[«»]/g, '').split('\n'));
  const selection = {
    from: markedText.indexOf('«'),
    to: markedText.indexOf('»') - 1,
  };
  return createReplacement(doc, selection, code);
}

test.each([
  ['Try:\n\n```js\n  a();\n```\n\nDone.', '  a();'],
  ['```\na\n```\nand\n~~~\nb\n~~~', 'a\n\nb'],
  ['1. Step\n\n   ```js\n   a();\n   ```', 'a();'],
  ['````md\n```\na\n```\n````', '```\na\n```'],
  ['```js\r\na\r\nb\r\n```', 'a\nb'],
  ['No code', 'No code'],
])('the code of %j is %j', (answerText, expected) => {
  expect(getAnswerCode(answerText)).toBe(expected);
});

test('the preview covers whole lines', () => {
  expect(replaceSelection('x\na(«1»);\ny', '2')).toEqual({
    change: {from: 4, to: 5, insert: '2'},
    firstLineNumber: 2,
    oldText: 'a(1);\n',
    newText: 'a(2);\n',
  });
});

test('the final line break of the selection is kept', () => {
  expect(replaceSelection('«a\n»b', 'x').change.insert).toBe('x\n');
});

test('indentation before the selection is not doubled', () => {
  expect(replaceSelection('  «a»', '  x').newText).toBe('  x');
});
