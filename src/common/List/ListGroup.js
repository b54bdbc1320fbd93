import {Children} from 'react';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {useStyles} from './styles';

export const SectionTitle = ({children, style}) => {
  const styles = useStyles();
  return (
    <AppText
      role="heading"
      variant="caption"
      weight="semiBold"
      color="textMuted"
      style={[styles.sectionTitle, style]}>
      {children}
    </AppText>
  );
};

/** A card of rows with separators, an optional title above and a footer sentence below. */
export const ListGroup = ({title, footer, children}) => {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      {Boolean(title) && <SectionTitle>{title}</SectionTitle>}
      <View style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && styles.separator}>
            {child}
          </View>
        ))}
      </View>
      {Boolean(footer) && (
        <AppText variant="small" color="textMuted">
          {footer}
        </AppText>
      )}
    </View>
  );
};
