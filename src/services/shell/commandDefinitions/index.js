import {FILE_COMMANDS} from './fileCommands';
import {GIT_COMMAND} from './gitCommand';
import {TEXT_COMMANDS} from './textCommands';
import {WORKSPACE_COMMANDS} from './workspaceCommands';

/**
 * The reference for `--help`, completion, option parsing and the Docs screen.
 * A definition is `{name, usage, summary, options}` and can have:
 *
 * - `subcommands`: definitions of the same form.
 * - `parsesOwnArguments`: `options` only documents the command.
 * - `numberOptionKey`: the option that "-5" sets.
 * - `errorExitCode`: the exit code after an error, if it is not 1.
 * - `ignoresFileContents`: unsaved tabs are not saved before the command runs.
 */
export const COMMAND_DEFINITIONS = [
  ...FILE_COMMANDS,
  ...TEXT_COMMANDS,
  GIT_COMMAND,
  ...WORKSPACE_COMMANDS,
];

export function findCommandDefinition(name, definitions = COMMAND_DEFINITIONS) {
  return definitions.find(definition => definition.name === name);
}
