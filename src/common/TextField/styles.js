import {createStyles} from 'theme/createStyles';
import {RADIUS, TOUCH_TARGET} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  field: {gap: 4},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
  focusedFrame: {borderColor: colors.accent},
  invalidFrame: {borderColor: colors.danger},
  input: {
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    paddingVertical: 0,
    paddingHorizontal: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {paddingVertical: 12, textAlignVertical: 'top'},
  framedInput: {flex: 1, paddingRight: 8},
}));
