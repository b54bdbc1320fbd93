import {autocompletion} from '@codemirror/autocomplete';
import {EditorState} from '@codemirror/state';
import {EditorView} from '@codemirror/view';
import {OVERLAY_SHADOW, RADIUS} from 'theme/tokens';
import {CODE_FONT} from '../pageStyles';
import {deferredAcceptance} from './acceptFirstCompletion';

const WORD_PATTERN = /[\p{L}_$][\p{L}\p{N}_$]{2,60}/gu;
const TYPED_WORD_PATTERN = /[\p{L}_$][\p{L}\p{N}_$]*$/u;

// Only this many characters on each side of the cursor are read, so the cost of a keystroke is constant.
const WORD_SEARCH_RADIUS = 50_000;

// The list shows four rows, and is rendered again on each keystroke.
const MAX_RENDERED_OPTION_COUNT = 20;

function completeNearbyWord(context) {
  const typedWord = context.matchBefore(TYPED_WORD_PATTERN);
  if (!typedWord && !context.explicit) {
    return null;
  }
  const {doc} = context.state;
  const from = typedWord?.from ?? context.pos;
  const textBefore = doc.sliceString(
    Math.max(0, from - WORD_SEARCH_RADIUS),
    from,
  );
  const textAfter = doc.sliceString(
    context.pos,
    context.pos + WORD_SEARCH_RADIUS,
  );
  const words = new Set(`${textBefore} ${textAfter}`.match(WORD_PATTERN));
  return {
    from,
    options: [...words].map(label => ({label})),
    validFor: /^[\p{L}\p{N}_$]*$/u,
  };
}

const WORD_COMPLETION_DATA = [{autocomplete: completeNearbyWord}];

const createCompletionTheme = colors =>
  EditorView.theme({
    '.cm-tooltip': {
      overflow: 'hidden',
      border: `1px solid ${colors.border}`,
      borderRadius: `${RADIUS.control}px`,
      color: colors.text,
      backgroundColor: colors.surfaceRaised,
      boxShadow: OVERLAY_SHADOW,
    },
    '.cm-tooltip.cm-tooltip-autocomplete > ul': {
      minWidth: '200px',
      maxHeight: '176px',
      fontFamily: CODE_FONT,
      fontVariantLigatures: 'none',
    },
    '.cm-tooltip.cm-tooltip-autocomplete > ul > li': {
      padding: '0 12px',
      lineHeight: '44px',
    },
    '.cm-tooltip.cm-tooltip-autocomplete > ul > li[aria-selected]': {
      color: colors.text,
      backgroundColor: colors.accentTint,
    },
    '.cm-completionMatchedText': {
      textDecoration: 'none',
      fontWeight: 'bold',
      color: colors.accentText,
    },
    '.cm-completionDetail': {
      marginLeft: '12px',
      fontSize: '0.85em',
      fontStyle: 'normal',
      color: colors.textMuted,
    },
    '.cm-snippetField': {backgroundColor: colors.inputBackground},
  });

export const completionFeature = () => ({
  extension: [
    // Nothing is preselected, so Enter always starts a new line; Tab takes the first completion.
    autocompletion({
      icons: false,
      selectOnOpen: false,
      interactionDelay: 0,
      maxRenderedOptions: MAX_RENDERED_OPTION_COUNT,
    }),
    deferredAcceptance,
    EditorState.languageData.of(() => WORD_COMPLETION_DATA),
  ],
  createThemedExtension: ({colors}) => createCompletionTheme(colors),
});
