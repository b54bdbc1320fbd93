import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Dialog} from 'common/Dialog/Dialog';
import {TextField} from 'common/TextField/TextField';
import {useCommandHandler} from 'hooks/useCommandHandler';
import {useOverlayState} from 'hooks/useOverlayState';
import {useServices} from 'hooks/useServices';
import {fileOpenRequested} from 'store/tabs/tabsSlice';

export const GoToLineDialog = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {editor} = useServices();
  const {subject, isVisible, open, close} = useOverlayState();
  const [text, setText] = useState('');

  useCommandHandler('goToLine', () => {
    setText('');
    open({
      path: editor.activeDocument.path,
      lineCount: editor.activeDocument.text.lines,
    });
  });
  if (!subject) {
    return null;
  }

  const line = Number(text);
  const isValid =
    Number.isInteger(line) && line >= 1 && line <= subject.lineCount;
  const rangeText = t('editor.lineRange', {count: subject.lineCount});

  const goToLine = () => {
    if (isValid) {
      dispatch(fileOpenRequested({path: subject.path, line}));
      close();
    }
  };

  return (
    <Dialog
      title={t('commands.goToLine')}
      actions={[
        {
          label: t('editor.go'),
          variant: 'primary',
          disabled: !isValid,
          onPress: goToLine,
        },
      ]}
      isVisible={isVisible}
      onClose={close}
      onHidden={() => editor.focusEditor()}>
      <TextField
        autoFocus
        inputMode="numeric"
        enterKeyHint="go"
        submitBehavior="submit"
        label={t('editor.lineNumber')}
        value={text}
        hint={rangeText}
        error={text !== '' && !isValid ? rangeText : null}
        onChangeText={setText}
        onSubmitEditing={goToLine}
      />
    </Dialog>
  );
};
