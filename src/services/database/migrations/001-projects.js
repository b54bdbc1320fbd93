export default `
CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  storage TEXT NOT NULL CHECK (storage IN ('local', 'cloud')),
  createdAt INTEGER NOT NULL,
  lastOpenedAt INTEGER,
  openTabs TEXT NOT NULL DEFAULT '[]',
  activeFile TEXT,
  UNIQUE (storage, name)
);

CREATE TABLE editorStates (
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  path TEXT NOT NULL,
  cursorLine INTEGER NOT NULL DEFAULT 1,
  cursorCol INTEGER NOT NULL DEFAULT 1,
  dirty INTEGER NOT NULL DEFAULT 0,
  lastSavedHash TEXT,
  draft TEXT,
  encoding TEXT,
  languageId TEXT,
  isLoading INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (projectId, path)
);

CREATE TABLE preferences (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
);

CREATE TABLE projectPreferences (
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  key TEXT NOT NULL,
  value TEXT NOT NULL,
  PRIMARY KEY (projectId, key)
);
`;
