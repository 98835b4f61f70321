import { Dependencies, Injectable } from '@nestjs/common';
import { Logger, parseCronItems, run, runOnce } from 'graphile-worker';
import { LOGGER } from '../common/logger.js';
import { CONFIG } from '../config/config.js';
import { createPool } from '../database/pool.js';

const CONCURRENCY = 3;

/** Background work on graphile-worker. Features register their tasks in `onModuleInit`. */
@Injectable()
@Dependencies(CONFIG, LOGGER)
export class JobQueue {
  taskList = {};
  cronItems = [];

  constructor(config, logger) {
    this.runnerOptions = {
      // The worker needs pg's default type parsers, and holds one connection for LISTEN.
      pgPool: createPool(config.databaseUrl, logger, { max: CONCURRENCY + 1, types: undefined }),
      logger: new Logger(
        () => (level, message) =>
          level === 'error' ? logger.error(message) : logger.debug(message),
      ),
      taskList: this.taskList,
      noHandleSignals: true,
    };
  }

  /** `handler` is retried after an error, so it must be safe to run twice. */
  registerTask(taskName, handler) {
    this.taskList[taskName] = async (payload) => {
      await handler(payload);
    };
  }

  /** Runs `handler` on one instance whenever `cronPattern`, in UTC, matches. */
  registerScheduledTask(taskName, cronPattern, handler) {
    this.registerTask(taskName, handler);
    this.cronItems.push({ task: taskName, match: cronPattern });
  }

  /** `payload` holds IDs only, never personal data. A job replaces one with the same `jobKey`. */
  async enqueueJob(transaction, taskName, payload, { jobKey = null } = {}) {
    await transaction.executeStatement(
      'SELECT FROM graphile_worker.add_job($1, $2, job_key => $3)',
      [taskName, JSON.stringify(payload), jobKey],
    );
  }

  async startWorker() {
    this.runner = await run({
      ...this.runnerOptions,
      concurrency: CONCURRENCY,
      parsedCronItems: parseCronItems(this.cronItems),
    });
  }

  /**
   * Resolves once each job's result is stored, which graphile-worker awaits only with batching.
   * `startWorker` cannot batch: a batch that meets a database outage stops the worker permanently.
   */
  async runDueJobs() {
    await runOnce({
      ...this.runnerOptions,
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  }

  async beforeApplicationShutdown() {
    await this.runner?.stop();
    await this.runnerOptions.pgPool.end();
  }
}
