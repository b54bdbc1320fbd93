import {createStyles} from 'theme/createStyles';

export const useStyles = createStyles(() => ({
  search: {paddingHorizontal: 20, paddingBottom: 8},
  row: {minHeight: 48, paddingHorizontal: 20},
}));
