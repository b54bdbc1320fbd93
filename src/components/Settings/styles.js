import {createStyles} from 'theme/createStyles';
import {RADIUS, TOUCH_TARGET} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.inputBackground,
  },
  banner: {borderRadius: RADIUS.control},
  codePreview: {padding: 16},
  aboutHeader: {alignItems: 'center', gap: 8, paddingVertical: 16},
  licenseRow: {paddingHorizontal: 20},
  stepperValue: {minWidth: TOUCH_TARGET, textAlign: 'center'},
}));
