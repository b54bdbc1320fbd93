import assistant from './assistant';
import cloud from './cloud';
import commands from './commands';
import common from './common';
import diff from './diff';
import docs from './docs';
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
import quickOpen from './quickOpen';
import run from './run';
import search from './search';
import settings from './settings';
import shell from './shell';
import snippets from './snippets';
import terminal from './terminal';
import trash from './trash';

export default {
  assistant,
  cloud,
  commands,
  common,
  diff,
  docs,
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
  quickOpen,
  run,
  search,
  settings,
  snippets,
  shell,
  terminal,
  trash,
};
