import {createStyles} from 'theme/createStyles';

export const useStyles = createStyles(colors => ({
  row: {minHeight: 48},
  page: {flex: 1, backgroundColor: colors.surface},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingVertical: 12,
  },
}));
