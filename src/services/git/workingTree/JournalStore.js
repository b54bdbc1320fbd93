const JOURNAL_KEY = 'gitJournal';

/**
 * Keeps a project's transaction journal in the database. Inside .git it would
 * be synced, and another device would roll back a transaction in progress.
 */
export class JournalStore {
  constructor(preferences, projectId) {
    this.preferences = preferences;
    this.projectId = projectId;
    this.isKnownEmpty = false;
  }

  async readJournal() {
    if (this.isKnownEmpty) {
      return null;
    }
    const journal = await this.preferences.getProjectValue(
      this.projectId,
      JOURNAL_KEY,
    );
    this.isKnownEmpty = !journal;
    return journal;
  }

  /** A null `journal` clears it. */
  async saveJournal(journal) {
    this.isKnownEmpty = false;
    await this.preferences.setProjectValue(
      this.projectId,
      JOURNAL_KEY,
      journal,
    );
    this.isKnownEmpty = !journal;
  }
}
