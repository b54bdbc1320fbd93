import {View} from 'react-native';
import {IconButton} from 'common/Button/IconButton';
import {useCommandItems} from 'hooks/useCommandItems';
import {useStyles} from '../styles';

const COLORS_BY_COMMAND_ID = {
  continueRun: 'success',
  stepOver: 'info',
  stepInto: 'info',
  stepOut: 'info',
};

export const StepControls = ({style}) => {
  const styles = useStyles();
  const getCommandItem = useCommandItems();

  return (
    <View style={[styles.controls, style]}>
      {Object.entries(COLORS_BY_COMMAND_ID).map(([commandId, color]) => {
        const {label, icon, disabled, onPress} = getCommandItem(commandId);
        return (
          <IconButton
            key={commandId}
            label={label}
            icon={icon}
            color={color}
            disabled={disabled}
            onPress={onPress}
          />
        );
      })}
    </View>
  );
};
