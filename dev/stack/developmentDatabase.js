import { rm } from 'node:fs/promises';
import {
  createDatabase,
  DEVELOPMENT_DATABASE_URL,
  dropDatabase,
  findDatabase,
  queryDatabase,
  setDatabaseComment,
} from './databases.js';
import { storageDirectory } from './developmentSettings.js';
import { SetupError } from './SetupError.js';

// The database's comment records that it belongs to these scripts, and whether its seed finished.
const SEEDING_COMMENT = 'Fitterly development database: seeding';
const SEEDED_COMMENT = 'Fitterly development database: seeded';

/** Refuses a database with tables that these scripts did not create. */
async function findDevelopmentDatabase() {
  const database = await findDatabase(DEVELOPMENT_DATABASE_URL);
  if (database && ![SEEDING_COMMENT, SEEDED_COMMENT].includes(database.comment)) {
    const tables = await queryDatabase(DEVELOPMENT_DATABASE_URL, 'SELECT FROM pg_stat_user_tables');
    if (tables.length > 0) {
      throw new SetupError(
        'DATABASE_URL names a database with tables that npm run dev did not create. Name a new or empty one.',
      );
    }
  }
  return database;
}

export async function recreateDevelopmentDatabase() {
  await findDevelopmentDatabase();
  await dropDatabase(DEVELOPMENT_DATABASE_URL);
  await rm(storageDirectory, { recursive: true, force: true });
  await createDatabase(DEVELOPMENT_DATABASE_URL);
}

/** Creates the database if it is missing or half seeded. Returns true if it needs the seed. */
export async function prepareDevelopmentDatabase() {
  const database = await findDevelopmentDatabase();
  if (database?.comment === SEEDED_COMMENT) {
    return false;
  }
  if (!database) {
    await createDatabase(DEVELOPMENT_DATABASE_URL);
  } else if (database.comment === SEEDING_COMMENT) {
    await recreateDevelopmentDatabase();
  }
  await setDatabaseComment(DEVELOPMENT_DATABASE_URL, SEEDING_COMMENT);
  return true;
}

export function markDevelopmentDatabaseSeeded() {
  return setDatabaseComment(DEVELOPMENT_DATABASE_URL, SEEDED_COMMENT);
}
