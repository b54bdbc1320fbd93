export default `
CREATE TABLE aiConversations (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  title TEXT NOT NULL,
  providerId TEXT NOT NULL,
  model TEXT NOT NULL,
  lastContext TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);

CREATE TABLE aiMessages (
  id TEXT PRIMARY KEY,
  conversationId TEXT NOT NULL REFERENCES aiConversations ON DELETE CASCADE,
  role TEXT NOT NULL CHECK (role IN ('user', 'assistant', 'error')),
  text TEXT NOT NULL,
  contextPath TEXT,
  attachment TEXT NOT NULL,
  error TEXT NOT NULL,
  omittedCount INTEGER NOT NULL,
  ts INTEGER NOT NULL
);

CREATE INDEX aiMessagesByConversation ON aiMessages (conversationId);
`;
