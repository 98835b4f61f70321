import { Dependencies, Injectable } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';
import { Logger, parseCronItems, run, runOnce } from 'graphile-worker';
import { LOGGER } from '../common/logger.js';
import { CONFIG } from '../config/config.js';
import { createPool } from '../database/pool.js';

/** The number of workers for tasks, and of those for slow tasks. */
export const WORKER_COUNT = 4;
// Each of the two runners holds one connection for LISTEN.
const POOL_SIZE = WORKER_COUNT + 2;

/** A due job starts before every job with a higher value. `SLOW` is for `registerSlowTask`. */
export const JobPriority = Object.freeze({ NORMAL: 0, BULK: 10, SLOW: 20 });

function createTask(handler) {
  return async (payload, { job, abortSignal }) => {
    await handler(payload, { isLastAttempt: job.attempts >= job.max_attempts, abortSignal });
  };
}

/** Background work on graphile-worker. Features register their tasks in `onModuleInit`. */
@Injectable()
@Dependencies(CONFIG, LOGGER)
export class JobQueue {
  taskList = {};
  slowTaskList = {};
  cronItems = [];
  runners = [];

  constructor(config, logger) {
    this.runnerOptions = {
      pgPool: createPool(config.databaseUrl, logger, {
        max: POOL_SIZE,
        // The worker needs pg's default type parsers.
        types: undefined,
        connectionTimeoutMillis: config.databaseTimeoutMs,
        query_timeout: config.databaseTimeoutMs,
        // In this mode pg closes a connection after `query_timeout`. The worker would reuse it.
        pipeline: true,
      }),
      logger: new Logger(
        () => (level, message) =>
          level === 'error' ? logger.error(message) : logger.debug(message),
      ),
      noHandleSignals: true,
    };
  }

  /**
   * `handler(payload, {isLastAttempt, abortSignal})` is retried after an error, so it must be safe
   * to run twice. `abortSignal` aborts 5 seconds after a shutdown has begun.
   */
  registerTask(taskName, handler) {
    this.taskList[taskName] = createTask(handler);
  }

  /** For jobs that wait for another host. They have their own workers, and so delay no others. */
  registerSlowTask(taskName, handler) {
    this.slowTaskList[taskName] = createTask(handler);
  }

  /**
   * Runs `handler` on one instance whenever `cronPattern`, in UTC, matches. The matches of the last
   * 24 hours that fell into downtime become one job at the next start.
   */
  registerScheduledTask(taskName, cronPattern, handler) {
    this.taskList[taskName] = async () => {
      await handler();
    };
    this.cronItems.push({
      task: taskName,
      match: cronPattern,
      options: { backfillPeriod: millisecondsInDay, jobKey: taskName },
    });
  }

  /** `payload` holds IDs only, never personal data. A job replaces one with the same `jobKey`. */
  enqueueJob(transaction, taskName, payload, { jobKey, ...options } = {}) {
    return this.enqueueJobs(transaction, taskName, [{ payload, jobKey }], options);
  }

  /**
   * Enqueues any number of jobs with one statement.
   * @param {{payload: object, jobKey?: string}[]} jobs Their keys must differ.
   * @param {{priority?: number, maxAttempts?: number, runAt?: Date}} [options]
   */
  async enqueueJobs(transaction, taskName, jobs, { priority, maxAttempts, runAt } = {}) {
    if (jobs.length === 0) {
      return;
    }
    const defaultPriority = taskName in this.slowTaskList ? JobPriority.SLOW : JobPriority.NORMAL;
    const specs = jobs.map(({ payload, jobKey }) => ({
      identifier: taskName,
      payload,
      job_key: jobKey,
      priority: priority ?? defaultPriority,
      max_attempts: maxAttempts,
      run_at: runAt,
    }));
    await transaction.executeStatement(
      `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
         SELECT spec FROM json_populate_recordset(NULL::graphile_worker.job_spec, $1) AS spec
       ))`,
      [JSON.stringify(specs)],
    );
  }

  async startWorker() {
    await this.startRunner(this.taskList, this.cronItems);
    if (Object.keys(this.slowTaskList).length > 0) {
      await this.startRunner(this.slowTaskList, []);
    }
  }

  async startRunner(taskList, cronItems) {
    this.runners.push(
      await run({
        ...this.runnerOptions,
        taskList,
        concurrency: WORKER_COUNT,
        parsedCronItems: parseCronItems(cronItems),
      }),
    );
  }

  /** Resolves once the running jobs have ended. */
  async stopWorker() {
    await Promise.all(this.runners.splice(0).map((runner) => runner.stop()));
  }

  /**
   * Resolves once each job's result is stored, which graphile-worker awaits only with batching.
   * `startWorker` cannot batch: a batch that meets a database outage stops the worker permanently.
   */
  async runDueJobs() {
    await runOnce({
      ...this.runnerOptions,
      taskList: { ...this.taskList, ...this.slowTaskList },
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  }

  async beforeApplicationShutdown() {
    await this.stopWorker();
    await this.runnerOptions.pgPool.end();
  }
}
