import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {useLayout} from 'hooks/useLayout';
import {useStyles} from './styles';

/** A row with a title, and a `value` text at its end, or under it with large text. It is a button when it has `onPress`. */
export const ListRow = ({
  title,
  subtitle,
  value,
  titleColor,
  leading,
  trailing,
  hasChevron = false,
  isSelected = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const {isLargeText} = useLayout();
  const valueText = Boolean(value) && (
    <AppText color="textMuted" style={!isLargeText && styles.rowValue}>
      {value}
    </AppText>
  );
  const rowStyle = [styles.row, isSelected && styles.selectedRow, style];
  const content = (
    <>
      {leading}
      <View style={styles.rowText}>
        <AppText
          weight="medium"
          color={titleColor}
          numberOfLines={isLargeText ? 4 : 2}
          ellipsizeMode="middle">
          {title}
        </AppText>
        {isLargeText && valueText}
        {Boolean(subtitle) && (
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {hasChevron && !isLargeText && <Icon name="chevron-right" />}
    </>
  );

  return touchableProps.onPress ? (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      accessibilityValue={value ? {text: value} : undefined}
      accessibilityState={{selected: isSelected}}
      style={rowStyle}
      {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
};
