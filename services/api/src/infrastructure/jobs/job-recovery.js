import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { JobQueue } from './job-queue.js';

const LOCK_TIMEOUT_MINUTES = 10;

/**
 * A job stays locked if its instance is killed, or cannot reach the database when the job ends.
 * graphile-worker releases such a lock only after 4 hours, and has no setting for that timeout.
 */
@Injectable()
@Dependencies(Database, JobQueue)
export class JobRecovery {
  constructor(database, jobQueue) {
    this.database = database;
    this.jobQueue = jobQueue;
  }

  onModuleInit() {
    this.jobQueue.registerScheduledTask('unlockAbandonedJobs', '*/5 * * * *', () =>
      this.unlockAbandonedJobs(),
    );
  }

  /** `locked_at` comes from the database's clock, so it is compared with `now()`. */
  unlockAbandonedJobs() {
    return this.database.executeStatement(
      `SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
       FROM graphile_worker.jobs WHERE locked_at < now() - make_interval(mins => $1)`,
      [LOCK_TIMEOUT_MINUTES],
    );
  }
}
