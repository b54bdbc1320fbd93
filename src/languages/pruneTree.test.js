import {highlightTree} from '@lezer/highlight';
import fc from 'fast-check';
import {loadLanguageSupport} from './loadLanguageSupport';
import {pruneTree} from './pruneTree';
import {createTokenHighlighter} from './tokenHighlighter';

const highlighter = createTokenHighlighter();

function listTokens(tree, from, to) {
  const tokens = [];
  highlightTree(tree, highlighter, (...token) => tokens.push(token), from, to);
  return tokens;
}

test.each([
  ['swift', 'let a = "b" // c\n'],
  ['javascript', 'a.b(html`<p id="c">${d}</p>`);\n'],
  ['markdown', '- *a* <b id="c">\n\n<style>p {top: 0}</style>\n\n'],
  ['php', '<p id="a"><?php echo 1; ?></p>\n'],
])(
  'pruneTree keeps the tokens of any range of %s',
  async (languageId, line) => {
    const {language} = await loadLanguageSupport(languageId);
    const tree = language.parser.parse(line.repeat(300));

    fc.assert(
      fc.property(fc.nat(tree.length - 300), fc.nat(300), (from, length) => {
        const to = from + length;
        expect(listTokens(pruneTree(tree, from, to), from, to)).toEqual(
          listTokens(tree, from, to),
        );
      }),
      {seed: 1},
    );
  },
);

test('pruneTree drops the nodes far from the range', async () => {
  const {language} = await loadLanguageSupport('swift');
  const tree = language.parser.parse('let a\n'.repeat(10_000));

  expect(listTokens(pruneTree(tree, 59_990, 60_000), 0, 59_000)).toEqual([]);
});
