import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboard} from 'hooks/useKeyboard';
import {useLayout} from 'hooks/useLayout';
import {createStyles} from 'theme/createStyles';

/** Keeps a screen's content inside the safe area and above the keyboard. */
export const Screen = ({children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboard();
  const {isCompact} = useLayout();
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, keyboard.height),
    // Beside the rail, the rail takes the left inset.
    paddingLeft: isCompact ? insets.left : 0,
  };
  return <View style={[styles.screen, padding]}>{children}</View>;
};

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
