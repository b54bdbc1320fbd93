import {useTranslation} from 'react-i18next';
import {Dialog} from 'common/Dialog/Dialog';
import {DiffView} from 'common/DiffView/DiffView';
import {READING_WIDTH} from 'theme/tokens';

/** Shows a result of `prepareReplacement` before it is applied. */
export const ReplaceDialog = ({replacement, isVisible, onConfirm, onClose}) => {
  const {t} = useTranslation();
  if (!replacement) {
    return null;
  }
  const {textDocument, oldText, newText, firstLineNumber} = replacement;
  const confirmReplacement = () => {
    onClose();
    onConfirm(replacement);
  };

  return (
    <Dialog
      title={t('assistant.replace')}
      width={READING_WIDTH}
      isVisible={isVisible}
      actions={[
        {
          label: t('assistant.confirmReplace'),
          variant: 'primary',
          disabled: !isVisible,
          onPress: confirmReplacement,
        },
      ]}
      onClose={onClose}>
      <DiffView
        path={textDocument.path}
        oldText={oldText}
        newText={newText}
        firstLineNumber={firstLineNumber}
      />
    </Dialog>
  );
};
