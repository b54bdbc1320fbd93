import commands from './commands';
import common from './common';
import editor from './editor';
import errors from './errors';
import files from './files';
import languages from './languages';
import navigation from './navigation';
import problems from './problems';
import projects from './projects';
import run from './run';
import settings from './settings';

export default {
  commands,
  common,
  editor,
  errors,
  files,
  languages,
  navigation,
  problems,
  projects,
  run,
  settings,
};
