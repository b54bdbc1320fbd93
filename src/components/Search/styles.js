import {createStyles} from 'theme/createStyles';
import {RADIUS, TOUCH_TARGET, withOpacity} from 'theme/tokens';

const MATCH_OPACITY = 0.22;

export const useStyles = createStyles(colors => ({
  form: {paddingHorizontal: 12, paddingBottom: 4, gap: 4},
  compactForm: {paddingTop: 12},
  optionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  fields: {gap: 8},
  body: {flex: 1},
  columns: {flexDirection: 'row'},
  formFrame: {flexGrow: 0},
  formColumn: {width: '42%'},

  status: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
  },
  statusText: {flex: 1},
  notice: {paddingHorizontal: 8, paddingVertical: 12},

  list: {paddingHorizontal: 8, paddingBottom: 8},
  fileRow: {borderTopWidth: 1, borderColor: colors.border},
  fileButton: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: 4,
  },
  fileText: {flex: 1, paddingVertical: 4},
  matchButton: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: 4,
    paddingVertical: 6,
  },
  lineNumber: {minWidth: 24, fontSize: 11, textAlign: 'right'},
  preview: {flex: 1, minWidth: 0, fontSize: 12, lineHeight: 18},
  match: {
    color: colors.text,
    backgroundColor: withOpacity(colors.accent, MATCH_OPACITY),
  },
  removed: {
    color: colors.text,
    backgroundColor: withOpacity(colors.danger, MATCH_OPACITY),
    textDecorationLine: 'line-through',
  },
  added: {
    color: colors.text,
    backgroundColor: withOpacity(colors.success, MATCH_OPACITY),
  },

  footer: {gap: 8, padding: 12, borderTopWidth: 1, borderColor: colors.border},
  previewList: {gap: 12, paddingHorizontal: 20, paddingBottom: 12},
  previewBanner: {borderRadius: RADIUS.control},
  excluded: {opacity: 0.5},
}));
