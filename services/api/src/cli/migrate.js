import { loadDatabaseUrl } from '../infrastructure/config/config.js';
import { migrateDatabase } from '../infrastructure/database/migrations.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const migrationNames = await migrateDatabase(loadDatabaseUrl(process.env));
  console.log(`Applied ${migrationNames.length} migration(s)`);
});
