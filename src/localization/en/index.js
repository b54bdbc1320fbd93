import commands from './commands';
import common from './common';
import editor from './editor';
import errors from './errors';
import files from './files';
import navigation from './navigation';
import projects from './projects';
import run from './run';
import settings from './settings';

export default {
  commands,
  common,
  editor,
  errors,
  files,
  navigation,
  projects,
  run,
  settings,
};
