import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {getEventAnchor} from 'common/Touchable/Touchable';
import {useOverlayState} from 'hooks/useOverlayState';
import {ENCODINGS} from 'services/documents/textCodec';
import {selectActiveStatus} from 'store/tabs/tabsSelectors';
import {useActiveDocumentAction} from './useActiveDocumentAction';

/** Returns the "Reopen with encoding" `action`, the `menu` that it opens, and `openAt(anchor)`. */
export function useEncodingMenu() {
  const {t} = useTranslation();
  const currentEncoding = useSelector(
    state => selectActiveStatus(state)?.encoding,
  );
  const runAction = useActiveDocumentAction();
  const {isVisible, subject: anchor, open, close} = useOverlayState();
  const label = t('editor.reopenWithEncoding');

  const items = ENCODINGS.map(({id, name}) => ({
    label: name,
    isChecked: id === currentEncoding,
    onPress: () =>
      runAction((documents, textDocument) =>
        documents.reopenWithEncoding(textDocument, id),
      ),
  }));

  return {
    action: {label, onPress: event => open(getEventAnchor(event))},
    openAt: open,
    menu: (
      <ActionMenu
        title={label}
        items={items}
        anchor={anchor}
        isVisible={isVisible}
        onClose={close}
      />
    ),
  };
}
