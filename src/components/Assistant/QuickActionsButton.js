import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {IconButton} from 'common/Button/IconButton';
import {getEventAnchor} from 'common/Touchable/Touchable';
import {useCommandItems} from 'hooks/useCommandItems';
import {useOverlayState} from 'hooks/useOverlayState';
import {QUICK_ACTIONS} from 'store/assistant/assistantSlice';
import {selectHasSelection} from 'store/tabs/tabsSelectors';

/** The context bar's button for Explain, Fix and Write tests. It shows while text is selected. */
export const QuickActionsButton = () => {
  const {t} = useTranslation();
  const hasSelection = useSelector(selectHasSelection);
  const getCommandItem = useCommandItems();
  const menu = useOverlayState();
  const label = t('assistant.askAboutSelection');

  return (
    <>
      {hasSelection && (
        <IconButton
          icon="creation"
          color="accent"
          label={label}
          onPress={event => menu.open(getEventAnchor(event))}
        />
      )}
      <ActionMenu
        title={label}
        items={QUICK_ACTIONS.map(getCommandItem)}
        anchor={menu.subject}
        isVisible={menu.isVisible}
        onClose={menu.close}
      />
    </>
  );
};
