import {AppError} from 'utils/AppError';
import {Database} from './Database';
import {MIGRATIONS} from './migrations';
import {runInTransaction} from './runInTransaction';

const DATABASE_NAME = 'tabstop.db';
const CORRUPTION_PATTERN = /malformed|not a database|quick_check failed/i;

async function applyMigrations(connection) {
  const {user_version: version} = await connection.getFirstAsync(
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) {
    throw new AppError(
      'DATABASE_TOO_NEW',
      `user_version ${version} exceeds ${MIGRATIONS.length}`,
    );
  }
  if (version < MIGRATIONS.length) {
    await runInTransaction(connection, () =>
      connection.execAsync(
        `${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`,
      ),
    );
  }
  return {isNew: version === 0};
}

async function connect(sqlite, directory) {
  const connection = await sqlite.openDatabaseAsync(
    DATABASE_NAME,
    {},
    directory,
  );
  try {
    const {quick_check: result} = await connection.getFirstAsync(
      'PRAGMA quick_check(1)',
    );
    if (result !== 'ok') {
      throw new Error(`quick_check failed: ${result}`);
    }
    await connection.execAsync('PRAGMA foreign_keys = ON');
    const {isNew} = await applyMigrations(connection);
    return {database: new Database(connection), isNew};
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

/**
 * Opens and migrates the database. A damaged file is kept under another name
 * and replaced by an empty database, which the result reports as `wasDamaged`.
 */
export async function openDatabase({sqlite, storage, supportDirectory}) {
  // expo-sqlite's default directory is visible in the iOS Files app.
  const directory = `${supportDirectory}/Database`;
  await storage.createDirectory(directory);
  try {
    return {...(await connect(sqlite, directory)), wasDamaged: false};
  } catch (error) {
    if (!CORRUPTION_PATTERN.test(error.message)) {
      throw error;
    }
    await storage.move(directory, `${directory}-damaged-${Date.now()}`);
    await storage.createDirectory(directory);
    return {...(await connect(sqlite, directory)), wasDamaged: true};
  }
}
