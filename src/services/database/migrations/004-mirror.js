export default `
CREATE TABLE mirroredProjects (
  remoteName TEXT PRIMARY KEY,
  projectId TEXT
);

CREATE TABLE mirroredEntries (
  remoteName TEXT NOT NULL REFERENCES mirroredProjects ON DELETE CASCADE ON UPDATE CASCADE,
  path TEXT NOT NULL,
  hash TEXT NOT NULL,
  localStamp TEXT,
  remoteStamp TEXT,
  remoteUri TEXT NOT NULL,
  PRIMARY KEY (remoteName, path)
);
`;
