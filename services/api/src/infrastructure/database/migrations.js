import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../migrations', import.meta.url));

function discardLog() {}

/** Applies pending migrations, the job queue's included, and returns the names of ours. */
export async function migrateDatabase(databaseUrl) {
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => discardLog) });
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: discardLog,
  });
  return migrations.map((migration) => migration.name);
}
