import {useEffect} from 'react';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Overlay} from 'common/Overlay/Overlay';
import {OverlayScrollView} from 'common/Overlay/OverlayScrollView';
import {OverlayTitle} from 'common/Overlay/OverlayTitle';
import {useChosenItem} from 'common/Overlay/useChosenItem';
import {Touchable} from 'common/Touchable/Touchable';
import {useDismissKeyboard} from 'hooks/useKeyboard';
import {useLayout} from 'hooks/useLayout';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';
import {useStyles} from './styles';

const POPOVER_WIDTH = 280;
// A short window shows this many items without scrolling; more go in two columns.
const MAX_SHORT_COLUMN_LENGTH = 5;

const MenuItem = ({item, onPress}) => {
  const styles = useStyles();
  const {label, icon, detail, isDestructive, isChecked, disabled} = item;

  return (
    <Touchable
      role="menuitem"
      label={label}
      accessibilityState={{selected: isChecked}}
      disabled={disabled}
      style={styles.item}
      onPress={onPress}>
      {icon && (
        <Icon name={icon} color={isDestructive ? 'danger' : 'textMuted'} />
      )}
      <AppText color={isDestructive ? 'danger' : 'text'} style={styles.text}>
        {label}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="label" color="textMuted">
          {detail}
        </AppText>
      )}
      {isChecked && <Icon name="check" size={20} color="accentText" />}
      {item.hasSubmenu && <Icon name="chevron-right" size={20} />}
    </Touchable>
  );
};

/**
 * A sheet, or a popover at `anchor`. `items` are `{label, onPress, icon?, detail?,
 * isDestructive?, isChecked?, hasSubmenu?, disabled?, startsGroup?}`; falsy items are skipped.
 * `onPress` runs after the menu is gone, since iOS presents nothing over a closing Modal.
 */
export const ActionMenu = ({
  title,
  subtitle,
  leading,
  items,
  onClose,
  ...overlayProps
}) => {
  const styles = useStyles();
  const {isCompact, isShort} = useLayout();
  const dismissKeyboard = useDismissKeyboard();
  const {chooseItem, runChosenItem} = useChosenItem(onClose);
  const {isVisible} = overlayProps;
  const shownItems = items.filter(Boolean);
  const hasTwoColumns = isShort && shownItems.length > MAX_SHORT_COLUMN_LENGTH;

  useEffect(() => {
    if (isVisible && isCompact) {
      dismissKeyboard();
    }
  }, [isVisible, isCompact, dismissKeyboard]);

  return (
    <Overlay
      label={title}
      width={POPOVER_WIDTH}
      onClose={onClose}
      onHidden={runChosenItem}
      {...overlayProps}>
      <View style={styles.header}>
        {leading}
        <View style={styles.text}>
          <OverlayTitle weight="semiBold" numberOfLines={1}>
            {title}
          </OverlayTitle>
          {Boolean(subtitle) && (
            <AppText
              variant="small"
              color="textMuted"
              numberOfLines={1}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.separator} />
      <OverlayScrollView
        role="menu"
        aria-label={title}
        contentContainerStyle={hasTwoColumns && styles.grid}>
        {shownItems.map((item, index) => (
          <View key={item.label} style={hasTwoColumns && styles.gridCell}>
            {index > 0 && item.startsGroup && !hasTwoColumns && (
              <View style={styles.separator} />
            )}
            <MenuItem item={item} onPress={() => chooseItem(item)} />
          </View>
        ))}
      </OverlayScrollView>
    </Overlay>
  );
};
