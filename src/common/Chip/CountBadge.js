import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {createStyles} from 'theme/createStyles';
import {RADIUS} from 'theme/tokens';

const MAX_COUNT = 99;

/** The count on a rail or drawer item. It renders nothing for zero. */
export const CountBadge = ({count}) => {
  const styles = useStyles();
  return (
    count > 0 && (
      <View style={styles.badge}>
        <AppText
          variant="caption"
          weight="semiBold"
          color="railBackground"
          allowFontScaling={false}>
          {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
        </AppText>
      </View>
    )
  );
};

const useStyles = createStyles(colors => ({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onAccent,
  },
}));
