import {LANGUAGES} from 'languages/languages';
import {i18n} from 'localization/i18n';
import {COMMANDS} from 'services/commands/commandTable';
import {formatShortcut} from 'services/commands/formatShortcut';
import {COMMAND_DEFINITIONS} from 'services/shell/commandDefinitions';
import {LIMITS_TEXT} from './limits';

const escapeText = text => text.replace(/[\\`*_<[|]/g, '\\$&');

function formatTable(headings, rows) {
  return [headings, headings.map(() => '---'), ...rows]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');
}

function formatDefinition(
  {name, usage, summary, options = [], subcommands = []},
  parentName,
) {
  const rows = options.map(({flags, argument, description}) => [
    `\`${[flags.join(', '), argument].filter(Boolean).join(' ').replaceAll('|', '\\|')}\``,
    escapeText(description),
  ]);
  return [
    parentName ? `### ${parentName} ${name}` : `## ${name}`,
    escapeText(summary),
    `\`${usage}\``,
    rows.length > 0 ? formatTable(['Option', 'Meaning'], rows) : '',
    ...subcommands.map(subcommand => formatDefinition(subcommand, name)),
  ].join('\n\n');
}

function formatShortcuts(platform) {
  const formatScope = scope =>
    formatTable(
      ['Command', 'Keys'],
      COMMANDS.filter(command => command.scope === scope && command.key).map(
        ({id, key}) => [
          i18n.t(`commands.${id}`),
          escapeText(formatShortcut(key, platform)),
        ],
      ),
    );
  return `These work with a hardware keyboard.\n\n## Anywhere\n\n${formatScope('app')}\n\n## In the editor\n\n${formatScope('editor')}`;
}

function formatLanguages() {
  const lines = [...LANGUAGES]
    .sort((first, second) =>
      first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1,
    )
    .map(
      ({name, extensions}) =>
        `**${escapeText(name)}** ${escapeText(extensions.map(extension => `.${extension}`).join(' '))}`,
    );
  return `Tabstop highlights ${LANGUAGES.length} languages offline. It goes by a file’s extension, name or first line; tap the language in the status bar to choose another.

JavaScript, TypeScript, JSON and YAML also get error marks.

${lines.join('\n\n')}`;
}

const PRIVACY_TEXT = `Tabstop has no server, no account, no analytics and no crash reporting. Its makers receive nothing about you or your code.

## What leaves this device, and when

- **When you ask the AI:** your key, the conversation, and the file or selection shown as included go to the provider you picked.
- **When you test a key or refresh models:** your key goes to that provider.
- **When you clone, fetch, pull or push:** commits, and your token if the host asks, go to that git host.
- **While cloud sync is on:** the project’s files and git history go to your own cloud storage.
- **When you share a file or open a link:** it goes to the app you chose.

Nothing else uses the network. Programs that you run have no network access.

## What stays

Keys and tokens are kept in this device’s keychain, never in files. Settings, drafts, history and conversations are kept in the app’s private storage. An iOS device backup, if you have turned it on, includes projects and that storage.`;

/** The reference pages. Commands, shortcuts and languages come from the tables that the app runs on. */
export function createReferencePages(platform) {
  return [
    {
      id: 'commands',
      icon: 'console-line',
      title: 'Terminal commands',
      text: COMMAND_DEFINITIONS.map(definition =>
        formatDefinition(definition),
      ).join('\n\n'),
    },
    {
      id: 'shortcuts',
      icon: 'keyboard-outline',
      title: 'Keyboard shortcuts',
      text: formatShortcuts(platform),
    },
    {
      id: 'languages',
      icon: 'code-tags',
      title: 'Languages',
      text: formatLanguages(),
    },
    {id: 'limits', icon: 'gauge', title: 'Limits', text: LIMITS_TEXT},
    {
      id: 'privacy',
      icon: 'shield-check-outline',
      title: 'Privacy',
      text: PRIVACY_TEXT,
    },
  ];
}
