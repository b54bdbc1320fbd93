import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {IconButton} from 'common/Button/IconButton';
import {getEventAnchor} from 'common/Touchable/Touchable';
import {useCommandItems} from 'hooks/useCommandItems';
import {useLayout} from 'hooks/useLayout';
import {useOverlayState} from 'hooks/useOverlayState';
import {selectSettings} from 'store/settings/settingsSelectors';
import {selectActivePath, selectHasActiveText} from 'store/tabs/tabsSelectors';
import {getBaseName} from 'utils/paths';
import {useEncodingMenu} from './useEncodingMenu';
import {useIsEditorNarrow} from './useIsEditorNarrow';

const EDIT_COMMAND_IDS = [
  'toggleComment',
  'moveLineUp',
  'moveLineDown',
  'duplicateLine',
  'deleteLine',
  'selectAll',
  'selectNextOccurrence',
  'addCursorAbove',
  'addCursorBelow',
  'showCompletions',
  'toggleFold',
  'unfoldAll',
];

/** The context bar's "More" button and its menus. */
export const EditorMenuButton = () => {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  const isNarrow = useIsEditorNarrow();
  const path = useSelector(selectActivePath);
  const hasText = useSelector(selectHasActiveText);
  const {wordWrap} = useSelector(selectSettings);
  const getCommandItem = useCommandItems();
  const menu = useOverlayState();
  const editMenu = useOverlayState();
  const encodingMenu = useEncodingMenu();
  const getItem = commandId => ({
    ...getCommandItem(commandId),
    ...(isCompact && {detail: null}),
  });

  const items = [
    getItem('undo'),
    getItem('redo'),
    getItem('replace'),
    getItem('goToLine'),
    {
      label: t('editor.editCommands'),
      icon: 'pencil-outline',
      hasSubmenu: true,
      disabled: !hasText,
      onPress: () => editMenu.open(menu.subject),
    },
    {...getItem('toggleWordWrap'), isChecked: wordWrap, startsGroup: true},
    {
      label: encodingMenu.action.label,
      icon: 'translate',
      hasSubmenu: true,
      disabled: !hasText,
      onPress: () => encodingMenu.openAt(menu.subject),
    },
    getItem('showFileHistory'),
    getItem('closeTab'),
    getItem('showCommands'),
  ];
  if (isNarrow) {
    items.splice(2, 0, getItem('find'));
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('editor.more')}
        disabled={!path}
        onPress={event => menu.open(getEventAnchor(event))}
      />
      <ActionMenu
        title={getBaseName(path ?? '')}
        items={items}
        anchor={menu.subject}
        isVisible={menu.isVisible}
        onClose={menu.close}
      />
      <ActionMenu
        title={t('editor.editCommands')}
        items={EDIT_COMMAND_IDS.map(getItem)}
        anchor={editMenu.subject}
        width={340}
        isVisible={editMenu.isVisible}
        onClose={editMenu.close}
      />
      {encodingMenu.menu}
    </>
  );
};
