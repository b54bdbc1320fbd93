import {createStyles} from 'theme/createStyles';

export const useStyles = createStyles(colors => ({
  caption: {paddingHorizontal: 20, paddingBottom: 12},
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginLeft: 20,
    marginRight: 8,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  rowText: {flex: 1, marginLeft: 8},
  footer: {paddingHorizontal: 20, paddingVertical: 12},
  link: {alignSelf: 'center', marginVertical: 4},
}));
