import {PROBLEMS_PANEL} from 'components/Problems/ProblemsPanel';
import {RunPanel} from 'components/Run/RunPanel';
import {RunToolbar} from 'components/Run/RunToolbar';
import {TERMINAL_PANEL} from 'components/Terminal/terminalPanel';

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
