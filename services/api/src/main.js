import { createApplication } from './application.js';
import { runCommand } from './cli/run-command.js';
import { Clock } from './infrastructure/common/clock.js';
import { createLogger } from './infrastructure/common/logger.js';
import { loadConfig } from './infrastructure/config/config.js';
import { JobQueue } from './infrastructure/jobs/job-queue.js';

// With Node's default of 511, one client's burst makes the kernel drop other clients' connections.
const LISTEN_BACKLOG = 4096;

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  // graphile-worker does not await the statement that stores a job's result. Its rejection during
  // a database outage would otherwise end the process.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));

  const application = await createApplication({
    config,
    clock: new Clock(config.programTimeZone),
    logger,
  });
  application.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await application.init();
  await application.get(JobQueue).startWorker();
  await application.listen(config.port, config.host, LISTEN_BACKLOG);
});
