import {findCommandDefinition} from '../../commandDefinitions';
import {formatCommandHelp} from '../../formatHelp';
import {createShellError} from '../../shellErrors';
import {formatAlternative} from '../../shellMessages';
import {parseArguments} from '../../syntax/parseArguments';
import {runBranch, runCheckout, runMerge, runSwitch} from './branches';
import {
  runAdd,
  runCommit,
  runInit,
  runMove,
  runRemove,
  runRestore,
} from './changes';
import {runDiff} from './diff';
import {runLog} from './log';
import {runFetch, runPull, runPush, runRemote} from './remotes';
import {runStash} from './stash';
import {runStatus} from './status';

// Each is called as `(context, repository)`.
const SUBCOMMANDS = {
  add: runAdd,
  branch: runBranch,
  checkout: runCheckout,
  commit: runCommit,
  diff: runDiff,
  fetch: runFetch,
  init: runInit,
  log: runLog,
  merge: runMerge,
  mv: runMove,
  pull: runPull,
  push: runPush,
  remote: runRemote,
  restore: runRestore,
  rm: runRemove,
  stash: runStash,
  status: runStatus,
  switch: runSwitch,
};

export async function runGit(context) {
  const {shell} = context;
  const [name, ...args] = context.args;
  if (name === undefined || name === 'help') {
    await context.write(formatCommandHelp(context.definition, context));
    return;
  }
  const definition = findCommandDefinition(
    name,
    context.definition.subcommands,
  );
  if (!definition) {
    await context.reportError(
      createShellError('UNSUPPORTED_SUBCOMMAND', {name}),
    );
    await context.streams.stderr.write(formatAlternative(`git ${name}`));
    return;
  }
  Object.assign(context, parseArguments(definition, args));
  if (context.options.showsHelp) {
    await context.write(formatCommandHelp(definition, context));
    return;
  }

  const git = await shell.services.loadGit();
  await SUBCOMMANDS[name](context, git.getRepository(shell.projectId));
}
