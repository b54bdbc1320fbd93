/** The part of expo-sqlite that the app uses, over SqliteHost. */
export function createSqliteFake(callHost) {
  const call = (methodName, ...args) => callHost('sqlite', methodName, args);

  const connection = {
    execAsync: sql => call('exec', sql),
    runAsync: (sql, parameters = []) => call('run', sql, parameters),
    getAllAsync: (sql, parameters = []) => call('all', sql, parameters),
    getFirstAsync: async (sql, parameters = []) =>
      (await call('all', sql, parameters))[0] ?? null,
    closeAsync: () => call('close'),
    isInTransactionAsync: () => call('isInTransaction'),
  };

  return {
    async openDatabaseAsync(databaseName, options, directory) {
      await call('open', `${directory}/${databaseName}`);
      return connection;
    },
  };
}
