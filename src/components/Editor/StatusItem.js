import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';
import {useStyles} from './styles';

/** One entry of the status bar; a button if it has `onPress`. `text` defaults to `label`. */
export const StatusItem = ({
  label,
  text = label,
  icon,
  color = 'textMuted',
  onPress,
}) => {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.statusText}>
        {text}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable
      label={label}
      style={[styles.statusItem, styles.statusButton]}
      onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.statusItem}>{content}</View>
  );
};
