import {View} from 'react-native';
import {createStyles} from 'theme/createStyles';
import {RADIUS} from 'theme/tokens';

/** `fraction` is from 0 to 1. */
export const ProgressBar = ({label, fraction}) => {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
};

const useStyles = createStyles(colors => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inputBackground,
  },
  fill: {
    height: '100%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
