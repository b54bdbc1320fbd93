import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useCopyText} from 'hooks/useCopyText';
import {useServices} from 'hooks/useServices';
import {ROUTES} from 'navigation/routes';
import {
  applyCodeEdit,
  insertCode,
  prepareReplacement,
} from 'services/ai/editorActions';
import {destinationRequested} from 'store/layout/layoutSlice';
import {getBaseName} from 'utils/paths';

/** Returns what the buttons of an answer do. `showReplacement` must be memoised. */
export function useCodeActions(showReplacement) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {editor, prompts} = useServices();
  const copyText = useCopyText();

  return useMemo(() => {
    const showError = error => prompts.showError(error);
    const showEdit = (messageKey, {path}) => {
      dispatch(destinationRequested({route: ROUTES.editor}));
      prompts.showToast(t(messageKey, {name: getBaseName(path)}));
    };

    return {
      insertAtCursor: code =>
        insertCode(editor, code).then(
          textDocument => showEdit('assistant.inserted', textDocument),
          showError,
        ),
      previewReplacement: code =>
        prepareReplacement(editor, code).then(showReplacement, showError),
      applyReplacement: edit =>
        applyCodeEdit(editor, edit).then(
          () => showEdit('assistant.replaced', edit.textDocument),
          showError,
        ),
      copyCode: code => copyText(code, t('assistant.copied')),
    };
  }, [editor, prompts, copyText, dispatch, t, showReplacement]);
}
