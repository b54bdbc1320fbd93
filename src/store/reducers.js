import assistant from './assistant/assistantSlice';
import git from './git/gitSlice';
import layout from './layout/layoutSlice';
import lifecycle from './lifecycle/lifecycleSlice';
import problems from './problems/problemsSlice';
import projects from './projects/projectsSlice';
import run from './run/runSlice';
import settings from './settings/settingsSlice';
import tabs from './tabs/tabsSlice';
import terminal from './terminal/terminalSlice';
import tree from './tree/treeSlice';

export const REDUCERS = {
  assistant,
  git,
  layout,
  lifecycle,
  problems,
  projects,
  run,
  settings,
  tabs,
  terminal,
  tree,
};
