import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {getErrorMessage} from 'localization/i18n';
import {getEncodingName, UTF_8} from 'services/documents/textCodec';
import {commandRequested} from 'store/commands/commandsActions';
import {selectActiveStatus} from 'store/tabs/tabsSelectors';
import {useActiveDocumentAction} from './useActiveDocumentAction';
import {useEncodingMenu} from './useEncodingMenu';

/** The most urgent notice about the active file, with its remedies. */
export const DocumentBanner = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(selectActiveStatus);
  const runAction = useActiveDocumentAction();
  const encodingMenu = useEncodingMenu();
  if (!status) {
    return null;
  }

  const {kind, diskState, saveError, encoding} = status;
  const createAction = (labelKey, action) => ({
    label: t(labelKey),
    onPress: () => runAction(action),
  });
  const overwriteFile = (documents, textDocument) =>
    documents.overwriteFile(textDocument);
  const saveFailure =
    saveError && t('editor.saveFailed', {reason: getErrorMessage(saveError)});

  if (diskState === 'changed') {
    const actions = [
      createAction('editor.keepMine', overwriteFile),
      createAction('editor.loadDiskVersion', (documents, textDocument) =>
        documents.reloadDocument(textDocument),
      ),
    ];
    return (
      <Banner
        tone="warning"
        message={saveFailure ?? t('editor.changedOnDisk')}
        actions={actions}
      />
    );
  }
  if (diskState === 'deleted') {
    const actions = [
      kind === 'text' && createAction('editor.restoreFile', overwriteFile),
      {
        label: t('commands.closeTab'),
        onPress: () => dispatch(commandRequested('closeTab')),
      },
    ];
    return (
      <Banner
        tone="danger"
        message={saveFailure ?? t('editor.deletedOnDisk')}
        actions={actions.filter(Boolean)}
      />
    );
  }
  if (saveError) {
    const action =
      saveError.code === 'UNENCODABLE_CHARACTER'
        ? createAction('editor.saveAsUtf8', (documents, textDocument) =>
            documents.saveWithEncoding(textDocument, UTF_8),
          )
        : createAction('common.retry', (documents, textDocument) =>
            documents.saveDocument(textDocument),
          );
    return <Banner tone="danger" message={saveFailure} actions={[action]} />;
  }
  if (kind === 'invalidText') {
    const message = t('editor.invalidNotice', {
      encoding: getEncodingName(encoding),
    });
    return (
      <>
        <Banner
          tone="warning"
          icon="lock-outline"
          message={message}
          actions={[encodingMenu.action]}
        />
        {encodingMenu.menu}
      </>
    );
  }
  return (
    kind === 'largeText' && (
      <Banner icon="lock-outline" message={t('editor.largeNotice')} />
    )
  );
};
