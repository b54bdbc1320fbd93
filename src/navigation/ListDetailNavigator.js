import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Header} from 'common/Header/Header';
import {useLayout} from 'hooks/useLayout';
import {DETAIL_ROUTE, LIST_ROUTE} from './routes';
import {useStyles} from './styles';

const Stack = createNativeStackNavigator();

/**
 * A list beside its detail page, or in the compact layout a list that pushes it.
 * `List` gets `{selectedId, onSelect(itemId)}`, and `Detail` gets `{itemId}`.
 * `destinationRequested({route, itemId})` opens an item from elsewhere.
 */
export const ListDetailNavigator = ({
  title,
  defaultItemId,
  getItemTitle,
  List,
  Detail,
}) => {
  const styles = useStyles();
  const {isCompact, isLargeText} = useLayout();
  const reducesMotion = useReducedMotion();

  const renderList = (navigation, selectedId) => (
    <>
      <Header title={title} />
      <List
        selectedId={selectedId}
        onSelect={itemId =>
          navigation.navigate(DETAIL_ROUTE, {itemId}, {pop: true})
        }
      />
    </>
  );
  const renderDetail = (itemId, onBack) => (
    <>
      <Header title={getItemTitle(itemId)} onBack={onBack} />
      <Detail key={itemId} itemId={itemId} />
    </>
  );
  const renderLayout = ({state, navigation, children}) => (
    <View style={styles.listDetail}>
      {!isCompact && (
        <View style={[styles.listColumn, isLargeText && styles.wideListColumn]}>
          {renderList(
            navigation,
            state.routes[state.index].params?.itemId ?? defaultItemId,
          )}
        </View>
      )}
      <View style={styles.spacer}>{children}</View>
    </View>
  );

  return (
    <Stack.Navigator
      layout={renderLayout}
      screenOptions={{
        headerShown: false,
        animation: isCompact && !reducesMotion ? 'default' : 'none',
      }}>
      <Stack.Screen name={LIST_ROUTE}>
        {({navigation}) =>
          isCompact ? renderList(navigation, null) : renderDetail(defaultItemId)
        }
      </Stack.Screen>
      <Stack.Screen name={DETAIL_ROUTE} options={{gestureEnabled: isCompact}}>
        {({navigation, route}) =>
          renderDetail(
            route.params.itemId,
            isCompact ? navigation.goBack : undefined,
          )
        }
      </Stack.Screen>
    </Stack.Navigator>
  );
};
