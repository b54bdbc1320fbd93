import {createStyles} from 'theme/createStyles';
import {OVERLAY_SHADOW, RADIUS} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  modal: {margin: 0},
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  sheetFrame: {justifyContent: 'flex-end'},
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: OVERLAY_SHADOW,
  },
  sheet: {
    width: '100%',
    maxWidth: 600,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  dialog: {maxWidth: '92%', paddingVertical: 8, borderRadius: RADIUS.sheet},
  popover: {
    position: 'absolute',
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
  fullHeightSheet: {flex: 1, marginTop: 12},
  fullHeightDialog: {height: 640},
  scrollView: {flexGrow: 0, borderBottomWidth: 1, borderColor: 'transparent'},
  overflowingScrollView: {borderColor: colors.border},
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
}));
