import { createApplication } from './application.js';
import { runCommand } from './cli/run-command.js';
import { Clock } from './common/clock.js';
import { createLogger } from './common/logger.js';
import { loadConfig } from './config/config.js';
import { JobQueue } from './jobs/job-queue.js';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const application = await createApplication({
    config,
    clock: new Clock(config.programTimeZone),
    logger: createLogger(config.logLevel),
  });
  application.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await application.init();
  await application.get(JobQueue).startWorker();
  await application.listen(config.port, config.host);
});
