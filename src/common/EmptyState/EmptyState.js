import {ScrollView, View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Button} from 'common/Button/Button';
import {IconTile} from 'common/Icon/IconTile';
import {useLayout} from 'hooks/useLayout';
import {createStyles} from 'theme/createStyles';

/**
 * Fills its parent with an icon, a title, one sentence and the next `actions`
 * (Button props). A short window leaves out the icon, so that the actions show.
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

  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled">
      {!isShort &&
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
  text: {width: '100%', maxWidth: 340, gap: 4},
  centered: {textAlign: 'center'},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
}));
