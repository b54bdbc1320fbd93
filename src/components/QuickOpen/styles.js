import {createStyles} from 'theme/createStyles';
import {RADIUS, TOUCH_TARGET} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  controls: {gap: 4, paddingHorizontal: 16, paddingBottom: 4},
  modes: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  list: {paddingHorizontal: 8},
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  selectedRow: {borderColor: colors.accent, backgroundColor: colors.accentTint},
  label: {flexShrink: 1},
  detail: {flexGrow: 1, flexShrink: 100, textAlign: 'right'},
}));
