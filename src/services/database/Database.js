import {Mutex} from 'async-mutex';
import {AppError} from 'utils/AppError';
import {runInTransaction} from './runInTransaction';

// expo-sqlite's errors share one code; SQLite's own message is part of theirs.
const DISK_FULL_MESSAGE = 'database or disk is full';

/**
 * An expo-sqlite connection whose statements run one at a time, so that no
 * statement joins another caller's transaction. Parameters are positional.
 * expo-sqlite truncates text at NUL, so text that may hold one is stored as JSON.
 */
export class Database {
  constructor(connection) {
    this.connection = connection;
    this.mutex = new Mutex();
  }

  /** Resolves with `{changes, lastInsertRowId}`. */
  run(sql, parameters = []) {
    return this.runExclusive(() => this.connection.runAsync(sql, parameters));
  }

  getAll(sql, parameters = []) {
    return this.runExclusive(() =>
      this.connection.getAllAsync(sql, parameters),
    );
  }

  /** Resolves with the first row, or null. */
  getFirst(sql, parameters = []) {
    return this.runExclusive(() =>
      this.connection.getFirstAsync(sql, parameters),
    );
  }

  /** Runs `[sql, parameters]` pairs in one transaction. */
  runTransaction(statements) {
    return this.runExclusive(() =>
      runInTransaction(this.connection, async () => {
        for (const [sql, parameters = []] of statements) {
          await this.connection.runAsync(sql, parameters);
        }
      }),
    );
  }

  async runExclusive(task) {
    try {
      return await this.mutex.runExclusive(task);
    } catch (error) {
      throw error.message.includes(DISK_FULL_MESSAGE)
        ? new AppError('DISK_FULL', error.message)
        : error;
    }
  }
}
