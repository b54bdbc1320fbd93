import {createStyles} from 'theme/createStyles';

export const useStyles = createStyles(() => ({
  chip: {flexShrink: 0},
  entryMark: {marginLeft: 'auto'},
  version: {flexDirection: 'row', alignItems: 'center', gap: 12},
  versionText: {flex: 1, minWidth: 0},
}));
