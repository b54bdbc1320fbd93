import {createStyles} from 'theme/createStyles';
import {RADIUS} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  spacer: {flex: 1},

  wideHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 40,
    paddingTop: 32,
  },
  wideTitle: {flexGrow: 1},
  wideSearch: {
    maxWidth: 412,
    paddingHorizontal: 40,
    paddingTop: 24,
    paddingBottom: 8,
  },
  compactSearch: {paddingHorizontal: 16, paddingTop: 16, paddingBottom: 4},

  wideGrid: {flexGrow: 1, paddingHorizontal: 32, paddingVertical: 8},
  compactGrid: {flexGrow: 1, paddingHorizontal: 8, paddingBottom: 8},
  cell: {padding: 8},

  cardFrame: {flexGrow: 1},
  card: {
    flexGrow: 1,
    gap: 12,
    padding: 16,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  compactCard: {flexDirection: 'row'},
  cardText: {minWidth: 0},
  compactCardText: {flex: 1, paddingRight: 32},
  cardMenuButton: {position: 'absolute', top: 8, right: 8},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8},
  transferStatus: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -12,
    marginTop: -12,
    marginBottom: 4,
  },

  emptyActions: {
    width: '100%',
    maxWidth: 340,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginTop: 4,
  },
  emptyMainAction: {width: '100%', minHeight: 48},
  emptyOtherAction: {flexGrow: 1, minHeight: 48},

  starterField: {gap: 4},
}));
