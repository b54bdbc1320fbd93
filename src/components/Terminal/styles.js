import {createStyles} from 'theme/createStyles';
import {OVERLAY_SHADOW, RADIUS, TOUCH_TARGET} from 'theme/tokens';

export const HORIZONTAL_PADDING = 16;

export const useStyles = createStyles(colors => ({
  fill: {flex: 1},
  screenBody: {backgroundColor: colors.editorBackground},
  toolbar: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end'},
  listContent: {paddingVertical: 8},
  row: {paddingHorizontal: HORIZONTAL_PADDING},
  link: {textDecorationLine: 'underline'},
  scrollButton: {
    position: 'absolute',
    right: 12,
    bottom: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: OVERLAY_SHADOW,
  },
  welcome: {flexGrow: 1, gap: 2, padding: HORIZONTAL_PADDING, paddingBottom: 4},
  examples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginTop: 4,
  },
  exampleTarget: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
  example: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceRaised,
  },
  inputRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: HORIZONTAL_PADDING,
    paddingRight: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  prompt: {maxWidth: '40%'},
  input: {flex: 1, marginLeft: 8},
  selectableText: {paddingHorizontal: 20},
}));
