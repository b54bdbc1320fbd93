import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {useStyles} from './styles';

/** One line of small print with an icon. */
export const Notice = ({
  icon = 'information-outline',
  color = 'textMuted',
  children,
}) => {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="small" color={color} style={styles.shrinking}>
        {children}
      </AppText>
    </View>
  );
};
