import assistant from './assistant/assistantSlice';
import cloud from './cloud/cloudSlice';
import git from './git/gitSlice';
import history from './history/historySlice';
import layout from './layout/layoutSlice';
import lifecycle from './lifecycle/lifecycleSlice';
import problems from './problems/problemsSlice';
import projects from './projects/projectsSlice';
import run from './run/runSlice';
import search from './search/searchSlice';
import settings from './settings/settingsSlice';
import snippets from './snippets/snippetsSlice';
import tabs from './tabs/tabsSlice';
import terminal from './terminal/terminalSlice';
import tree from './tree/treeSlice';

export const REDUCERS = {
  assistant,
  cloud,
  git,
  history,
  layout,
  lifecycle,
  problems,
  projects,
  run,
  search,
  settings,
  snippets,
  tabs,
  terminal,
  tree,
};
