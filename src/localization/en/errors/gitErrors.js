export default {
  GIT_NO_REPOSITORY: 'This project has no repository.',
  GIT_REPOSITORY_EXISTS: 'This project already has a repository.',
  GIT_NO_COMMITS: 'There are no commits yet. Make the first one.',
  GIT_UNSUPPORTED_REPOSITORY:
    'This repository uses a Git feature that Tabstop doesn’t have, or is in the middle of a rebase or cherry-pick. Continue on a computer.',
  GIT_INDEX_DAMAGED:
    'Git’s index is damaged. Rebuilding it keeps your files and commits, and unstages everything.',
  GIT_OBJECT_DAMAGED:
    'Part of the history is missing or damaged ({{oid}}). Your files are untouched.',
  GIT_AUTHOR_MISSING: 'Enter your name and e-mail in Settings, under Git.',
  GIT_AUTHOR_INVALID: '$t(git.invalidFields.{{field}})',
  GIT_TOKEN_INVALID: '$t(git.invalidFields.{{field}})',
  GIT_MESSAGE_EMPTY: 'Enter a commit message.',
  GIT_NOTHING_TO_COMMIT: 'Nothing is staged to commit.',
  GIT_COMMIT_PUSHED: 'That commit is already pushed, so it can’t be changed.',
  GIT_PATH_NOT_FOUND: 'Git doesn’t know “{{path}}”.',
  GIT_PATH_IGNORED: '“{{path}}” is ignored by .gitignore.',
  GIT_REVISION_NOT_FOUND: 'There is no commit or branch “{{revision}}”.',
  GIT_FILTERED_PATH:
    'A Git filter, such as LFS or git-crypt, handles {{paths, pathList}}. Tabstop can’t run filters, so nothing was changed.',
  GIT_FILE_TOO_LARGE:
    '“{{path}}” is larger than {{limitMegabytes}} MB, the limit for Git on this device.',
  GIT_UNSAFE_PATH:
    'The path “{{path}}” could write outside the project, so nothing was changed.',
  GIT_UNCOMMITTED_CHANGES:
    'Commit or stash your changes to {{paths, pathList}} first.',
  GIT_WOULD_OVERWRITE:
    'That would overwrite {{paths, pathList}}, so nothing was changed. Commit, move or delete what is in the way.',
  GIT_ORPHANED_COMMITS:
    'Some commits are on no branch. Create a branch to keep them.',
  GIT_DETACHED_HEAD: 'You aren’t on a branch. Create or switch to one first.',
  GIT_BRANCH_NAME_INVALID:
    'A branch name can’t have spaces, “..” or ~ ^ : ? * [ \\, start with - . / or end with . /',
  GIT_BRANCH_EXISTS: 'The branch “{{name}}” already exists',
  GIT_BRANCH_NOT_FOUND: 'There is no branch “{{name}}”.',
  GIT_BRANCH_CURRENT: 'You are on “{{name}}”. Switch to another branch first.',
  GIT_BRANCH_UNMERGED: '“{{name}}” has commits that aren’t merged.',
  GIT_MERGE_IN_PROGRESS: 'Finish or abort the merge first.',
  GIT_NO_MERGE: 'No merge is in progress.',
  GIT_UNRESOLVED_CONFLICTS:
    'Resolve the conflicts in {{paths, pathList}} first.',
  GIT_CONFLICT_MARKERS: '“{{path}}” still has conflict markers.',
  GIT_UNRELATED_HISTORIES:
    'These branches share no commit, so they weren’t merged.',
  GIT_SHALLOW_HISTORY:
    'The commit that these branches share isn’t on this device. Clone again without “Latest commit only” to merge them.',
  GIT_DIRECTORY_CONFLICT:
    'One side has a file and the other a folder at {{paths, pathList}}. Rename one of them, then try again.',
  GIT_NO_LOCAL_CHANGES: 'No local changes to save',
  GIT_CHANGED_DURING_STASH:
    '{{paths, pathList}} changed during the stash, so nothing was stashed and your files are as you left them. Try again.',
  GIT_STASH_NOT_FOUND: 'That stash entry no longer exists.',
  GIT_STASH_CONFLICT:
    'The stash conflicts with {{paths, pathList}}. The entry is kept.',
  GIT_NO_REMOTE: 'This repository has no remote yet.',
  GIT_NO_UPSTREAM:
    'The remote has no branch “{{branch}}” yet. Push to create it.',
  GIT_INVALID_URL: 'Enter an address that starts with https://',
  GIT_SSH_URL: 'Tabstop connects over HTTPS, not SSH. Use {{httpsUrl}}',
  GIT_INSECURE_URL:
    '{{host}} wants a token, which is never sent over plain HTTP. Use an https:// address.',
  GIT_AUTH_REQUIRED: '{{host}} needs a token. Add one in Settings, under Git.',
  GIT_AUTH_REJECTED: '{{host}} rejected the token.',
  GIT_REMOTE_NOT_FOUND:
    '{{host}} has no repository at that address, or your token can’t see it.',
  GIT_REMOTE_ERROR: 'The remote reported a problem: {{message}}',
  GIT_PUSH_BEHIND:
    'The remote has new commits. Pull them first, then push again.',
  GIT_PUSH_REFUSED: 'The remote refused the push:\n{{message}}',
  GIT_PACK_TOO_LARGE:
    'The transfer is larger than {{limitMegabytes}} MB, the limit on this device. A clone of the latest commit only may fit.',
};
