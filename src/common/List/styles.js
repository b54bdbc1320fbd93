import {createStyles} from 'theme/createStyles';
import {RADIUS} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  group: {gap: 8},
  sectionTitle: {textTransform: 'uppercase', letterSpacing: 0.6},
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  separator: {borderTopWidth: 1, borderColor: colors.border},
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  selectedRow: {backgroundColor: colors.accentTint},
  rowText: {flex: 1},
  rowValue: {maxWidth: '60%', textAlign: 'right'},
  disabledSwitch: {opacity: 0.4},
  switchIndicator: {pointerEvents: 'none'},
}));
