import {defineOption} from './defineOption';

export const WORKSPACE_COMMANDS = [
  {
    name: 'run',
    usage: 'run [file]',
    summary: 'Run a script, or the open file',
    options: [],
  },
  {
    name: 'open',
    usage: 'open file[:line]...',
    summary: 'Open files in the editor',
    ignoresFileContents: true,
    options: [],
  },
  {
    name: 'history',
    usage: 'history [-c] [count]',
    summary: 'List earlier commands',
    ignoresFileContents: true,
    options: [
      defineOption('-c', 'clearsHistory', 'Forget this project’s commands'),
    ],
  },
  {
    name: 'clear',
    usage: 'clear',
    summary: 'Clear the screen',
    ignoresFileContents: true,
    options: [],
  },
  {
    name: 'help',
    usage: 'help [command]',
    summary: 'Describe the commands',
    ignoresFileContents: true,
    options: [],
  },
];
