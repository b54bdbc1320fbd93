import {assertOperandCount} from '../syntax/parseArguments';

export async function runPwd(context) {
  assertOperandCount(context.operands, 0, 0);
  await context.writeLine(`/${context.shell.workingDirectory}`);
}
