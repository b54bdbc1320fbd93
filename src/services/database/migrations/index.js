import createProjects from './001-projects';
import createAssistant from './002-assistant';
import createTerminal from './003-terminal';
import createMirror from './004-mirror';
import createRun from './005-run';
import createRecovery from './006-recovery';
import createSnippets from './007-snippets';
import createDraftChanges from './008-draftChanges';

/**
 * SQL scripts in order; `PRAGMA user_version` counts those applied. A released
 * script is never edited. Times are Unix milliseconds, and paths are project paths.
 */
export const MIGRATIONS = [
  createProjects,
  createAssistant,
  createTerminal,
  createMirror,
  createRun,
  createRecovery,
  createSnippets,
  createDraftChanges,
];
