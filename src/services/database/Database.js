import {Mutex} from 'async-mutex';

/**
 * An expo-sqlite connection whose statements run one at a time, so that no
 * statement joins another caller's transaction. Parameters are positional.
 */
export class Database {
  constructor(connection) {
    this.connection = connection;
    this.mutex = new Mutex();
  }

  /** Resolves with `{changes, lastInsertRowId}`. */
  run(sql, parameters = []) {
    return this.mutex.runExclusive(() =>
      this.connection.runAsync(sql, parameters),
    );
  }

  getAll(sql, parameters = []) {
    return this.mutex.runExclusive(() =>
      this.connection.getAllAsync(sql, parameters),
    );
  }

  /** Resolves with the first row, or null. */
  getFirst(sql, parameters = []) {
    return this.mutex.runExclusive(() =>
      this.connection.getFirstAsync(sql, parameters),
    );
  }

  /** Runs `[sql, parameters]` pairs in one transaction. */
  runTransaction(statements) {
    return this.mutex.runExclusive(() =>
      this.connection.withTransactionAsync(async () => {
        for (const [sql, parameters = []] of statements) {
          await this.connection.runAsync(sql, parameters);
        }
      }),
    );
  }
}
