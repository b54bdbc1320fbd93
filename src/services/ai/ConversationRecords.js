const MAX_TITLE_LENGTH = 80;

const INSERT_MESSAGE = `
  INSERT INTO aiMessages (id, conversationId, role, text, contextPath, attachment, error, omittedCount, ts)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`;

const getTitle = question =>
  [...question.slice(0, MAX_TITLE_LENGTH * 2).replace(/\s+/g, ' ')]
    .slice(0, MAX_TITLE_LENGTH)
    .join('');

const createInsertStatement = (conversationId, message) => [
  INSERT_MESSAGE,
  [
    message.id,
    conversationId,
    message.role,
    message.text,
    message.contextPath ?? null,
    JSON.stringify(message.attachment ?? null),
    JSON.stringify(message.error ?? null),
    message.omittedCount ?? 0,
    message.ts,
  ],
];

/** The rows of the `aiConversations` and `aiMessages` tables. */
export class ConversationRecords {
  constructor(database) {
    this.database = database;
  }

  /** Resolves with the project's conversations, most recently used first. */
  listConversations(projectId) {
    return this.database.getAll(
      `SELECT id, title, providerId, model, updatedAt FROM aiConversations
       WHERE projectId = ? ORDER BY updatedAt DESC, rowid DESC`,
      [projectId],
    );
  }

  async listMessages(conversationId) {
    const rows = await this.database.getAll(
      `SELECT id, role, text, contextPath, attachment, error, omittedCount, ts FROM aiMessages
       WHERE conversationId = ? ORDER BY rowid`,
      [conversationId],
    );
    return rows.map(row => ({
      ...row,
      attachment: JSON.parse(row.attachment),
      error: JSON.parse(row.error),
    }));
  }

  /** Resolves with the file context of the last question, which a retry sends again. */
  async getLastContext(conversationId) {
    const row = await this.database.getFirst(
      'SELECT lastContext FROM aiConversations WHERE id = ?',
      [conversationId],
    );
    return JSON.parse(row.lastContext);
  }

  /** Appends `question` and `answer` in place of the messages with `replacedIds`. */
  async saveTurn(request, {question, answer, replacedIds}) {
    const {conversationId, projectId, providerId, model, context} = request;
    await this.database.runTransaction([
      [
        `INSERT INTO aiConversations (id, projectId, title, providerId, model, lastContext, createdAt, updatedAt)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)
         ON CONFLICT (id) DO UPDATE SET providerId = excluded.providerId, model = excluded.model,
           lastContext = excluded.lastContext, updatedAt = excluded.updatedAt`,
        [
          conversationId,
          projectId,
          getTitle(question.text),
          providerId,
          model,
          JSON.stringify(context),
          question.ts,
          question.ts,
        ],
      ],
      ...replacedIds.map(id => ['DELETE FROM aiMessages WHERE id = ?', [id]]),
      createInsertStatement(conversationId, question),
      createInsertStatement(conversationId, answer),
    ]);
  }

  async saveAnswer({id, role, text, error}) {
    await this.database.run(
      'UPDATE aiMessages SET role = ?, text = ?, error = ? WHERE id = ?',
      [role, text, JSON.stringify(error), id],
    );
  }

  async deleteConversation(conversationId) {
    await this.database.run('DELETE FROM aiConversations WHERE id = ?', [
      conversationId,
    ]);
  }
}
