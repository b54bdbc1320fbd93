import {
  COMMAND_DEFINITIONS,
  findCommandDefinition,
} from '../commandDefinitions';
import {formatCommandHelp, formatCommandList} from '../formatHelp';
import {createShellError} from '../shellErrors';
import {assertOperandCount} from '../syntax/parseArguments';

export async function runHelp(context) {
  assertOperandCount(context.operands, 0, 1);
  const [name] = context.operands;
  if (name === undefined) {
    await context.write(formatCommandList(COMMAND_DEFINITIONS, context));
    return;
  }
  const definition = findCommandDefinition(name);
  if (!definition) {
    throw createShellError('COMMAND_NOT_FOUND', {name});
  }
  await context.write(formatCommandHelp(definition, context));
}
