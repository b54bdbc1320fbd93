import {createStyles} from 'theme/createStyles';
import {RADIUS, TOUCH_TARGET} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  fill: {flex: 1, minWidth: 0},
  shrink: {flexShrink: 1},
  engine: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  runButton: {marginLeft: 4},

  toolbar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 8,
  },
  controls: {flexDirection: 'row'},
  controlBar: {
    justifyContent: 'space-evenly',
    borderTopWidth: 1,
    borderColor: colors.border,
  },

  columns: {flex: 1, flexDirection: 'row'},
  consoleColumn: {flex: 3, minWidth: 0},
  debugColumn: {
    flex: 2,
    minWidth: 300,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  sectionHeader: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
  },
  capitals: {textTransform: 'uppercase', letterSpacing: 0.4},
  viewTab: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
  viewLabel: {
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: RADIUS.small,
  },
  activeViewLabel: {backgroundColor: colors.border},
  hint: {paddingHorizontal: 16, paddingVertical: 4},

  list: {paddingBottom: 8},
  consoleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
  },
  stackedText: {marginTop: -4, paddingHorizontal: 16, paddingBottom: 4},
  levelIcon: {lineHeight: 20},
  detail: {fontSize: 11},
  location: {maxWidth: '35%', marginVertical: -4, paddingVertical: 4},

  failure: {
    marginHorizontal: 8,
    marginTop: 4,
    borderRadius: RADIUS.control,
    backgroundColor: colors.diffRemovedBackground,
  },
  failureHeading: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 12,
  },
  failureFrames: {marginTop: -12, paddingLeft: 16},
  frameRow: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
  },

  stackedFrameRow: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
    paddingVertical: 4,
  },

  variableRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 4,
    minHeight: TOUCH_TARGET,
    paddingVertical: 12,
    paddingRight: 16,
  },
  outdated: {opacity: 0.5},
  chevron: {width: 16, lineHeight: 20},
  scopeTitle: {paddingLeft: 32, paddingTop: 8},
  expressionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  expressionInput: {flex: 1, minHeight: TOUCH_TARGET, paddingHorizontal: 0},

  breakpointRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 4,
    paddingRight: 8,
  },
  breakpointLocation: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  removeAllButton: {alignSelf: 'flex-start', marginLeft: 4},
}));
