import {ensureSyntaxTree, language, syntaxTree} from '@codemirror/language';
import {Prec} from '@codemirror/state';
import {Decoration, ViewPlugin} from '@codemirror/view';
import {highlightTree} from '@lezer/highlight';
import {pruneTree} from 'languages/pruneTree';
import {createTokenHighlighter} from 'languages/tokenHighlighter';
import {PARSE_SLICE_MS} from './viewportParser';

export const CLASS_PREFIX = 'token-';

// Over this distance, continuing the real parse costs about as much as a provisional one.
const MAX_CATCH_UP_LENGTH = 10_000;
const MAX_PROVISIONAL_LENGTH = 30_000;
const MAX_RETOKENISED_LINE_LENGTH = 1000;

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

/** Returns the decorated token ranges within `ranges`, however far the parser has come. */
export function getTokenMarks(state, ranges) {
  const marks = [];
  for (const range of state.facet(language) ? ranges : []) {
    const {tree, offset} = getRangeTree(state, range);
    const addToken = (from, to, classes) =>
      marks.push(getMark(classes).range(from + offset, to + offset));
    const start = range.from - offset;
    const end = range.to - offset;
    highlightTree(
      pruneTree(tree, start, end),
      highlighter,
      addToken,
      start,
      end,
    );
  }
  return marks;
}

const isViewportParsed = ({state, viewport}) =>
  syntaxTree(state).length >= viewport.to;

class ViewportHighlighter {
  constructor(view) {
    this.highlightViewport(view);
  }

  update({view, state, startState, changes, viewportMoved, viewportChanged}) {
    const isLanguageChanged =
      startState.facet(language) !== state.facet(language);
    const isScrolled = viewportMoved || (viewportChanged && changes.empty);
    const isReparsed =
      syntaxTree(state) !== syntaxTree(startState) && isViewportParsed(view);

    if (isLanguageChanged || isScrolled || isReparsed) {
      this.highlightViewport(view);
    } else if (!changes.empty) {
      // Until the parser reaches an edit, the text around it keeps its colours.
      this.decorations = this.decorations.map(changes);
      if (this.isProvisional) {
        this.highlightCursorLine(state);
      }
    }
  }

  highlightViewport(view) {
    this.decorations = Decoration.set(
      getTokenMarks(view.state, view.visibleRanges),
    );
    this.isProvisional = !isViewportParsed(view);
  }

  highlightCursorLine(state) {
    const line = state.doc.lineAt(state.selection.main.head);
    if (line.length <= MAX_RETOKENISED_LINE_LENGTH) {
      this.decorations = this.decorations.update({
        filterFrom: line.from,
        filterTo: line.to,
        filter: (from, to) => from < line.from || to > line.to,
        add: getTokenMarks(state, [line]),
      });
    }
  }
}

// High precedence nests token marks inside other marks, such as search matches.
export const viewportHighlighter = Prec.high(
  ViewPlugin.fromClass(ViewportHighlighter, {
    decorations: plugin => plugin.decorations,
  }),
);
