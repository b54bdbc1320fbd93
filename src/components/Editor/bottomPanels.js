import {createLazyComponent} from 'common/Lazy/createLazyComponent';
import {PROBLEMS_PANEL} from 'components/Problems/ProblemsPanel';
import {RunToolbar} from 'components/Run/RunToolbar';
import {TERMINAL_PANEL} from 'components/Terminal/terminalPanel';

const RunPanel = createLazyComponent(
  () => import('components/Run/RunPanel'),
  'RunPanel',
);

/**
 * The tabs of the panel under the editor, in order. `paneOpened({position: 'bottom', id})` shows one.
 *
 * Each is `{id, titleKey, Component}`, and optionally `Toolbar`, a component that
 * fills the rest of the tab row, and `isHiddenWhenCompact`.
 */
export const BOTTOM_PANELS = [
  TERMINAL_PANEL,
  {id: 'run', titleKey: 'run.title', Component: RunPanel, Toolbar: RunToolbar},
  PROBLEMS_PANEL,
];
