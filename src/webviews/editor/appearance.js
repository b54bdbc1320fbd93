import {foldGutter} from '@codemirror/language';
import {EditorState} from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  lineNumbers,
} from '@codemirror/view';
import {indentationMarkers} from '@replit/codemirror-indentation-markers';
import {COLORS} from 'theme/colors';
import {withOpacity} from 'theme/tokens';
import {hangingIndentation} from './hangingIndentation';
import {createHighlighting} from './highlighting/createHighlighting';
import {CODE_FONT} from './pageStyles';

function createFoldMarker(isOpen) {
  const marker = document.createElement('span');
  marker.className = isOpen ? 'fold-marker fold-marker-open' : 'fold-marker';
  return marker;
}

function createTheme({colors, isDark, settings}) {
  return EditorView.theme(
    {
      '&': {
        height: '100%',
        color: colors.text,
        backgroundColor: colors.editorBackground,
        fontSize: `${settings.fontSize}px`,
      },
      '&.cm-focused': {outline: 'none'},
      '.cm-scroller': {
        fontFamily: CODE_FONT,
        fontVariantLigatures: 'none',
        lineHeight: 1.6,
        overscrollBehavior: 'contain',
        touchAction: 'pan-x pan-y',
        scrollbarWidth: 'thin',
        scrollbarColor: `${colors.border} transparent`,
      },
      '.cm-content': {padding: '8px 0 96px', caretColor: colors.accent},
      '.cm-line': {
        padding: '0 16px 0 calc(2px + var(--hanging-indent, 0px))',
        textIndent: 'calc(-1 * var(--hanging-indent, 0px))',
      },
      '.cm-content ::selection': {backgroundColor: colors.selectionBackground},
      '.cm-activeLine': {backgroundColor: colors.activeLineBackground},
      '.cm-gutters': {
        border: 'none',
        color: colors.lineNumber,
        backgroundColor: colors.editorBackground,
        userSelect: 'none',
        WebkitUserSelect: 'none',
      },
      '.cm-activeLineGutter': {
        color: colors.text,
        backgroundColor: colors.activeLineBackground,
      },
      '.cm-lineNumbers .cm-gutterElement': {
        minWidth: '2ch',
        boxSizing: 'content-box',
        padding: '0 0 0 20px',
      },
      '.cm-foldGutter .cm-gutterElement': {width: '18px', textAlign: 'center'},
      '.cm-foldGutter .fold-marker': {
        display: 'inline-block',
        width: '4px',
        height: '4px',
        padding: 0,
        verticalAlign: '0.15em',
        border: `solid ${colors.accentText}`,
        borderWidth: '0 1.5px 1.5px 0',
        transform: 'rotate(-45deg)',
      },
      '.cm-foldGutter .fold-marker-open': {
        borderColor: withOpacity(colors.lineNumber, 0.55),
        transform: 'rotate(45deg)',
      },
      '.cm-foldPlaceholder': {
        margin: '0 4px',
        padding: '0 8px',
        border: 'none',
        borderRadius: '8px',
        color: colors.textMuted,
        backgroundColor: colors.inputBackground,
      },
      '&.cm-focused .cm-matchingBracket': {
        backgroundColor: 'transparent',
        outline: `1px solid ${withOpacity(colors.lineNumber, 0.6)}`,
        borderRadius: '2px',
      },
      '&.cm-focused .cm-nonmatchingBracket': {
        backgroundColor: colors.diffRemovedBackground,
      },
      '.cm-specialChar': {color: colors.danger},
    },
    {dark: isDark},
  );
}

export const appearanceFeature = () => ({
  extension: [
    lineNumbers(),
    foldGutter({markerDOM: createFoldMarker}),
    highlightActiveLine(),
    highlightActiveLineGutter(),
    highlightSpecialChars(),
    indentationMarkers({
      highlightActiveBlock: false,
      markerType: 'codeOnly',
      colors: {light: COLORS.light.border, dark: COLORS.dark.border},
    }),
    EditorView.contentAttributes.of(view => ({
      'aria-label': view.state.phrase('Code'),
      // A read-only file is not contenteditable, and would take no keyboard focus.
      tabindex: '0',
    })),
  ],
  createThemedExtension: context => [
    createTheme(context),
    createHighlighting(context.colors),
    EditorState.tabSize.of(context.settings.tabWidth),
    context.settings.wordWrap
      ? [EditorView.lineWrapping, hangingIndentation]
      : [],
  ],
});
