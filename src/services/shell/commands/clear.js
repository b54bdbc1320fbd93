import {assertOperandCount} from '../syntax/parseArguments';

export function runClear(context) {
  assertOperandCount(context.operands, 0, 0);
  context.terminal.clear();
}
