import {DocInput} from '@codemirror/language';
import {Text} from '@codemirror/state';
import {TreeFragment} from '@lezer/common';
import {highlightCode} from '@lezer/highlight';
import {createTimeSlicer} from 'utils/createTimeSlicer';
import {getLanguageByName} from './languages';
import {loadLanguageSupport} from './loadLanguageSupport';
import {pruneTree} from './pruneTree';
import {createTokenHighlighter} from './tokenHighlighter';
import {TOKEN_STYLES} from './tokenStyles';

const PARSE_CHUNK_LENGTH = 16_000;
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

async function finishParse(parse, yieldIfNeeded) {
  let tree = null;
  for (let stepCount = 0; !tree; stepCount++) {
    // One step is about one token, which costs less than an await.
    if (stepCount % 16 === 0) {
      await yieldIfNeeded();
    }
    tree = parse.advance();
  }
  await yieldIfNeeded();
  return tree;
}

function* listChunkEnds(code, languageId) {
  // Markdown parses an unfinished list again from its start, so its chunks end at headings.
  const boundary = languageId === 'markdown' ? '\n#' : '';
  let end = code.indexOf(boundary, PARSE_CHUNK_LENGTH);
  while (end !== -1 && end < code.length) {
    yield end;
    end = code.indexOf(boundary, end + PARSE_CHUNK_LENGTH);
  }
}

/**
 * The last step of a parse builds all new nodes at once. So each parse goes one
 * chunk further than the previous one, whose nodes it reuses.
 */
async function parseInSlices(parser, code, chunkEnds, yieldIfNeeded) {
  // Given a string, a stream mode slices off the whole remainder for each line,
  // and Hermes copies every slice.
  const input = new DocInput(Text.of(code.split('\n')));
  let fragments = [];
  for (const end of chunkEnds) {
    const parse = parser.startParse(input, fragments);
    parse.stopAt(end);
    const tree = await finishParse(parse, yieldIfNeeded);
    fragments = TreeFragment.addTree(tree, [], true);
  }
  return finishParse(parser.startParse(input, fragments), yieldIfNeeded);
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
    listChunkEnds(code, languageId),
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
