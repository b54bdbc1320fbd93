import {CommandContext} from './CommandContext';
import {findCommandDefinition} from './commandDefinitions';
import {COMMANDS} from './commands';
import {formatCommandHelp} from './formatHelp';
import {createShellError, EXIT_CODES, isInterruption} from './shellErrors';
import {formatAlternative, formatError} from './shellMessages';
import {parseArguments} from './syntax/parseArguments';

async function invokeCommand(context) {
  const {definition, args} = context;
  if (definition.parsesOwnArguments) {
    context.options = {showsHelp: args.length === 1 && args[0] === '--help'};
  } else {
    Object.assign(context, parseArguments(definition, args));
  }
  if (context.options.showsHelp) {
    await context.write(formatCommandHelp(definition, context));
  } else {
    await COMMANDS[definition.name](context);
  }
}

/** Runs the command `name` and resolves with its exit code. Throws only an interruption. */
export async function runCommand([name, ...args], environment) {
  const definition = findCommandDefinition(name);
  if (!definition) {
    const error = createShellError('COMMAND_NOT_FOUND', {name});
    await environment.streams.stderr.write(
      `${formatError(error)}\n${formatAlternative(name)}`,
    );
    return EXIT_CODES.commandNotFound;
  }

  const context = new CommandContext({...environment, definition, args});
  try {
    await invokeCommand(context);
  } catch (error) {
    if (isInterruption(error)) {
      throw error;
    }
    await context.reportError(error);
  }
  return context.exitCode;
}
