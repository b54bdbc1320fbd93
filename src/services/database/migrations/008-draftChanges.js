export default `
CREATE TABLE draftChanges (
  projectId TEXT NOT NULL,
  path TEXT NOT NULL,
  snapshotId TEXT NOT NULL UNIQUE,
  changes TEXT NOT NULL DEFAULT '[]',
  PRIMARY KEY (projectId, path),
  FOREIGN KEY (projectId, path) REFERENCES editorStates
    ON UPDATE CASCADE ON DELETE CASCADE
);
`;
