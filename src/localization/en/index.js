import assistant from './assistant';
import cloud from './cloud';
import commands from './commands';
import common from './common';
import diff from './diff';
import editor from './editor';
import errors from './errors';
import files from './files';
import git from './git';
import history from './history';
import languages from './languages';
import markdown from './markdown';
import navigation from './navigation';
import problems from './problems';
import projects from './projects';
import run from './run';
import search from './search';
import settings from './settings';
import shell from './shell';
import terminal from './terminal';
import trash from './trash';

export default {
  assistant,
  cloud,
  commands,
  common,
  diff,
  editor,
  errors,
  files,
  git,
  history,
  languages,
  markdown,
  navigation,
  problems,
  projects,
  run,
  search,
  settings,
  shell,
  terminal,
  trash,
};
