import {createStyles} from 'theme/createStyles';
import {TOUCH_TARGET} from 'theme/tokens';

export const useStyles = createStyles(() => ({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 4,
    paddingLeft: 20,
    paddingRight: 8,
  },
  title: {flex: 1, paddingVertical: 8, paddingRight: 12},
  headerActions: {
    flexDirection: 'row-reverse',
    gap: 8,
    marginRight: 12,
    marginVertical: 6,
  },
  body: {gap: 16, paddingHorizontal: 20, paddingBottom: 12},
  fullHeightBody: {flex: 1},
  actions: {gap: 8, paddingHorizontal: 20, paddingTop: 8, paddingBottom: 12},
  inlineActions: {flexDirection: 'row-reverse', flexWrap: 'wrap'},
  inlineButton: {flex: 1},
  // A long label takes width from Cancel before it wraps.
  onlyActionButton: {minWidth: '49%', maxWidth: '68%'},
  wrappingButton: {flexGrow: 1},
}));
