import {EditorView} from '@codemirror/view';
import {getTokenStyle, TOKEN_STYLES} from 'languages/tokenStyles';
import {viewportHighlighter, CLASS_PREFIX} from './viewportHighlighter';
import {viewportParser} from './viewportParser';

/** Returns the extension that colours tokens with the theme palette `colors`. */
export function createHighlighting(colors) {
  const rules = Object.keys(TOKEN_STYLES).map(tokenType => [
    `.${CLASS_PREFIX}${tokenType}`,
    getTokenStyle(tokenType, colors),
  ]);
  return [
    viewportHighlighter,
    viewportParser,
    EditorView.theme(Object.fromEntries(rules)),
  ];
}
