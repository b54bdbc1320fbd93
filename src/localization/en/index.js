import assistant from './assistant';
import commands from './commands';
import common from './common';
import diff from './diff';
import editor from './editor';
import errors from './errors';
import files from './files';
import git from './git';
import languages from './languages';
import markdown from './markdown';
import navigation from './navigation';
import problems from './problems';
import projects from './projects';
import run from './run';
import settings from './settings';
import shell from './shell';
import terminal from './terminal';

export default {
  assistant,
  commands,
  common,
  diff,
  editor,
  errors,
  files,
  git,
  languages,
  markdown,
  navigation,
  problems,
  projects,
  run,
  settings,
  shell,
  terminal,
};
