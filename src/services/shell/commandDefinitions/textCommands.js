import {defineOption} from './defineOption';

const REPEATABLE = {isRepeatable: true};

const IGNORE_CASE_OPTION = defineOption(
  '-i --ignore-case',
  'ignoresCase',
  'Ignore letter case',
);

export const TEXT_COMMANDS = [
  {
    name: 'cat',
    usage: 'cat [-n] [file...]',
    summary: 'Print files',
    options: [
      defineOption('-n --number', 'showsLineNumbers', 'Number the lines'),
    ],
  },
  {
    name: 'echo',
    usage: 'echo [-n] [-e] [text...]',
    summary: 'Print text',
    parsesOwnArguments: true,
    ignoresFileContents: true,
    options: [
      defineOption('-n', null, 'Leave out the final newline'),
      defineOption('-e', null, 'Interpret escapes such as \\n and \\t'),
    ],
  },
  {
    name: 'grep',
    usage: 'grep [options] pattern [path...]',
    summary: 'Search for text',
    errorExitCode: 2,
    options: [
      defineOption('-r -R --recursive', 'isRecursive', 'Search folders'),
      IGNORE_CASE_OPTION,
      defineOption('-n --line-number', 'showsLineNumbers', 'Show line numbers'),
      defineOption(
        '-v --invert-match',
        'isInverted',
        'Select lines that do not match',
      ),
      defineOption('-c --count', 'showsCounts', 'Count the selected lines'),
      defineOption(
        '-l --files-with-matches',
        'listsFiles',
        'Print only file names',
      ),
      defineOption('-h --no-filename', 'hidesNames', 'Leave out file names'),
      defineOption('-q --quiet', 'isQuiet', 'Only set the exit code'),
      defineOption('-w --word-regexp', 'isWholeWord', 'Match whole words'),
      defineOption(
        '-o --only-matching',
        'showsOnlyMatches',
        'Print only the matches',
      ),
      defineOption(
        '-E --extended-regexp',
        'isExtended',
        'Use extended regular expressions',
      ),
      defineOption('-F --fixed-strings', 'isFixed', 'Match plain text'),
      defineOption(
        '-e --regexp PATTERN',
        'patterns',
        'Add a pattern',
        REPEATABLE,
      ),
      defineOption(
        '-A --after-context COUNT',
        'afterCount',
        'Show lines after a match',
      ),
      defineOption(
        '-B --before-context COUNT',
        'beforeCount',
        'Show lines before a match',
      ),
      defineOption(
        '-C --context COUNT',
        'contextCount',
        'Show lines around a match',
      ),
      defineOption(
        '--include GLOB',
        'includeGlobs',
        'Search only these files',
        REPEATABLE,
      ),
      defineOption(
        '--exclude GLOB',
        'excludeGlobs',
        'Skip these files',
        REPEATABLE,
      ),
      defineOption(
        '--exclude-dir GLOB',
        'excludeDirectoryGlobs',
        'Skip these folders',
        REPEATABLE,
      ),
    ],
  },
  {
    name: 'sort',
    usage: 'sort [options] [file...]',
    summary: 'Sort lines',
    errorExitCode: 2,
    options: [
      defineOption('-r --reverse', 'isReversed', 'Reverse the order'),
      defineOption('-n --numeric-sort', 'isNumeric', 'Compare as numbers'),
      defineOption('-u --unique', 'isUnique', 'Drop duplicates'),
      defineOption('-f --ignore-case', 'ignoresCase', 'Ignore letter case'),
      defineOption(
        '-k --key FIELDS',
        'keySpecifications',
        'Sort by fields, such as 2 or 2,2nr',
        REPEATABLE,
      ),
      defineOption(
        '-t --field-separator CHARACTER',
        'separator',
        'Split fields at CHARACTER',
      ),
    ],
  },
  {
    name: 'uniq',
    usage: 'uniq [options] [file]',
    summary: 'Merge adjacent equal lines',
    options: [
      defineOption(
        '-c --count',
        'showsCounts',
        'Show how often each line occurs',
      ),
      defineOption(
        '-d --repeated',
        'showsOnlyRepeated',
        'Print only repeated lines',
      ),
      defineOption('-u --unique', 'showsOnlyUnique', 'Print only single lines'),
      IGNORE_CASE_OPTION,
    ],
  },
  {
    name: 'head',
    usage: 'head [-n COUNT] [file...]',
    summary: 'Print the first lines',
    numberOptionKey: 'lineCount',
    options: [
      defineOption(
        '-n --lines COUNT',
        'lineCount',
        'Print COUNT lines (also -5)',
      ),
    ],
  },
  {
    name: 'tail',
    usage: 'tail [-n [+]COUNT] [file...]',
    summary: 'Print the last lines',
    numberOptionKey: 'lineCount',
    options: [
      defineOption(
        '-n --lines COUNT',
        'lineCount',
        'Print COUNT lines (also -5); +2 starts at line 2',
      ),
    ],
  },
  {
    name: 'wc',
    usage: 'wc [options] [file...]',
    summary: 'Count lines, words and bytes',
    options: [
      defineOption('-l --lines', 'countsLines', 'Count lines'),
      defineOption('-w --words', 'countsWords', 'Count words'),
      defineOption('-c --bytes', 'countsBytes', 'Count bytes'),
    ],
  },
];
