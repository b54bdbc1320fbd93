import {joinLines} from '../streams/streamText';
import {assertOperandCount, parseCount} from '../syntax/parseArguments';

const NUMBER_WIDTH = 5;

export async function runHistory(context) {
  const {services, projectId} = context.shell;
  assertOperandCount(context.operands, 0, 1);
  if (context.options.clearsHistory) {
    await services.commandHistory.clearCommands(projectId);
    return;
  }
  const commands = await services.commandHistory.listCommands(projectId);
  const count = parseCount(context.operands[0], commands.length);
  const lines = commands.map(
    (command, index) =>
      `${String(index + 1).padStart(NUMBER_WIDTH)}  ${command}`,
  );
  await context.write(
    joinLines(lines.slice(Math.max(0, lines.length - count))),
  );
}
