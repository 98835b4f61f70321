import { migrateDatabase } from '../../src/infrastructure/database/migrations.js';
import {
  createDatabase,
  dropDatabase,
  dropDatabaseWithClones,
  getDatabaseUrl,
} from './databases.js';

/** Migrates one template database, which each test file clones. */
export async function setup(project) {
  const templateName = await createDatabase();
  try {
    await migrateDatabase(getDatabaseUrl(templateName));
  } catch (error) {
    await dropDatabase(templateName);
    throw error;
  }
  project.provide('templateName', templateName);
  return () => dropDatabaseWithClones(templateName);
}
