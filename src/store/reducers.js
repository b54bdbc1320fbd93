import layout from './layout/layoutSlice';
import lifecycle from './lifecycle/lifecycleSlice';
import projects from './projects/projectsSlice';
import settings from './settings/settingsSlice';
import tabs from './tabs/tabsSlice';
import tree from './tree/treeSlice';

export const REDUCERS = {
  layout,
  lifecycle,
  projects,
  settings,
  tabs,
  tree,
};
