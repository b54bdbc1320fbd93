import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {SectionTitle} from 'common/List/ListGroup';
import {Touchable} from 'common/Touchable/Touchable';
import {useLayout} from 'hooks/useLayout';
import {useStyles} from './styles';

/** A list row. `leading` and `trailing` are inside its button, and the children are buttons beside it. */
export const GitRow = ({
  title,
  subtitle,
  leading,
  trailing,
  isSelected = false,
  children,
  ...touchableProps
}) => {
  const styles = useStyles();
  const {isLargeText} = useLayout();
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        label={title}
        accessibilityHint={subtitle}
        accessibilityState={{selected: isSelected}}
        style={styles.rowButton}
        {...touchableProps}>
        {leading}
        <View style={styles.fill}>
          <AppText numberOfLines={isLargeText ? 2 : 1} ellipsizeMode="middle">
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="small" color="textMuted" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </Touchable>
      {children}
    </View>
  );
};

/** The title of a group of rows. The children are its buttons. */
export const SectionHeader = ({title, children}) => {
  const styles = useStyles();
  return (
    <View style={styles.sectionHeader}>
      <SectionTitle style={styles.sectionTitle}>{title}</SectionTitle>
      {children}
    </View>
  );
};
