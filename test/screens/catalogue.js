import {ASSISTANT_SCENARIOS} from './scenarios/assistant';
import {CLOUD_SCENARIOS} from './scenarios/cloud';
import {EDITOR_SCENARIOS} from './scenarios/editor';
import {FILE_SCENARIOS} from './scenarios/files';
import {GIT_SCENARIOS} from './scenarios/git';
import {LAUNCH_SCENARIOS} from './scenarios/launch';
import {RUN_SCENARIOS} from './scenarios/run';
import {SETTINGS_SCENARIOS} from './scenarios/settings';
import {UNREADABLE_DATABASE_SCENARIOS} from './scenarios/unreadableDatabase';
import {WORKSPACE_SCENARIOS} from './scenarios/workspace';

/**
 * Every screen state, by scenario name. A scenario is `(app, inspectState)`: it
 * launches the app, and calls `inspectState(stateName, locator)` in each state,
 * where `locator` becomes visible once that state is drawn.
 */
export const SCENARIOS = {
  ...LAUNCH_SCENARIOS,
  ...WORKSPACE_SCENARIOS,
  ...CLOUD_SCENARIOS,
  ...FILE_SCENARIOS,
  ...EDITOR_SCENARIOS,
  ...RUN_SCENARIOS,
  ...GIT_SCENARIOS,
  ...ASSISTANT_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...UNREADABLE_DATABASE_SCENARIOS,
};
