import { Dependencies, Injectable } from '@nestjs/common';
import { subDays } from 'date-fns';
import { Clock } from '../../infrastructure/common/clock.js';
import { requireFound } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { JobQueue } from '../../infrastructure/jobs/job-queue.js';
import { MissedSearchesRepository } from './missed-searches.repository.js';

const RETENTION_DAYS = 30;

function normalizeQuery(query) {
  return query.toLowerCase().replace(/\s+/g, ' ');
}

/** Counts the searches that found nothing, without their users. */
@Injectable()
@Dependencies(Clock, Database, JobQueue, MissedSearchesRepository)
export class MissedSearchesService {
  constructor(clock, database, jobQueue, repository) {
    this.clock = clock;
    this.database = database;
    this.jobQueue = jobQueue;
    this.repository = repository;
  }

  onModuleInit() {
    this.jobQueue.registerScheduledTask('deleteExpiredMissedSearches', '40 2 * * *', () =>
      this.repository.deleteSearchesBefore(
        this.database,
        subDays(this.clock.getCurrentTime(), RETENTION_DAYS),
      ),
    );
  }

  listMissedSearches(query) {
    return this.repository.listMissedSearches(this.database, query);
  }

  recordMissedSearch(listName, query) {
    return this.repository.incrementSearchCount(this.database, {
      query: normalizeQuery(query),
      listName,
      searchDate: this.clock.getCurrentDate(),
    });
  }

  async deleteMissedSearch(missedSearchId) {
    const missedSearch = await this.repository.deleteMissedSearch(this.database, missedSearchId);
    requireFound(missedSearch, `missedSearchId ${missedSearchId}`);
  }

  deleteQueries(transaction, queries) {
    return this.repository.deleteQueries(transaction, queries.map(normalizeQuery));
  }
}
