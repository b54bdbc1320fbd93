import {useCommandHandler} from 'hooks/useCommandHandler';
import {useOverlayState} from 'hooks/useOverlayState';
import {useServices} from 'hooks/useServices';
import {LanguagePicker} from './LanguagePicker';

/** The picker for the active file. It is not part of the status bar, which the keyboard hides on a phone. */
export const FileLanguageDialog = () => {
  const {documents, editor} = useServices();
  const {
    subject: textDocument,
    key,
    isVisible,
    open,
    close,
  } = useOverlayState();

  useCommandHandler('chooseLanguage', () => open(editor.activeDocument));

  return (
    textDocument && (
      <LanguagePicker
        key={key}
        selectedId={textDocument.chosenLanguageId}
        isVisible={isVisible}
        onClose={close}
        onSelect={id =>
          documents.runInBackground(documents.setLanguage(textDocument, id))
        }
      />
    )
  );
};
