import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {Logo} from 'common/Logo/Logo';
import {useCommandHandler} from 'hooks/useCommandHandler';
import {selectPanes} from 'store/layout/layoutSelectors';
import {destinationRequested, paneClosed} from 'store/layout/layoutSlice';
import {DestinationItem} from './DestinationItem';
import {getDestination} from './destinations';
import {ROUTES} from './routes';
import {useStyles} from './styles';
import {useMenuDestinations} from './useMenuDestinations';
import {usePaneWidths} from './usePaneWidths';

export const Rail = ({state}) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const groups = useMenuDestinations();
  const panes = useSelector(selectPanes);
  const paneWidths = usePaneWidths();
  const currentRoute = state.routes[state.index].name;

  const isPaneVisible = ({route, pane}) =>
    currentRoute === ROUTES.editor &&
    panes[pane] === route &&
    paneWidths[pane] > 0;
  const toggleDestination = destination =>
    dispatch(
      isPaneVisible(destination)
        ? paneClosed(destination.pane)
        : destinationRequested({route: destination.route}),
    );

  useCommandHandler('showFiles', () =>
    toggleDestination(getDestination(ROUTES.files)),
  );

  const renderItem = destination => (
    <DestinationItem
      key={destination.route}
      isInRail
      destination={destination}
      isActive={
        currentRoute === destination.route || isPaneVisible(destination)
      }
      onPress={() => toggleDestination(destination)}
    />
  );

  // The system's status bar has one text colour, so the dark rail starts below it.
  return (
    <>
      <View style={[styles.statusBarBackground, {height: insets.top}]} />
      <ScrollView
        role="navigation"
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[
          styles.rail,
          {
            paddingBottom: insets.bottom + 12,
            paddingLeft: insets.left,
          },
        ]}>
        <View style={styles.railLogo}>
          <Logo />
        </View>
        {[...groups.workspace, ...groups.project]
          .filter(({pane}) => pane !== 'bottom')
          .map(renderItem)}
        <View style={styles.spacer} />
        {groups.app.map(renderItem)}
      </ScrollView>
    </>
  );
};
