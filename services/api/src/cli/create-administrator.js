import { AdministratorsRepository } from '../accounts/administrators/administrators.repository.js';
import { createLogger } from '../infrastructure/common/logger.js';
import { emailInputSchema } from '../infrastructure/common/schemas.js';
import { ConfigError, loadDatabaseUrl } from '../infrastructure/config/config.js';
import { Database } from '../infrastructure/database/database.js';
import { createPool } from '../infrastructure/database/pool.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const [emailArgument, name] = process.argv.slice(2);
  const { data: email, success } = emailInputSchema.safeParse(emailArgument);
  if (!success) {
    throw new ConfigError(
      `Invalid email "${emailArgument ?? ''}". Usage: npm run admin:create -- <email> [name]`,
    );
  }

  const pool = createPool(loadDatabaseUrl(process.env), createLogger('error'));
  await new AdministratorsRepository().upsertAdministrator(new Database(pool), { email, name });
  await pool.end();
  console.log(`Administrator ${email} can sign in to the back office`);
});
