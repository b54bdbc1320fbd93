import {createStyles} from 'theme/createStyles';
import {RADIUS} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  spacer: {flex: 1},
  activeItem: {backgroundColor: colors.accentFill},

  statusBarBackground: {backgroundColor: colors.background},
  rail: {flexGrow: 1, alignItems: 'center', gap: 4},
  railLogo: {height: 64, justifyContent: 'center'},
  railItem: {
    width: 64,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.control,
  },
  railBadge: {position: 'absolute', top: 3, right: 6},

  drawerSurface: {flex: 1, backgroundColor: colors.railBackground},
  drawer: {flexGrow: 1, gap: 2, paddingRight: 12},
  drawerHeader: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 8,
  },
  drawerItem: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    borderRadius: RADIUS.control,
  },

  listDetail: {flex: 1, flexDirection: 'row'},
  listColumn: {width: 280, borderRightWidth: 1, borderColor: colors.border},
  wideListColumn: {width: 320},
}));
