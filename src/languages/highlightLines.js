import {DocInput} from '@codemirror/language';
import {Text} from '@codemirror/state';
import {highlightCode} from '@lezer/highlight';
import {createTimeSlicer} from 'utils/createTimeSlicer';
import {getLanguageByName} from './languages';
import {loadLanguageSupport} from './loadLanguageSupport';
import {pruneTree} from './pruneTree';
import {createTokenHighlighter} from './tokenHighlighter';
import {TOKEN_STYLES} from './tokenStyles';

const HIGHLIGHT_CHUNK_LENGTH = 4000;

const highlighter = createTokenHighlighter();
const tokenTypesByClasses = new Map([['', null]]);

// Where tokens nest, the later style wins, as it does in the editor's stylesheet.
function getTokenType(classes) {
  if (!tokenTypesByClasses.has(classes)) {
    const tokenTypes = classes.split(' ');
    tokenTypesByClasses.set(
      classes,
      Object.keys(TOKEN_STYLES).findLast(type => tokenTypes.includes(type)),
    );
  }
  return tokenTypesByClasses.get(classes);
}

async function loadFenceLanguages(markdown) {
  for (const [, fenceInfo] of markdown.matchAll(/(?:```|~~~) *([^\s`~]+)/g)) {
    await loadLanguageSupport(getLanguageByName(fenceInfo).id);
  }
}

async function parseInSlices(parser, code, yieldIfNeeded) {
  // Given a string, a stream mode slices off the whole remainder for each line,
  // and Hermes copies every slice.
  const parse = parser.startParse(new DocInput(Text.of(code.split('\n'))));
  let tree = null;
  for (let stepCount = 0; !tree; stepCount++) {
    // One step is about one token, which costs less than an await.
    if (stepCount % 16 === 0) {
      await yieldIfNeeded();
    }
    tree = parse.advance();
  }
  return tree;
}

/**
 * Resolves with one array of spans `{text, tokenType}` for each line of `code`,
 * or null for plain text. `tokenType` is a key of TOKEN_STYLES or null. Yields
 * to the event loop, and throws CANCELLED after `signal` is aborted.
 */
export async function highlightLines(code, languageId, signal) {
  const support = await loadLanguageSupport(languageId);
  if (!support) {
    return null;
  }
  if (languageId === 'markdown') {
    await loadFenceLanguages(code);
  }
  const yieldIfNeeded = createTimeSlicer(signal);
  const tree = await parseInSlices(
    support.language.parser,
    code,
    yieldIfNeeded,
  );

  const lines = [[]];
  const addLine = () => lines.push([]);
  const addSpan = (text, classes) => {
    const tokenType = getTokenType(classes);
    const previousSpan = lines.at(-1).at(-1);
    if (previousSpan?.tokenType === tokenType) {
      previousSpan.text += text;
    } else {
      lines.at(-1).push({text, tokenType});
    }
  };
  for (let from = 0; from < code.length; from += HIGHLIGHT_CHUNK_LENGTH) {
    const to = Math.min(code.length, from + HIGHLIGHT_CHUNK_LENGTH);
    highlightCode(
      code,
      pruneTree(tree, from, to),
      highlighter,
      addSpan,
      addLine,
      from,
      to,
    );
    await yieldIfNeeded();
  }
  return lines;
}
