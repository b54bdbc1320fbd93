import {RunCommand} from '../protocol';
import {ProgramRun} from './ProgramRun';

let programRun = null;

self.onmessage = ({data: command}) => {
  if (command.type === RunCommand.START) {
    programRun = new ProgramRun(command, event => self.postMessage(event));
    programRun.start();
  } else {
    programRun.handleCommand(command);
  }
};
