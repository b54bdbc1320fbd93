import {ensureSyntaxTree, language, syntaxTree} from '@codemirror/language';
import {Prec, RangeSetBuilder} from '@codemirror/state';
import {Decoration, ViewPlugin} from '@codemirror/view';
import {highlightTree} from '@lezer/highlight';
import {createTokenHighlighter} from 'languages/tokenHighlighter';
import {PARSE_SLICE_MS} from './viewportParser';

export const CLASS_PREFIX = 'token-';

// Over this distance, continuing the real parse costs about as much as a provisional one.
const MAX_CATCH_UP_LENGTH = 10_000;
const MAX_PROVISIONAL_LENGTH = 30_000;

const highlighter = createTokenHighlighter(CLASS_PREFIX);
const marksByClasses = new Map();

function getMark(classes) {
  if (!marksByClasses.has(classes)) {
    marksByClasses.set(classes, Decoration.mark({class: classes}));
  }
  return marksByClasses.get(classes);
}

/**
 * Returns `{tree, offset}` for a visible range. Past the end of the syntax tree
 * it parses the range alone, which cannot tell that it starts inside a comment
 * or string; viewportParser replaces that result.
 */
function getRangeTree(state, {from, to}) {
  const tree = syntaxTree(state);
  if (tree.length >= to) {
    return {tree, offset: 0};
  }
  const extendedTree =
    to - tree.length <= MAX_CATCH_UP_LENGTH &&
    ensureSyntaxTree(state, to, PARSE_SLICE_MS);
  if (extendedTree) {
    return {tree: extendedTree, offset: 0};
  }
  const end = Math.min(to, from + MAX_PROVISIONAL_LENGTH);
  const text = state.doc.sliceString(from, end);
  return {tree: state.facet(language).parser.parse(text), offset: from};
}

/** Returns the token decorations of `visibleRanges`, however far the parser has come. */
export function buildTokenDecorations({state, visibleRanges}) {
  const builder = new RangeSetBuilder();
  for (const range of state.facet(language) ? visibleRanges : []) {
    const {tree, offset} = getRangeTree(state, range);
    const addToken = (from, to, classes) =>
      builder.add(from + offset, to + offset, getMark(classes));
    highlightTree(
      tree,
      highlighter,
      addToken,
      range.from - offset,
      range.to - offset,
    );
  }
  return builder.finish();
}

// High precedence nests token marks inside other marks, such as search matches.
export const viewportHighlighter = Prec.high(
  ViewPlugin.fromClass(
    class {
      constructor(view) {
        this.decorations = buildTokenDecorations(view);
      }

      update({
        view,
        state,
        startState,
        changes,
        viewportMoved,
        viewportChanged,
      }) {
        const tree = syntaxTree(state);
        const isParsed = tree.length >= view.viewport.to;
        const isLanguageChanged =
          startState.facet(language) !== state.facet(language);
        const isTreeChanged = tree !== syntaxTree(startState);
        const isScrolled = viewportMoved || (viewportChanged && changes.empty);

        if (isLanguageChanged || isScrolled || (isTreeChanged && isParsed)) {
          this.decorations = buildTokenDecorations(view);
        } else {
          // An edit that the parser has not reached keeps its surrounding colours.
          this.decorations = this.decorations.map(changes);
        }
      }
    },
    {decorations: plugin => plugin.decorations},
  ),
);
