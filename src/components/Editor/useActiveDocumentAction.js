import {useServices} from 'hooks/useServices';

/** Returns a function that runs `action(documents, textDocument)` on the shown file and reports a failure. */
export function useActiveDocumentAction() {
  const {documents, editor} = useServices();
  return action =>
    documents.runInBackground(action(documents, editor.activeDocument));
}
