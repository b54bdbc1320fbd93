import {createStyles} from 'theme/createStyles';

export const useStyles = createStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 20,
    paddingVertical: 12,
  },
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  gridCell: {width: '50%'},
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 20,
    paddingVertical: 4,
  },
  text: {flex: 1},
  separator: {height: 1, marginHorizontal: 20, backgroundColor: colors.border},
}));
