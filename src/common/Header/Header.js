import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {IconButton} from 'common/Button/IconButton';
import {useDismissKeyboard} from 'hooks/useKeyboard';
import {useLayout} from 'hooks/useLayout';
import {createStyles} from 'theme/createStyles';
import {HEADER_HEIGHT, MAX_BAR_FONT_SCALE} from 'theme/tokens';

const MenuButton = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dismissKeyboard = useDismissKeyboard();
  const openMenu = () => {
    dismissKeyboard();
    navigation.openDrawer();
  };
  return (
    <IconButton
      icon="menu"
      color="text"
      label={t('common.menu')}
      onPress={openMenu}
    />
  );
};

/**
 * The bar of a screen or pane. It starts with Back if `onBack` is given, and
 * otherwise with the menu button in the compact layout. `content` replaces the
 * title, and `children` are the trailing buttons.
 */
export const Header = ({
  title,
  content,
  onBack,
  hasBorder = true,
  children,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isCompact} = useLayout();

  return (
    <View
      style={[
        styles.header,
        hasBorder && styles.border,
        !onBack && !isCompact && styles.indented,
      ]}>
      {onBack && (
        <IconButton
          icon="chevron-left"
          color="text"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      {!onBack && isCompact && <MenuButton />}
      <View style={styles.content}>
        {content ?? (
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  border: {borderBottomWidth: 1, borderColor: colors.border},
  indented: {paddingLeft: 16},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: 4,
  },
  title: {flexShrink: 1},
}));
