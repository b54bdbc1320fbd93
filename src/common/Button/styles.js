import {createStyles} from 'theme/createStyles';
import {RADIUS, TOUCH_TARGET} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  button: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  primary: {backgroundColor: colors.accentFill},
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tonal: {backgroundColor: colors.inputBackground},
  plain: {paddingHorizontal: 12},
  danger: {backgroundColor: colors.danger},
}));
