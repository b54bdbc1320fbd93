export default {
  ARCHIVE_TOO_LARGE:
    'That is too much to share as a zip. The limit is {{megabytes}} MB and {{entryCount}} files.',
  CLOUD_FULL: 'Your cloud storage is full.',
  CLOUD_NAME_TAKEN:
    'Another project named “{{name}}” is already there, so this one stayed where it was.',
  CLOUD_UNAVAILABLE: 'Cloud storage not available',
  DIRECTORY_INACCESSIBLE:
    'Tabstop couldn’t get access to that folder. Try another one.',
  DOCUMENT_NAME_REPEATED:
    'The folder has two items named “{{name}}”. Rename one, then try again.',
  DOCUMENT_NAME_UNSUPPORTED:
    '“{{name}}” can’t be a file name. Rename it, then try again.',
  NOT_DOWNLOADED:
    '“{{name}}” isn’t downloaded yet. Check your connection, then try again.',
  REVEAL_FAILED: 'The file browser couldn’t be opened.',
  SHARE_FAILED: 'The share sheet couldn’t be opened.',
  SYNC_DIRECTORY_INVALID:
    'Choose a folder in your cloud app, not one of Tabstop’s own.',
  SYNC_DIRECTORY_MISSING: 'Choose a sync folder in Settings.',
  SYNC_FAILED: 'The sync folder didn’t respond. Tabstop will try again.',
  SYNC_INCOMPLETE: '“{{name}}” is still syncing. Try again in a moment.',
  SYNC_NAME_REFUSED:
    'The sync folder won’t take the name “{{name}}”. Rename it to carry on.',
};
