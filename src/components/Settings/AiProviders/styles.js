import {createStyles} from 'theme/createStyles';
import {RADIUS} from 'theme/tokens';

export const useStyles = createStyles(() => ({
  monogram: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
  link: {alignSelf: 'flex-start', marginBottom: -8, paddingHorizontal: 0},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
  },
  success: {flexDirection: 'row', alignItems: 'center', gap: 4},
  removeButton: {marginLeft: 'auto'},
}));
