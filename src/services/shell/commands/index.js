import {runCat} from './cat';
import {runCd} from './cd';
import {runClear} from './clear';
import {runCp} from './cp';
import {runEcho} from './echo';
import {runFind} from './find';
import {runGit} from './git';
import {runGrep} from './grep';
import {runHead} from './head';
import {runHelp} from './help';
import {runHistory} from './history';
import {runLs} from './ls';
import {runMkdir} from './mkdir';
import {runMv} from './mv';
import {runOpen} from './open';
import {runPwd} from './pwd';
import {runRm} from './rm';
import {runScript} from './run';
import {runSort} from './sort';
import {runTail} from './tail';
import {runTouch} from './touch';
import {runTree} from './tree';
import {runUniq} from './uniq';
import {runWc} from './wc';

/** The implementation of each entry of COMMAND_DEFINITIONS. */
export const COMMANDS = {
  cat: runCat,
  cd: runCd,
  clear: runClear,
  cp: runCp,
  echo: runEcho,
  find: runFind,
  git: runGit,
  grep: runGrep,
  head: runHead,
  help: runHelp,
  history: runHistory,
  ls: runLs,
  mkdir: runMkdir,
  mv: runMv,
  open: runOpen,
  pwd: runPwd,
  rm: runRm,
  run: runScript,
  sort: runSort,
  tail: runTail,
  touch: runTouch,
  tree: runTree,
  uniq: runUniq,
  wc: runWc,
};
