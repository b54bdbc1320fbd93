import {defineOption} from './defineOption';

const NO_CLOBBER_OPTION = defineOption(
  '-n --no-clobber',
  'keepsExisting',
  'Never replace an existing file',
);

export const FILE_COMMANDS = [
  {
    name: 'ls',
    usage: 'ls [options] [path...]',
    summary: 'List files and folders',
    errorExitCode: 2,
    ignoresFileContents: true,
    options: [
      defineOption('-a --all', 'showsAll', 'Include hidden names, . and ..'),
      defineOption('-A --almost-all', 'showsHidden', 'Include hidden names'),
      defineOption(
        '-d --directory',
        'listsDirectoryItself',
        'List a folder, not its contents',
      ),
      defineOption('-l', 'isLong', 'Show type, size and time'),
      defineOption('-R --recursive', 'isRecursive', 'List subfolders too'),
      defineOption('-1', 'isOnePerLine', 'Print one name per line'),
    ],
  },
  {
    name: 'cd',
    usage: 'cd [folder | -]',
    summary: 'Change the current folder',
    ignoresFileContents: true,
    options: [],
  },
  {
    name: 'pwd',
    usage: 'pwd',
    summary: 'Print the current folder',
    ignoresFileContents: true,
    options: [],
  },
  {
    name: 'tree',
    usage: 'tree [options] [folder...]',
    summary: 'Draw a folder as a tree',
    ignoresFileContents: true,
    options: [
      defineOption('-a', 'showsHidden', 'Include hidden names'),
      defineOption('-d', 'showsOnlyDirectories', 'Show folders only'),
      defineOption('-L DEPTH', 'maxDepth', 'Go at most DEPTH levels down'),
    ],
  },
  {
    name: 'find',
    usage: 'find [path...] [tests]',
    summary: 'Search for files by name',
    parsesOwnArguments: true,
    ignoresFileContents: true,
    options: [
      defineOption('-name GLOB', null, 'The name matches GLOB'),
      defineOption('-iname GLOB', null, 'The same, in any letter case'),
      defineOption('-path GLOB', null, 'The printed path matches GLOB'),
      defineOption('-type f|d', null, 'It is a file (f) or a folder (d)'),
      defineOption('-maxdepth DEPTH', null, 'Go at most DEPTH levels down'),
      defineOption('-mindepth DEPTH', null, 'Skip levels above DEPTH'),
      defineOption('-not', null, 'Invert the next test (also !)'),
      defineOption('-o', null, 'Either the tests before or those after'),
    ],
  },
  {
    name: 'mkdir',
    usage: 'mkdir [-p] folder...',
    summary: 'Create folders',
    ignoresFileContents: true,
    options: [
      defineOption(
        '-p --parents',
        'createsParents',
        'Create missing parents too',
      ),
    ],
  },
  {
    name: 'touch',
    usage: 'touch file...',
    summary: 'Create files or update their time',
    options: [],
  },
  {
    name: 'cp',
    usage: 'cp [options] source... destination',
    summary: 'Copy files and folders',
    options: [
      defineOption(
        '-r -R --recursive',
        'isRecursive',
        'Copy folders with their contents',
      ),
      NO_CLOBBER_OPTION,
    ],
  },
  {
    name: 'mv',
    usage: 'mv [-n] source... destination',
    summary: 'Move or rename',
    options: [NO_CLOBBER_OPTION],
  },
  {
    name: 'rm',
    usage: 'rm [options] path...',
    summary: 'Delete files and folders',
    options: [
      defineOption(
        '-r -R --recursive',
        'isRecursive',
        'Delete folders with their contents',
      ),
      defineOption('-f --force', 'isForced', 'Ignore missing files'),
    ],
  },
];
