import {createStyles} from 'theme/createStyles';

export const useStyles = createStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 20,
    paddingVertical: 12,
  },
  list: {flexGrow: 0},
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 20,
  },
  text: {flex: 1},
  separator: {height: 1, marginHorizontal: 20, backgroundColor: colors.border},
}));
