import { ConfigError } from '../infrastructure/config/config.js';

/** Runs an entry point. A failure exits with code 1, and without a stack if it is the user's. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}
