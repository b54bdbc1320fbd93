export default `
CREATE TABLE breakpoints (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  path TEXT NOT NULL,
  line INTEGER NOT NULL,
  enabled INTEGER NOT NULL
);

CREATE TABLE runSessions (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  entryPath TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('running', 'finished', 'failed', 'stopped')),
  startedAt INTEGER NOT NULL,
  endedAt INTEGER,
  failure TEXT NOT NULL DEFAULT 'null'
);

CREATE TABLE consoleLines (
  sessionId TEXT NOT NULL REFERENCES runSessions ON DELETE CASCADE,
  level TEXT NOT NULL CHECK (level IN ('log', 'info', 'warn', 'error')),
  text TEXT NOT NULL,
  ts INTEGER NOT NULL,
  path TEXT,
  line INTEGER,
  isValue INTEGER NOT NULL
);

CREATE INDEX consoleLinesBySession ON consoleLines (sessionId);
`;
