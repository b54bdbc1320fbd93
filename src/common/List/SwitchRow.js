import {Switch, View} from 'react-native';
import {useTheme} from 'theme/useTheme';
import {ListRow} from './ListRow';
import {useStyles} from './styles';

/** The whole row is the control, since a Switch is lower than a touch target. */
export const SwitchRow = ({value, disabled, onValueChange, ...rowProps}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const indicator = (
    <View
      aria-hidden
      inert
      style={[styles.switchIndicator, disabled && styles.disabledSwitch]}>
      <Switch
        value={value}
        trackColor={{false: colors.railText, true: colors.accentFill}}
        thumbColor={colors.onAccent}
        activeThumbColor={colors.onAccent}
      />
    </View>
  );

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={disabled}
      // The subtitle says why the switch is disabled.
      dimsWhenDisabled={false}
      trailing={indicator}
      onPress={() => onValueChange(!value)}
      {...rowProps}
    />
  );
};
