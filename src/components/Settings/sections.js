import {createLazyComponent} from 'common/Lazy/createLazyComponent';
import {AppearanceSettings} from './AppearanceSettings';
import {CloudSettings} from './Cloud/CloudSettings';

/** The pages of Settings, in order. `destinationRequested({route, itemId})` opens one by its id. */
export const SETTINGS_SECTIONS = [
  {
    id: 'appearance',
    titleKey: 'settings.appearance',
    icon: 'palette-outline',
    color: 'accentText',
    Component: AppearanceSettings,
  },
  {
    id: 'editor',
    titleKey: 'settings.editor',
    icon: 'code-tags',
    color: 'info',
    Component: createLazyComponent(
      () => import('./EditorSettings'),
      'EditorSettings',
    ),
  },
  {
    id: 'aiProviders',
    titleKey: 'assistant.providers.title',
    icon: 'creation-outline',
    color: 'warning',
    Component: createLazyComponent(
      () => import('./AiProviders/AiProvidersPage'),
      'AiProvidersPage',
    ),
  },
  {
    id: 'git',
    titleKey: 'git.title',
    icon: 'source-branch',
    color: 'success',
    Component: createLazyComponent(
      () => import('./Git/GitSettingsPage'),
      'GitSettingsPage',
    ),
  },
  {
    id: 'cloud',
    titleKey: 'cloud.title',
    icon: 'cloud-outline',
    color: 'info',
    Component: CloudSettings,
  },
  {
    id: 'history',
    titleKey: 'history.settingsTitle',
    icon: 'history',
    color: 'accentText',
    Component: createLazyComponent(
      () => import('./History/HistorySettings'),
      'HistorySettings',
    ),
  },
  {
    id: 'about',
    titleKey: 'settings.about',
    icon: 'information-outline',
    color: 'textMuted',
    Component: createLazyComponent(
      () => import('./About/AboutPage'),
      'AboutPage',
    ),
  },
];
