export default {
  title: 'Cloud',
  cloudSync: 'Cloud sync',
  iCloudHint:
    'Keep your projects in iCloud Drive, and edit them on your other devices.',
  syncDirectoryHint:
    'Keep your projects in a folder of your own cloud app, and edit them on your other devices.',
  iCloudUnavailableFooter:
    'Sign in to iCloud and turn on iCloud Drive in the Settings app. Unsaved text is kept until then.',
  syncDirectoryUnavailableFooter:
    'Check your cloud app, or choose the sync folder again. Your projects stay editable on this device.',
  iCloudFooter: 'Files go straight to your own account. Tabstop has no server.',
  syncDirectoryFooter:
    'Uninstalling Tabstop deletes the projects that aren’t synced.',
  syncDirectory: 'Sync folder',
  projects: 'Projects',
  syncNow: 'Sync now',
  startSyncing: 'Move to cloud',
  stopSyncing: 'Stop syncing',
  reviewDeletion: 'Review deletion',
  pausedNotice: '“{{name}}” isn’t syncing.',
  upToDate: 'Everything is up to date',
  notDownloaded: 'Not downloaded',
  preparingArchive: 'Preparing “{{name}}”…',
  deleteMessage:
    'It is deleted from the cloud and your other devices too. You can restore it from Recently deleted on this device for {{dayCount}} days.',

  states: {
    synced: 'Cloud',
    syncing: 'Syncing',
    conflict: 'Conflict',
    paused: 'Paused',
    failed: 'Not synced',
    unavailable: 'Unavailable',
  },
  descriptions: {
    local: 'On this device only',
    synced: 'Up to date',
    syncing: 'Syncing…',
    conflict_one: 'Two versions of “{{name}}”. Compare them in the file tree.',
    conflict_other: '{{count}} conflicts. Compare them in the file tree.',
    paused: 'Paused until you review a deletion',
    unavailable: 'Waiting for cloud storage',
  },

  chooseDirectory: {
    title: 'Choose a sync folder',
    message:
      'Pick an empty folder in your cloud app, or the one your other devices use. Every folder inside it becomes a project. Nothing is deleted.',
    confirm: 'Choose folder',
  },
  enable: {
    title: 'Turn on cloud sync?',
    message_zero:
      'New projects will be kept in the cloud, and projects from your other devices will appear here.',
    message_one:
      '“{{names, pathList}}” will move to the cloud, and so will new projects. Projects from your other devices will appear here.',
    message_other:
      '{{count}} projects will move to the cloud: {{names, pathList}}. So will new ones, and projects from your other devices will appear here.',
    confirm: 'Turn on',
    done: 'Cloud sync is on',
  },
  disable: {
    title: 'Turn off cloud sync?',
    message_zero: 'New projects will stay on this device.',
    message_one:
      '“{{names, pathList}}” will be copied back to this device. The cloud copy stays for your other devices.',
    message_other:
      '{{count}} projects will be copied back to this device: {{names, pathList}}. The cloud copies stay for your other devices.',
    confirm: 'Turn off',
    done: 'Cloud sync is off',
  },
  move: {
    cloud: 'Moving to the cloud',
    local: 'Copying to this device',
    progress: '{{name}} · {{number}} of {{count}}',
    movedIn: '“{{name}}” moved to the cloud',
    copiedOut: '“{{name}}” no longer syncs. Its cloud copy stays.',
  },
  nameTaken: {
    cloud: '“{{name}}” is already in the cloud',
    local: '“{{name}}” is already on this device',
    message:
      'The two differ, and Tabstop never merges or overwrites a project. This one can go on as “{{unusedName}}”.',
    keepBoth: 'Keep both',
    skip: 'Skip this project',
  },
  deletion: {
    title_one: 'Delete {{count}} file of “{{name}}”?',
    title_other: 'Delete {{count}} files of “{{name}}”?',
    projectTitle: 'Delete “{{name}}” from this device?',
    local_one:
      'It is gone from the sync folder, but still on this device. Keeping it puts it back.',
    local_other:
      'They are gone from the sync folder, but still on this device. Keeping them puts them back.',
    remote:
      'They are gone from this device, but still in the sync folder. Keeping them brings them back.',
    project:
      'It was deleted or renamed in the sync folder. Keeping it puts it back.',
    keep: 'Keep',
  },
  conflict: {
    compare: 'Compare',
    keepVersion: 'Keep this version',
    title: 'Compare versions',
    keepNamed: 'Keep {{name}}',
    details: '{{size}} · changed {{time}}',
    missing: 'Deleted',
    loadFailed: 'The versions couldn’t be read',
    keepTitle: 'Keep “{{name}}”?',
    keepCopyMessage:
      'Its contents replace those of “{{otherName}}”, and the conflict copy is removed.',
    keepOriginalMessage: '“{{otherName}}” will be deleted.',
    resolved: 'Conflict resolved',
  },
  incomplete: {
    title: 'This project is still syncing',
    message_one:
      'A commit has arrived from another device, but “{{name}}” hasn’t caught up. Going on now could undo that commit.',
    message_other:
      'A commit has arrived from another device, but “{{name}}” and other files haven’t caught up. Going on now could undo that commit.',
    confirm: 'Continue anyway',
  },
};
