import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {useStyles} from './styles';

/** A row with a title. It is a button when it has `onPress`. */
export const ListRow = ({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  hasChevron = false,
  isSelected = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const rowStyle = [styles.row, isSelected && styles.selectedRow, style];
  const content = (
    <>
      {leading}
      <View style={styles.rowText}>
        <AppText
          weight="medium"
          color={titleColor}
          numberOfLines={2}
          ellipsizeMode="middle">
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );

  return touchableProps.onPress ? (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      accessibilityState={{selected: isSelected}}
      style={rowStyle}
      {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
};
