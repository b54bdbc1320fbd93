import builtInSnippetsByLanguage from 'assets/snippets/builtInSnippets.json';
import {createId} from 'utils/createId';
import {getSnippetErrors} from './snippetRules';

export const BUILT_IN_SNIPPETS = Object.entries(
  builtInSnippetsByLanguage,
).flatMap(([language, snippets]) =>
  snippets.map(({title, prefix, lines}) => ({
    id: `${language}/${prefix}`,
    title,
    prefix,
    language,
    body: lines.join('\n'),
    builtIn: true,
    updatedAt: null,
  })),
);

/** The user's snippets in the database, and the bundled ones, which are never stored. */
export class SnippetService {
  constructor(database) {
    this.database = database;
  }

  async listSnippets() {
    const rows = await this.database.getAll(
      'SELECT * FROM snippets ORDER BY updatedAt DESC',
    );
    return [
      ...rows.map(row => ({...row, builtIn: false})),
      ...BUILT_IN_SNIPPETS,
    ];
  }

  /** Creates a snippet, or replaces the user's snippet with the same `id`. */
  async saveSnippet({id = createId(), title, prefix, language, body}) {
    const [error] = Object.values(getSnippetErrors({title, prefix, body}));
    if (error) {
      throw error;
    }
    await this.database.run(
      'REPLACE INTO snippets (id, title, prefix, language, body, updatedAt) VALUES (?, ?, ?, ?, ?, ?)',
      [
        id,
        title.trim(),
        prefix.trim(),
        language,
        body.replace(/\r\n?/g, '\n'),
        Date.now(),
      ],
    );
  }

  async deleteSnippet(id) {
    await this.database.run('DELETE FROM snippets WHERE id = ?', [id]);
  }
}
