import {createStyles} from 'theme/createStyles';
import {RADIUS, TOUCH_TARGET} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.inputBackground,
  },
  stepperValue: {minWidth: TOUCH_TARGET, textAlign: 'center'},
}));
