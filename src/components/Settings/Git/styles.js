import {createStyles} from 'theme/createStyles';

export const useStyles = createStyles(() => ({
  form: {gap: 12, padding: 16},
  tokenRow: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
  tokenButton: {flex: 1},
}));
