import {getDrawerStatusFromState} from '@react-navigation/drawer';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Logo} from 'common/Logo/Logo';
import {useCommandHandler} from 'hooks/useCommandHandler';
import {destinationRequested} from 'store/layout/layoutSlice';
import {selectOpenProject} from 'store/projects/projectsSelectors';
import {DestinationItem} from './DestinationItem';
import {ROUTES} from './routes';
import {useStyles} from './styles';
import {useMenuDestinations} from './useMenuDestinations';

const EDITOR_DESTINATION = {route: ROUTES.editor, icon: 'code-tags'};

const DrawerHeader = ({project}) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.drawerHeader}>
      <Logo />
      <View style={styles.spacer}>
        <AppText
          variant="heading"
          color="onAccent"
          numberOfLines={1}
          ellipsizeMode="middle">
          {project?.name ?? t('navigation.appName')}
        </AppText>
        {Boolean(project?.branch) && (
          <AppText variant="label" color="railText" numberOfLines={1}>
            <Icon name="source-branch" size={14} color="railText" />{' '}
            {project.branch}
          </AppText>
        )}
      </View>
    </View>
  );
};

export const DrawerMenu = ({state, navigation}) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const groups = useMenuDestinations();
  const project = useSelector(selectOpenProject);
  const currentRoute = state.routes[state.index].name;
  const isOpen = getDrawerStatusFromState(state) === 'open';

  const showRoute = route => {
    navigation.closeDrawer();
    dispatch(destinationRequested({route}));
  };

  useCommandHandler('showFiles', () =>
    showRoute(currentRoute === ROUTES.files ? ROUTES.editor : ROUTES.files),
  );

  const renderItem = destination => (
    <DestinationItem
      key={destination.route}
      destination={destination}
      isActive={currentRoute === destination.route}
      onPress={() => showRoute(destination.route)}
    />
  );

  return (
    <ScrollView
      role="navigation"
      aria-hidden={!isOpen}
      contentContainerStyle={[
        styles.drawer,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom + 12,
          paddingLeft: insets.left + 12,
        },
      ]}>
      {isOpen && <StatusBar barStyle="light-content" />}
      <DrawerHeader project={project} />
      {[
        ...(project ? [EDITOR_DESTINATION] : groups.workspace),
        ...groups.project,
      ].map(renderItem)}
      <View style={styles.spacer} />
      {[...(project ? groups.workspace : []), ...groups.app].map(renderItem)}
    </ScrollView>
  );
};
