import {ROUTES} from 'navigation/routes';
import {EXAMPLE_PROGRAM, EXAMPLE_SESSION} from './examples';

const SESSION_TEXT = EXAMPLE_SESSION.flatMap(({command, output}) =>
  [`$ ${command}`, output].filter(Boolean),
).join('\n');

/** The getting-started guide, in reading order. Each action opens a `route`, or a Settings page by `itemId`. */
export const GUIDE_PAGES = [
  {
    id: 'project',
    icon: 'folder-plus-outline',
    title: 'Create a project',
    actions: [{label: 'Open Projects', route: ROUTES.projects}],
    text: `A project is an ordinary folder on this device. Tabstop needs no account and no connection.

1. Open **Projects** and tap **New project**.
2. Name it \`hello\`, leave **Empty** selected and tap **Create**.

Already have code? **Clone** downloads a git repository, and **Import from folder** copies a folder from this device or a cloud app.

## Your files stay yours

Projects appear in the system file browser, one folder each. When another app changes a file, Tabstop shows the change within a few seconds.

Uninstalling Tabstop deletes its local projects, so push or sync anything you want to keep.`,
  },
  {
    id: 'edit',
    icon: 'pencil-outline',
    title: 'Edit a file',
    actions: [
      {label: 'Open Files', route: ROUTES.files},
      {label: 'Editor settings', route: ROUTES.settings, itemId: 'editor'},
    ],
    text: `In **Files**, tap **New file**, name it \`${EXAMPLE_PROGRAM.path}\` and type:

\`\`\`js
${EXAMPLE_PROGRAM.code}\`\`\`

Brackets close by themselves: the \`}\` is already there, so tap after it to go on.

The dot on the tab means unsaved edits. It clears a second after you stop typing.

- The **key row** above the keyboard has Tab, undo, arrows and symbols. Swipe it for more.
- **Pinch** the code to change its size.
- **More** has find and replace, go to line and the editing commands.
- **Long press** a file to rename, move, copy, reveal, share or delete it.

## If another app changes the file

A saved file reloads by itself. If you have unsaved edits, you choose **Keep mine** or **Load disk version**, and the other version goes to the file’s history.`,
  },
  {
    id: 'run',
    icon: 'play-outline',
    title: 'Run and debug',
    actions: [{label: 'Open the editor', route: ROUTES.editor}],
    text: `With \`${EXAMPLE_PROGRAM.path}\` open, tap **Run**. The console shows:

\`\`\`
${EXAMPLE_PROGRAM.output}
\`\`\`

JavaScript and TypeScript run on this device, in a sandbox without network access. They can import other files of the project. If the program fails, the editor jumps to the line.

## Stop at a breakpoint

1. Tap the number of line ${EXAMPLE_PROGRAM.breakpointLine}. A dot appears.
2. Tap **Run**. The program pauses there and shows \`price\` and \`total\`.
3. **Continue** runs to the next breakpoint. **Step over**, **Step into** and **Step out** move a little at a time, and **Stop** ends the run.

Tap the dot to remove it.`,
  },
  {
    id: 'terminal',
    icon: 'console',
    title: 'Use the terminal',
    actions: [{label: 'Open Terminal', route: ROUTES.terminal}],
    text: `The terminal works on the project’s files, with pipes, redirects and globs. Try:

\`\`\`
${SESSION_TEXT}
\`\`\`

**Tab** completes commands and paths, the up arrow recalls earlier commands, and **Ctrl** then **C** stops a long one. \`/\` is the project’s folder, and no command can leave it. \`run\` pauses at your breakpoints too.

Type \`help\` for the list of commands, or add \`--help\` to any of them.`,
  },
  {
    id: 'git',
    icon: 'source-branch',
    title: 'Commit with Git',
    actions: [
      {label: 'Open Git', route: ROUTES.git},
      {label: 'Git settings', route: ROUTES.settings, itemId: 'git'},
    ],
    text: `1. Open **Git** and tap **Initialise**.
2. Under **Changes**, stage your files. Tap a file to see its diff.
3. Write a message and tap **Commit**. The first time, Tabstop asks for your name and e-mail.

**Branches** creates, switches and merges. **Stash** puts changes aside, and **Graph** draws the history.

## Push and pull

Tap **Push**. The first time, Tabstop asks for the repository’s HTTPS address. When the host asks who you are, enter your user name and an access token. The token stays in this device’s keychain.

If a pull or merge conflicts, open each listed file, choose **Accept current**, **Accept incoming** or **Accept both**, and tap **Mark resolved**. Then tap **Commit merge**. **Abort** puts everything back.`,
  },
  {
    id: 'ai',
    icon: 'creation-outline',
    title: 'Ask an AI',
    actions: [
      {label: 'Add an API key', route: ROUTES.settings, itemId: 'aiProviders'},
      {label: 'Open the assistant', route: ROUTES.assistant},
    ],
    text: `Tabstop talks directly to any of fifteen providers, with your own key. The provider bills you for what you use.

1. In **Settings › AI providers**, pick a provider, paste your key and save it.
2. Open **AI** and ask a question. The chip under the field shows exactly which file or selection goes with it.
3. Use the answer with **Insert at cursor**, **Replace selection** or **Copy**. One undo takes it back.

With code selected, the sparkle button above the editor offers **Explain**, **Fix** and **Write tests**.`,
  },
  {
    id: 'snippets',
    icon: 'code-braces',
    title: 'Insert snippets',
    actions: [{label: 'Open Snippets', route: ROUTES.snippets}],
    text: `Tap a snippet to insert it at the cursor, or type its prefix, such as \`for\`, and pick it from the list. **Tab** moves to its next blank, and **Shift-Tab** or the outdent key goes back.

## Write your own

Tap **New snippet**, or select code first and tap **New snippet from selection**.

| You write | You get |
| --- | --- |
| \`\${1:name}\` | The first tab stop, filled with “name” |
| \`\${1}\` again | A linked copy that changes with it |
| \`\${0}\` | Where the cursor ends |
| \`\\\${1}\` | The plain text \`\${1}\` |

\`\${name}\`, \`$1\` and \`\${HOME:-x}\` are always plain text.`,
  },
  {
    id: 'search',
    icon: 'magnify',
    title: 'Search and jump',
    actions: [{label: 'Open Search', route: ROUTES.search}],
    text: `## Search the project

**Search** looks through every file, unsaved text included, and skips ignored and binary files. It can match case, whole words or a regular expression, and be limited to files such as \`src/**/*.ts\`. Replacing shows a preview first, and can be undone.

## Quick open

Tap the file’s path at the top of the editor, then type:

| Type | To |
| --- | --- |
| \`sum\` | Open a file by a few letters of its name |
| \`sum:12\` or \`:12\` | Go to a line |
| \`@\` | Go to a function, class or heading in this file |

## Command palette

Type \`>\` in quick open, or choose **More › All commands**, to run any command and see its shortcut.`,
  },
  {
    id: 'markdown',
    icon: 'language-markdown-outline',
    title: 'Preview Markdown',
    actions: [{label: 'Open the editor', route: ROUTES.editor}],
    text: `With a Markdown file open, tap **Preview** (the eye) at the top. On a wide screen the preview sits beside the text and follows your typing.

It shows tables, task lists, highlighted code and the project’s own images, and a link to another file opens that file. Images from the web are never loaded, and HTML shows as text.`,
  },
  {
    id: 'recovery',
    icon: 'history',
    title: 'Get work back',
    actions: [
      {label: 'History settings', route: ROUTES.settings, itemId: 'history'},
    ],
    text: `## Unsaved edits

Tabstop keeps a draft while you type. If the app is closed before a file is saved, the draft is there when you open the project again.

## File history

**More › File history** lists earlier versions of the open file. One is kept now and then while you edit, and before anything replaces the whole text. Pick a version to compare it or restore it.

## Recently deleted

Deleted files, folders and projects are kept for 30 days. Tap **Undo** right away, or restore them later from **Recently deleted**, at the bottom of **Files** or **Projects**. Restoring never overwrites anything.`,
  },
  {
    id: 'sync',
    icon: 'cloud-outline',
    title: 'Sync between devices',
    actions: [
      {label: 'Cloud settings', route: ROUTES.settings, itemId: 'cloud'},
    ],
    text: `Turn on **Cloud sync** in **Settings › Cloud** to move your projects to your own cloud storage, or move one project from its card’s menu.

- On iPhone and iPad, projects go to iCloud Drive.
- On Android, pick a **Sync folder** from your cloud app, and the same one on each device.

If two devices change the same file, both versions are kept: the other one appears as “name (conflict).ext”. Long press it to compare them and keep one.

Turning sync off copies the projects back and leaves the cloud copy for your other devices.`,
  },
];
