import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {ErrorState} from 'common/EmptyState/ErrorState';
import {Logo} from 'common/Logo/Logo';
import {COLORS} from 'theme/colors';
import {ThemeContext, THEMES} from 'theme/useTheme';

/** Continues the native launch screen until the services are ready, or shows why they are not. */
export const LaunchScreen = ({error, onRetry}) => {
  const {t} = useTranslation();
  return (
    <ThemeContext value={THEMES.dark}>
      <StatusBar barStyle="light-content" />
      <View style={styles.screen}>
        {error ? (
          <ErrorState
            title={t('common.launchFailed')}
            error={error}
            onRetry={onRetry}
          />
        ) : (
          <Logo size={96} />
        )}
      </View>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.light.railBackground,
  },
});
