import {createStyles} from 'theme/createStyles';
import {RADIUS, READING_WIDTH, TOUCH_TARGET} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
  },
  search: {
    paddingHorizontal: 12,
    paddingTop: 12,
    paddingBottom: 4,
  },
  filters: {gap: 8, paddingHorizontal: 12},
  list: {paddingHorizontal: 12, paddingBottom: 4},
  sectionTitle: {paddingTop: 4, paddingBottom: 8},

  card: {
    gap: 8,
    marginBottom: 12,
    padding: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: 32,
  },
  cardTitle: {flex: 1},
  prefix: {maxWidth: '45%'},
  cardMenuButton: {position: 'absolute', top: 3, right: 0},

  languageRow: {minHeight: TOUCH_TARGET, paddingLeft: 12, paddingRight: 8},
  bodyInput: {minHeight: 120, maxHeight: 220},
  previewField: {gap: 4},
  preview: {
    padding: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.activeLineBackground,
  },
}));
