import {useCallback, useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {AppShell} from 'components/AppShell/AppShell';
import {LaunchScreen} from 'components/AppShell/LaunchScreen';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {ServicesContext} from 'hooks/useServices';
import {i18n} from 'localization/i18n';
import {createStore} from 'store/createStore';

const Launcher = ({loadServices, onRetry}) => {
  const {value, error} = useAsyncValue(
    useCallback(async () => {
      const services = await loadServices();
      return {services, store: await createStore(services)};
    }, [loadServices]),
  );

  useEffect(() => value?.store.stopSagas, [value]);

  if (!value) {
    return <LaunchScreen error={error} onRetry={onRetry} />;
  }
  return (
    <ServicesContext value={value.services}>
      <Provider store={value.store}>
        <AppShell />
      </Provider>
    </ServicesContext>
  );
};

/** The root component. `loadServices()` resolves with the result of `createServices`. */
export const App = ({loadServices}) => {
  const [attemptCount, setAttemptCount] = useState(0);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <Launcher
            key={attemptCount}
            loadServices={loadServices}
            onRetry={() => setAttemptCount(attemptCount + 1)}
          />
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({root: {flex: 1}});
