import {useSelector} from 'react-redux';
import {useServices} from 'hooks/useServices';
import {getSelectedRange} from 'services/documents/textPositions';
import {createSnippetBody} from 'services/snippets/snippetSyntax';
import {selectSettings} from 'store/settings/settingsSelectors';

/** Returns a function that gives the editor's selection as a snippet body. */
export function useSelectionBody() {
  const {editor} = useServices();
  const {tabWidth} = useSelector(selectSettings);

  return function getSelectionBody() {
    const {text, indentUnit} = editor.activeDocument;
    const {from, to} = getSelectedRange(editor.activeDocument);
    const [baseIndent] = /^[ \t]*/.exec(text.lineAt(from).text);
    return createSnippetBody(text.sliceString(from, to), {
      baseIndent,
      indentUnit: indentUnit ?? ' '.repeat(tabWidth),
    });
  };
}
