import {View} from 'react-native';
import {ROUTES} from 'navigation/routes';
import {useStyles} from './styles';
import {ClearButton} from './TerminalScreen';
import {TerminalView} from './TerminalView';

const TerminalToolbar = () => (
  <View style={useStyles().toolbar}>
    <ClearButton />
  </View>
);

export const TERMINAL_PANEL = {
  id: ROUTES.terminal,
  titleKey: 'navigation.Terminal',
  Component: TerminalView,
  Toolbar: TerminalToolbar,
  isHiddenWhenCompact: true,
};
