import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Button} from 'common/Button/Button';
import {IconTile} from 'common/Icon/IconTile';
import {useLayout} from 'hooks/useLayout';
import {createStyles} from 'theme/createStyles';

const MIN_ICON_HEIGHT = 160;

/**
 * Fills its parent with an icon, a title, one sentence and the next `actions`
 * (Button props). With little height it leaves out the icon, so that the text shows.
 */
export const EmptyState = ({
  icon,
  iconColor,
  illustration,
  title,
  message,
  actions = [],
  children,
}) => {
  const styles = useStyles();
  const {isShort} = useLayout();
  const [height, setHeight] = useState(0);
  // A hidden screen has a height of 0.
  const hidesIcon = isShort || (height > 0 && height < MIN_ICON_HEIGHT);

  return (
    <ScrollView
      contentContainerStyle={[
        styles.container,
        hidesIcon && styles.lowContainer,
      ]}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {!hidesIcon &&
        (illustration ?? <IconTile name={icon} color={iconColor} size={56} />)}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={illustration ? 'title' : 'heading'}
          style={styles.centered}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant="label" color="textMuted" style={styles.centered}>
            {message}
          </AppText>
        )}
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              variant={index === 0 ? 'primary' : 'secondary'}
              {...action}
            />
          ))}
        </View>
      )}
      {children}
    </ScrollView>
  );
};

const useStyles = createStyles(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 24,
  },
  lowContainer: {paddingVertical: 8},
  text: {width: '100%', maxWidth: 340, gap: 4},
  centered: {textAlign: 'center'},
  actions: {
    maxWidth: 400,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
}));
