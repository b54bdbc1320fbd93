import {View} from 'react-native';
import {createStyles} from 'theme/createStyles';
import {RADIUS, withOpacity} from 'theme/tokens';
import {useTheme} from 'theme/useTheme';
import {Icon} from './Icon';

/** An icon on a tinted square. `color` is a palette key or a literal colour. */
export const IconTile = ({name, color = 'textMuted', size = 48}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const backgroundColor = withOpacity(colors[color] ?? color, 0.13);
  return (
    <View style={[styles.tile, {width: size, height: size, backgroundColor}]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
};

const useStyles = createStyles(() => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
}));
