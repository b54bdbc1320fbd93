import fc from 'fast-check';
import {
  findHeadingIndex,
  parseInline,
  parseMarkdown,
  parseTaskItem,
} from './parseMarkdown';

// prettier-ignore
const FRAGMENTS = [
  '\n', '\n\n', '\r\n', 'text', '# ', '- ', '1. ', '> ', '    ', '```\n', '---\n', '===\n',
  '| a | b |\n', '|---|---|\n', '[a]: /url\n',
];

const getInlineTypes = content => parseInline(content).map(node => node.type);

test('parsing a text as it grows gives the same result as parsing it whole', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...FRAGMENTS), {maxLength: 40, size: 'max'}),
      parts => {
        const text = parts.join('');
        let result = null;
        for (let length = 0; length <= text.length; length++) {
          result = parseMarkdown(text.slice(0, length), result);
        }

        expect(result).toEqual(parseMarkdown(text));
      },
    ),
    {seed: 4, numRuns: 200},
  );
});

test('finished blocks are reused when text is appended', () => {
  const previous = parseMarkdown('a\n\nb\n\nc');

  expect(parseMarkdown('a\n\nb\n\ncd', previous).blocks[0]).toBe(
    previous.blocks[0],
  );
});

test('an unclosed fence is code', () => {
  expect(parseMarkdown('```js\nlet a').blocks).toMatchObject([
    {type: 'fence', info: 'js', content: expect.stringContaining('let a')},
  ]);
});

test.each(['<img src="x">', '[a](javascript:alert(1))', 'See main.py'])(
  '%s stays text',
  content => {
    expect(getInlineTypes(content)).toEqual(['text']);
  },
);

test('a reference link uses a later definition', () => {
  const {references} = parseMarkdown('[a]\n\n[a]: /url');

  expect(parseInline('[a]', references)[0].attributes.href).toBe('/url');
});

test('a task item loses its marker', () => {
  const [item] = parseMarkdown('- [x] Done').blocks[0].children;

  expect(parseTaskItem(item)).toMatchObject({
    isChecked: true,
    children: [{children: [{content: 'Done'}]}],
  });
});

test('a fragment link finds its heading', () => {
  const {blocks} = parseMarkdown('# One\n\n## Größe & `more`');

  expect(findHeadingIndex(blocks, '#gr%C3%B6%C3%9Fe--more')).toBe(1);
});
