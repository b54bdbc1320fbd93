import {createStyles} from 'theme/createStyles';
import {TOUCH_TARGET} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    backgroundColor: colors.diffRemovedBackground,
  },
  item: {flexDirection: 'row', alignItems: 'center'},
  row: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
  },
  message: {flex: 1},
}));
