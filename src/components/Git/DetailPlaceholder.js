import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {useStyles} from './styles';

/** Fills the detail column beside an empty list, which has the empty state. */
export const DetailPlaceholder = ({text}) => {
  const styles = useStyles();
  return (
    <View style={styles.detailPlaceholder}>
      <AppText variant="label" color="textMuted">
        {text}
      </AppText>
    </View>
  );
};
