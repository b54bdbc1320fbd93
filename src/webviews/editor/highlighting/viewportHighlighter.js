import {ensureSyntaxTree, language, syntaxTree} from '@codemirror/language';
import {Prec, StateEffect} from '@codemirror/state';
import {Decoration, EditorView, ViewPlugin} from '@codemirror/view';
import {highlightTree} from '@lezer/highlight';
import {pruneTree} from 'languages/pruneTree';
import {createTokenHighlighter} from 'languages/tokenHighlighter';
import {PARSE_SLICE_MS} from './viewportParser';

export const CLASS_PREFIX = 'token-';

// Over this distance, continuing the real parse costs about as much as a provisional one.
const MAX_CATCH_UP_LENGTH = 10_000;
const MAX_PROVISIONAL_LENGTH = 30_000;
const MAX_RETOKENIZED_LINE_LENGTH = 1000;

// Long lines are coloured this many columns at a time as they scroll into view,
// since every span off screen would still be laid out on each keystroke.
const COLUMN_STEP = 100;

const columnsScrolledEffect = StateEffect.define();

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

/** Returns the decorated token ranges within `ranges`, however far the parser has come, up to `maxColumn`. */
export function getTokenMarks(state, ranges, maxColumn = Infinity) {
  const marks = [];
  let line = state.doc.line(1);
  for (const range of state.facet(language) ? ranges : []) {
    const {tree, offset} = getRangeTree(state, range);
    const addToken = (from, to, classes) => {
      if (from + offset > line.to) {
        line = state.doc.lineAt(from + offset);
      }
      // CodeMirror already clips a very long line to a range that starts inside it.
      const isClipped = range.from > line.from;
      const reachesNextLine = to + offset > line.to;
      if (
        isClipped ||
        reachesNextLine ||
        from + offset - line.from <= maxColumn
      ) {
        marks.push(getMark(classes).range(from + offset, to + offset));
      }
    };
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

const isWrapped = state =>
  state
    .facet(EditorView.contentAttributes)
    .some(attributes => attributes.class === 'cm-lineWrapping');

const isViewportParsed = ({state, viewport}) =>
  syntaxTree(state).length >= viewport.to;

/** Returns a column at or past the right edge of the view. */
function measureMaxColumn({scrollDOM, defaultCharacterWidth}) {
  const column =
    (scrollDOM.scrollLeft + window.innerWidth) / defaultCharacterWidth;
  return (Math.ceil(column / COLUMN_STEP) + 1) * COLUMN_STEP;
}

class ViewportHighlighter {
  constructor(view) {
    this.maxColumn = measureMaxColumn(view);
    this.highlightViewport(view);
  }

  /** Called after a scroll, a resize or a change of font size. */
  checkColumns(view) {
    const maxColumn = measureMaxColumn(view);
    if (maxColumn !== this.maxColumn) {
      this.maxColumn = maxColumn;
      view.dispatch({effects: columnsScrolledEffect.of(null)});
    }
  }

  update({
    view,
    state,
    startState,
    changes,
    transactions,
    viewportMoved,
    viewportChanged,
  }) {
    const areColumnsChanged =
      isWrapped(state) !== isWrapped(startState) ||
      transactions.some(({effects}) =>
        effects.some(effect => effect.is(columnsScrolledEffect)),
      );
    const isLanguageChanged =
      startState.facet(language) !== state.facet(language);
    const isScrolled = viewportMoved || (viewportChanged && changes.empty);
    const isReparsed =
      syntaxTree(state) !== syntaxTree(startState) && isViewportParsed(view);

    if (isLanguageChanged || areColumnsChanged || isScrolled || isReparsed) {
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
      getTokenMarks(
        view.state,
        view.visibleRanges,
        isWrapped(view.state) ? Infinity : this.maxColumn,
      ),
    );
    this.isProvisional = !isViewportParsed(view);
  }

  highlightCursorLine(state) {
    const line = state.doc.lineAt(state.selection.main.head);
    if (line.length <= MAX_RETOKENIZED_LINE_LENGTH) {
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
    eventObservers: {
      scroll(event, view) {
        this.checkColumns(view);
      },
    },
    provide: plugin =>
      EditorView.updateListener.of(({view, geometryChanged, docChanged}) => {
        if (geometryChanged && !docChanged) {
          view.plugin(plugin)?.checkColumns(view);
        }
      }),
  }),
);
