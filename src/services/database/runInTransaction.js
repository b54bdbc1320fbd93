/**
 * Runs `task` in a transaction of an expo-sqlite `connection`. The library's
 * withTransactionAsync hides the cause of a failure that SQLite rolls back by
 * itself, such as a full disk, behind the error of its own ROLLBACK.
 */
export async function runInTransaction(connection, task) {
  await connection.execAsync('BEGIN');
  try {
    await task();
    await connection.execAsync('COMMIT');
  } catch (error) {
    if (await connection.isInTransactionAsync()) {
      await connection.execAsync('ROLLBACK');
    }
    throw error;
  }
}
