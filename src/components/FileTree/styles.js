import {createStyles} from 'theme/createStyles';
import {RADIUS, TOUCH_TARGET} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  list: {paddingHorizontal: 8, paddingVertical: 4},
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingRight: 8,
    borderRadius: RADIUS.control,
  },
  activeRow: {backgroundColor: colors.accentTint},
  chevron: {width: 20, alignItems: 'center'},
  name: {flex: 1, marginLeft: 4},

  destinationPath: {
    paddingHorizontal: 20,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  destinationRow: {minHeight: 48, paddingHorizontal: 20},
  noDirectories: {padding: 24, textAlign: 'center'},
}));
