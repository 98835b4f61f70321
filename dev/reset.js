import { recreateDevelopmentDatabase } from './stack/developmentDatabase.js';
import { printError } from './stack/SetupError.js';

try {
  await recreateDevelopmentDatabase();
  console.log('The development database is empty. npm run dev loads the sample data again.');
} catch (error) {
  printError(error);
  process.exitCode = 1;
}
