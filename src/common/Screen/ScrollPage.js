import {ScrollView, StyleSheet} from 'react-native';
import {READING_WIDTH} from 'theme/tokens';

/** A scrolling column of groups, at most one reading width wide. */
export const ScrollPage = props => (
  <ScrollView
    contentContainerStyle={styles.content}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    gap: 20,
    padding: 16,
  },
});
