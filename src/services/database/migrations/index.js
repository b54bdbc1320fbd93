import createProjects from './001-projects';
import createAssistant from './002-assistant';

/**
 * SQL scripts in order; `PRAGMA user_version` counts those applied. A released
 * script is never edited. Times are Unix milliseconds, and paths are project paths.
 */
export const MIGRATIONS = [createProjects, createAssistant];
