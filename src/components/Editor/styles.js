import {StyleSheet} from 'react-native';
import {createStyles} from 'theme/createStyles';
import {RADIUS, TOUCH_TARGET} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  leftPaneFrame: {flexDirection: 'row', zIndex: 1},
  rightPaneFrame: {flexDirection: 'row-reverse', zIndex: 1},

  panes: {flex: 1, flexDirection: 'row'},
  rightPane: {backgroundColor: colors.surface},
  column: {flex: 1, minWidth: 0},
  surface: {flex: 1, backgroundColor: colors.editorBackground},
  placeholder: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.editorBackground,
  },

  location: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
  },
  breadcrumbs: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  locationCrumbs: {flexShrink: 1, flexDirection: 'row', overflow: 'hidden'},
  projectCrumb: {flexShrink: 1},
  crumbSeparator: {flexShrink: 0, marginHorizontal: 6},
  fileCrumb: {flexShrink: 0, maxWidth: '100%'},

  tab: {flexDirection: 'row', borderTopWidth: 2, borderColor: 'transparent'},
  activeTab: {
    borderColor: colors.accent,
    backgroundColor: colors.editorBackground,
  },
  tabLabel: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
  },
  tabName: {maxWidth: 180},
  deletedName: {textDecorationLine: 'line-through'},
  tabClose: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -6,
    marginLeft: -2,
  },
  dirtyDot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },

  findBar: {
    gap: 4,
    padding: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.editorBackground,
  },
  findRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start'},
  findField: {flexGrow: 1000, flexShrink: 1, flexBasis: 220},
  replaceField: {flexGrow: 1, flexBasis: 96},
  findButtons: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  matchCount: {paddingRight: 12},

  sideBySidePanel: {borderLeftWidth: 1, borderColor: colors.border},
  panelHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  panelTab: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
  },
  panelTabIndicator: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 0,
    height: 2,
    backgroundColor: colors.accent,
  },
  panelToolbar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },

  statusBar: {
    flexDirection: 'row',
    paddingHorizontal: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  statusItem: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
  },
  statusButton: {minWidth: TOUCH_TARGET},
  statusText: {flexShrink: 1},
}));
