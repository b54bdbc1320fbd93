export default `
CREATE TABLE terminalHistory (
  id INTEGER PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  command TEXT NOT NULL,
  ts INTEGER NOT NULL
);

CREATE INDEX terminalHistoryByProject ON terminalHistory (projectId, id);
`;
