import {createStyles} from 'theme/createStyles';
import {RADIUS, TOUCH_TARGET, withOpacity} from 'theme/tokens';

const WORD_MARK_OPACITY = 0.22;

export const useStyles = createStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.editorBackground,
  },
  header: {flexDirection: 'row', alignItems: 'center'},
  headerButton: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
  },
  path: {flex: 1},
  body: {borderTopWidth: 1, borderColor: colors.border},
  notice: {padding: 20, textAlign: 'center'},
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
    paddingHorizontal: 12,
  },
  added: {backgroundColor: colors.diffAddedBackground},
  removed: {backgroundColor: colors.diffRemovedBackground},
  // Syntax colours lack contrast on a word mark.
  addedWords: {
    color: colors.text,
    backgroundColor: withOpacity(colors.success, WORD_MARK_OPACITY),
  },
  removedWords: {
    color: colors.text,
    backgroundColor: withOpacity(colors.danger, WORD_MARK_OPACITY),
  },
  code: {fontSize: 12, lineHeight: 22},
  lineText: {flex: 1, minWidth: 0},
  expandButton: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    backgroundColor: colors.activeLineBackground,
  },
}));
