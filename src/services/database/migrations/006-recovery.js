// Neither table references `projects`: their rows outlive a deleted project, which can be restored.
export default `
CREATE TABLE fileVersions (
  id INTEGER PRIMARY KEY,
  projectId TEXT NOT NULL,
  path TEXT NOT NULL,
  hash TEXT NOT NULL,
  size INTEGER NOT NULL,
  encoding TEXT,
  reason TEXT NOT NULL,
  createdAt INTEGER NOT NULL
);

CREATE INDEX fileVersionsByPath ON fileVersions (projectId, path);

CREATE TABLE trashItems (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL,
  projectName TEXT NOT NULL,
  path TEXT NOT NULL,
  isDirectory INTEGER NOT NULL,
  size INTEGER NOT NULL,
  deletedAt INTEGER NOT NULL
);
`;
