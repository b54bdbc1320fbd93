import {useEffect} from 'react';
import {AppState, StatusBar, useColorScheme} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {PromptHost} from 'common/Prompt/PromptHost';
import {ToastHost} from 'common/Toast/ToastHost';
import {CloudHost} from 'components/Cloud/CloudHost';
import {GitFormHost} from 'components/Git/Forms/GitFormHost';
import {FileHistoryDialog} from 'components/History/FileHistoryDialog';
import {QuickOpenHost} from 'components/QuickOpen/QuickOpenHost';
import {RecentlyDeletedDialog} from 'components/RecentlyDeleted/RecentlyDeletedDialog';
import {RunnerHost} from 'components/Run/RunnerHost';
import {SnippetFormHost} from 'components/Snippets/SnippetFormHost';
import {useServices} from 'hooks/useServices';
import {RootNavigator} from 'navigation/RootNavigator';
import {appBackgrounded, appForegrounded} from 'store/lifecycle/lifecycleSlice';
import {selectThemeSetting} from 'store/settings/settingsSelectors';
import {ThemeContext, THEMES} from 'theme/useTheme';
import {AppError} from 'utils/AppError';
import {AppShortcuts} from './AppShortcuts';
import {ErrorBoundary} from './ErrorBoundary';

function useAppStateActions() {
  const dispatch = useDispatch();
  useEffect(() => {
    // "inactive" counts as background: iOS can kill the app from the switcher in that state.
    const subscription = AppState.addEventListener('change', appState =>
      dispatch(appState === 'active' ? appForegrounded() : appBackgrounded()),
    );
    return () => subscription.remove();
  }, [dispatch]);
}

/** The theme, the navigator, and the hosts that every screen shares. */
export const AppShell = () => {
  const {documents, prompts, nativeModules, wasDatabaseDamaged} = useServices();
  const {KeyboardProvider} = nativeModules.keyboard;
  const themeSetting = useSelector(selectThemeSetting);
  const systemThemeName = useColorScheme();
  const theme = THEMES[themeSetting] ?? THEMES[systemThemeName] ?? THEMES.light;
  useAppStateActions();

  // The editor's keyboard, the selection menu and system sheets follow the window's scheme.
  useEffect(() => {
    nativeModules.appearance.setColorScheme(
      THEMES[themeSetting]?.name ?? 'unspecified',
    );
  }, [nativeModules, themeSetting]);

  useEffect(() => {
    if (wasDatabaseDamaged) {
      prompts.showError(
        new AppError('DATABASE_RESET', 'the damaged database was replaced'),
      );
    }
  }, [wasDatabaseDamaged, prompts]);

  return (
    <KeyboardProvider>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <ErrorBoundary
          onError={() =>
            documents.runInBackground(documents.persistDocuments())
          }>
          <RootNavigator />
          <QuickOpenHost />
          <AppShortcuts />
          <CloudHost />
          <SnippetFormHost />
        </ErrorBoundary>
        <RunnerHost />
        <GitFormHost />
        <FileHistoryDialog />
        <RecentlyDeletedDialog />
        <PromptHost />
        <ToastHost />
      </ThemeContext>
    </KeyboardProvider>
  );
};
