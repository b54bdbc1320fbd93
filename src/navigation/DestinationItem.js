import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {useStyles} from './styles';

const MAX_RAIL_FONT_SCALE = 1.15;

/** A row of the drawer, or with `isInRail` a tile of the rail. */
export const DestinationItem = ({
  destination: {route, icon, Badge},
  isInRail = false,
  isActive,
  onPress,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const label = t(`navigation.${route}`);
  const color = isActive ? 'onAccent' : 'railText';
  const textProps = isInRail
    ? {
        variant: 'caption',
        numberOfLines: 1,
        maxFontSizeMultiplier: MAX_RAIL_FONT_SCALE,
      }
    : {weight: 'medium', style: styles.spacer};

  return (
    <Touchable
      label={label}
      accessibilityState={{selected: isActive}}
      style={[
        isInRail ? styles.railItem : styles.drawerItem,
        isActive && styles.activeItem,
      ]}
      onPress={onPress}>
      <Icon name={icon} size={isInRail ? 24 : 22} color={color} />
      <AppText color={color} {...textProps}>
        {label}
      </AppText>
      {Badge && (
        <View style={isInRail && styles.railBadge}>
          <Badge />
        </View>
      )}
    </Touchable>
  );
};
