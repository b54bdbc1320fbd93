import {syntaxHighlighting} from '@codemirror/language';
import {EditorView} from '@codemirror/view';
import {createTokenHighlighter} from 'languages/tokenHighlighter';
import {getTokenStyle, TOKEN_STYLES} from 'languages/tokenStyles';

const CLASS_PREFIX = 'token-';

const tokenHighlighting = syntaxHighlighting(
  createTokenHighlighter(CLASS_PREFIX),
);

/** Returns the extension that colours tokens with the theme palette `colors`. */
export function createHighlighting(colors) {
  const rules = Object.keys(TOKEN_STYLES).map(tokenType => [
    `.${CLASS_PREFIX}${tokenType}`,
    getTokenStyle(tokenType, colors),
  ]);
  return [tokenHighlighting, EditorView.theme(Object.fromEntries(rules))];
}
