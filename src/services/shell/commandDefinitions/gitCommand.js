import {defineOption} from './defineOption';

const SUBCOMMANDS = [
  {
    name: 'init',
    usage: 'git init',
    summary: 'Create a repository',
    options: [],
  },
  {
    name: 'status',
    usage: 'git status [-s]',
    summary: 'Show what has changed',
    options: [defineOption('-s --short', 'isShort', 'Print one line per file')],
  },
  {
    name: 'add',
    usage: 'git add [options] [path...]',
    summary: 'Stage changes',
    options: [
      defineOption('-A --all', 'includesAll', 'Stage every change'),
      defineOption('-u --update', 'isTrackedOnly', 'Stage tracked files only'),
      defineOption('-f --force', 'isForced', 'Stage ignored files too'),
    ],
  },
  {
    name: 'restore',
    usage: 'git restore [--staged] path...',
    summary: 'Discard or unstage changes',
    options: [
      defineOption('-S --staged', 'isStaged', 'Unstage, and keep the changes'),
    ],
  },
  {
    name: 'rm',
    usage: 'git rm [options] path...',
    summary: 'Delete files and stage the deletion',
    options: [
      defineOption(
        '--cached',
        'keepsFiles',
        'Stop tracking, and keep the files',
      ),
      defineOption('-r', 'isRecursive', 'Remove folders too'),
      defineOption('-f --force', 'isForced', 'Remove uncommitted changes too'),
    ],
  },
  {
    name: 'mv',
    usage: 'git mv source... destination',
    summary: 'Move or rename files and stage the move',
    options: [],
  },
  {
    name: 'commit',
    usage: 'git commit [options] -m message',
    summary: 'Record staged changes',
    options: [
      defineOption(
        '-m --message TEXT',
        'paragraphs',
        'Add a paragraph to the message',
        {isRepeatable: true},
      ),
      defineOption('-a --all', 'includesAll', 'Stage tracked files first'),
      defineOption('--amend', 'amends', 'Replace the last, unpushed commit'),
      defineOption(
        '--no-edit',
        'keepsMessage',
        'Keep the message when amending or merging',
      ),
    ],
  },
  {
    name: 'log',
    usage: 'git log [options] [revision] [-- path...]',
    summary: 'List commits',
    numberOptionKey: 'maxCount',
    takesBranches: true,
    options: [
      defineOption('--oneline', 'isOneLine', 'Print one line per commit'),
      defineOption(
        '-n --max-count COUNT',
        'maxCount',
        'Print at most COUNT commits (also -5)',
      ),
      defineOption('--all', 'includesAll', 'Include every branch'),
    ],
  },
  {
    name: 'diff',
    usage: 'git diff [options] [revision [revision]] [-- path...]',
    summary: 'Show changed lines',
    takesBranches: true,
    options: [
      defineOption('--staged --cached', 'isStaged', 'Show staged changes'),
      defineOption('--name-only', 'showsOnlyNames', 'Print only file names'),
    ],
  },
  {
    name: 'branch',
    usage: 'git branch [options] [name [start]]',
    summary: 'List, create or delete branches',
    takesBranches: true,
    options: [
      defineOption('-a --all', 'includesAll', 'List remote branches too'),
      defineOption(
        '-r --remotes',
        'showsOnlyRemotes',
        'List remote branches only',
      ),
      defineOption('-d --delete', 'deletes', 'Delete merged branches'),
      defineOption('-D', 'forcesDeletion', 'Delete branches even if unmerged'),
    ],
  },
  {
    name: 'switch',
    usage: 'git switch branch | -c name [start]',
    summary: 'Switch branch',
    takesBranches: true,
    options: [
      defineOption(
        '-c --create NAME',
        'newBranchName',
        'Create the branch first',
      ),
      defineOption('-d --detach', 'detaches', 'Switch to a commit'),
    ],
  },
  {
    name: 'checkout',
    usage: 'git checkout branch | -b name [start] | -- path...',
    summary: 'Switch branch or discard changes',
    takesBranches: true,
    options: [
      defineOption('-b NAME', 'newBranchName', 'Create the branch first'),
    ],
  },
  {
    name: 'merge',
    usage: 'git merge branch | --abort',
    summary: 'Merge a branch into this one',
    takesBranches: true,
    options: [defineOption('--abort', 'aborts', 'Undo an unfinished merge')],
  },
  {
    name: 'stash',
    usage: 'git stash [push [message] | list | pop | apply | drop] [stash@{n}]',
    summary: 'Set changes aside',
    options: [
      defineOption('-m --message TEXT', 'message', 'Name the entry'),
      defineOption(
        '-u --include-untracked',
        'includesUntracked',
        'Stash untracked files too',
      ),
    ],
  },
  {
    name: 'remote',
    usage: 'git remote [-v] [add name url | set-url name url | remove name]',
    summary: 'List or change remotes',
    options: [defineOption('-v --verbose', 'showsUrls', 'Show the addresses')],
  },
  {
    name: 'fetch',
    usage: 'git fetch [remote]',
    summary: 'Download new commits',
    options: [],
  },
  {
    name: 'pull',
    usage: 'git pull [remote [branch]]',
    summary: 'Fetch and merge this branch',
    takesBranches: true,
    options: [],
  },
  {
    name: 'push',
    usage: 'git push [-u] [remote [branch]]',
    summary: 'Upload this branch',
    takesBranches: true,
    options: [
      defineOption(
        '-u --set-upstream',
        'setsUpstream',
        'Track the remote branch, as every push does',
      ),
    ],
  },
];

export const GIT_COMMAND = {
  name: 'git',
  usage: 'git command [options]',
  summary: 'Work with the repository',
  parsesOwnArguments: true,
  options: [],
  subcommands: SUBCOMMANDS,
};
