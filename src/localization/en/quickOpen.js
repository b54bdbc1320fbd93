export default {
  titles: {
    files: 'Go to file',
    commands: 'Commands',
    symbols: 'Go to symbol',
    line: 'Go to line',
  },
  field: 'File, command, symbol or line',
  placeholder: 'File name',
  modes: {commands: '> Commands', symbols: '@ Symbols', line: ': Line'},
  goToLine: 'Go to line {{line}}',
  line: 'Line {{line}}',
  listFailed: 'Files couldn’t be listed',
  needsFile: 'Open a file first',
  empty: {
    files: 'No matching files',
    commands: 'No matching commands',
    symbols: 'No matching symbols',
    line: 'Type a line number',
  },
};
