import {createStyles} from 'theme/createStyles';
import {RADIUS} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  columns: {
    flex: 1,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  listColumn: {
    width: 260,
    flexGrow: 0,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  column: {flex: 1},
  list: {padding: 8},
  row: {paddingHorizontal: 12, borderRadius: RADIUS.control},
  detail: {gap: 12, padding: 16},
  detailHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  compactAction: {flexGrow: 1},
}));
