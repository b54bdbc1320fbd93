import {createDrawerNavigator} from '@react-navigation/drawer';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {Screen} from 'common/Screen/Screen';
import {EditorScreen} from 'components/Editor/EditorScreen';
import {useLayout} from 'hooks/useLayout';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {RAIL_WIDTH} from 'theme/tokens';
import {useTheme} from 'theme/useTheme';
import {DESTINATIONS, getDestination} from './destinations';
import {DrawerMenu} from './DrawerMenu';
import {DrawerSurface} from './DrawerSurface';
import {Rail} from './Rail';
import {ROUTES} from './routes';
import {useBackNavigation} from './useBackNavigation';
import {useDestinationRequests} from './useDestinationRequests';

const DRAWER_WIDTH = 292;

// The editor's WebView, with its undo history, must outlive a change of screen.
// An attached inactive screen gets `display: none`, which keeps its native views
// on Android but destroys them on iOS. A detached screen on iOS keeps them.
const DETACHES_INACTIVE_SCREENS = Platform.OS === 'ios';

const Drawer = createDrawerNavigator();

const DestinationScreen = ({route}) => {
  const {Component, needsProject, pane} = getDestination(route.name);
  const {isCompact} = useLayout();
  const projectId = useSelector(selectOpenProjectId);
  const isShownAsPane = pane && projectId && !isCompact;
  if (isShownAsPane || (needsProject && !projectId)) {
    return null;
  }
  return (
    <Screen>
      <Component key={needsProject ? projectId : null} />
    </Screen>
  );
};

const renderDrawerMenu = props => (
  <DrawerSurface>
    <DrawerMenu {...props} />
  </DrawerSurface>
);
const renderRail = props => <Rail {...props} />;

export const RootNavigator = () => {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const {isCompact} = useLayout();
  const insets = useSafeAreaInsets();
  const navigationRef = useNavigationContainerRef();
  useDestinationRequests(navigationRef);
  useBackNavigation(navigationRef);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {...baseTheme.colors, background: colors.background},
    };
  }, [colors, isDark]);

  const screenOptions = {
    headerShown: false,
    drawerType: isCompact ? 'front' : 'permanent',
    // A swipe from the edge would compete with the gutter and with scrolling code.
    swipeEnabled: false,
    overlayAccessibilityLabel: t('common.close'),
    drawerStyle: {
      width: insets.left + (isCompact ? DRAWER_WIDTH : RAIL_WIDTH),
      borderRightWidth: 0,
      borderTopRightRadius: 0,
      borderBottomRightRadius: 0,
      backgroundColor: isCompact ? 'transparent' : colors.railBackground,
    },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      <Drawer.Navigator
        backBehavior="none"
        detachInactiveScreens={DETACHES_INACTIVE_SCREENS}
        drawerContent={isCompact ? renderDrawerMenu : renderRail}
        screenOptions={screenOptions}>
        {DESTINATIONS.map(({route}) => (
          <Drawer.Screen
            key={route}
            name={route}
            component={DestinationScreen}
          />
        ))}
        <Drawer.Screen name={ROUTES.editor} component={EditorScreen} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
};
