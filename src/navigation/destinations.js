import {createLazyComponent} from 'common/Lazy/createLazyComponent';
import {FileTree} from 'components/FileTree/FileTree';
import {ChangeCountBadge} from 'components/Git/Indicators/ChangeCountBadge';
import {ProjectsScreen} from 'components/Projects/ProjectsScreen';
import {SettingsScreen} from 'components/Settings/SettingsScreen';
import {TerminalScreen} from 'components/Terminal/TerminalScreen';
import {ROUTES} from './routes';

/**
 * The menu items other than the editor, in order.
 *
 * - `group`: "workspace" and "project" items head the rail; "app" items end it.
 * - `needsProject`: hidden until a project is open.
 * - `pane`: with a rail and an open project, `Component` opens at this position around the
 *   editor ("side", "right" or "bottom") and not as a screen.
 * - `Badge`: an optional component, such as a count.
 */
export const DESTINATIONS = [
  {
    route: ROUTES.projects,
    icon: 'view-grid-outline',
    group: 'workspace',
    Component: ProjectsScreen,
  },
  {
    route: ROUTES.files,
    icon: 'file-multiple-outline',
    group: 'project',
    needsProject: true,
    pane: 'side',
    Component: FileTree,
  },
  {
    route: ROUTES.search,
    icon: 'magnify',
    group: 'project',
    needsProject: true,
    pane: 'side',
    Component: createLazyComponent(
      () => import('components/Search/SearchPane'),
      'SearchPane',
    ),
  },
  {
    route: ROUTES.terminal,
    icon: 'console',
    group: 'project',
    needsProject: true,
    pane: 'bottom',
    Component: TerminalScreen,
  },
  {
    route: ROUTES.git,
    icon: 'source-branch',
    group: 'project',
    needsProject: true,
    Badge: ChangeCountBadge,
    Component: createLazyComponent(
      () => import('components/Git/GitScreen'),
      'GitScreen',
    ),
  },
  {
    route: ROUTES.assistant,
    icon: 'creation-outline',
    group: 'project',
    needsProject: true,
    pane: 'right',
    Component: createLazyComponent(
      () => import('components/Assistant/AssistantPane'),
      'AssistantPane',
    ),
  },
  {
    route: ROUTES.snippets,
    icon: 'code-braces',
    group: 'project',
    pane: 'side',
    Component: createLazyComponent(
      () => import('components/Snippets/SnippetsPane'),
      'SnippetsPane',
    ),
  },
  {
    route: ROUTES.docs,
    icon: 'book-open-page-variant-outline',
    group: 'app',
    Component: createLazyComponent(
      () => import('components/Docs/DocsScreen'),
      'DocsScreen',
    ),
  },
  {
    route: ROUTES.settings,
    icon: 'cog-outline',
    group: 'app',
    Component: SettingsScreen,
  },
];

export function getDestination(route) {
  return DESTINATIONS.find(destination => destination.route === route);
}
