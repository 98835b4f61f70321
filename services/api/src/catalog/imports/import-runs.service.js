import { Dependencies, Injectable } from '@nestjs/common';
import { subDays } from 'date-fns';
import { Clock } from '../../infrastructure/common/clock.js';
import { requireFound } from '../../infrastructure/common/errors.js';
import { LOGGER } from '../../infrastructure/common/logger.js';
import { Database } from '../../infrastructure/database/database.js';
import { JobQueue } from '../../infrastructure/jobs/job-queue.js';
import { cleanCell } from '../../infrastructure/spreadsheets/cells.js';
import { XlsxWriter } from '../../infrastructure/spreadsheets/xlsx-writer.js';
import { ImportRunsRepository } from './import-runs.repository.js';

const RETENTION_DAYS = 365;
const DRY_RUN_RETENTION_DAYS = 1;
const MAX_RETURNED_ERROR_COUNT = 1000;
const MAX_TEXT_LENGTH = 500;
const ERROR_COLUMNS = { lineNumber: 'Line', column: 'Column', message: 'Problem' };
const FAILED_RUN_SUMMARY = {
  createdCount: 0,
  updatedCount: 0,
  unchangedCount: 0,
  errorCount: 0,
  ignoredColumns: [],
  warnings: [],
};

function describeRun({ summary, errors, ...run }) {
  return {
    ...run,
    ...(summary ?? FAILED_RUN_SUMMARY),
    errors: errors?.slice(0, MAX_RETURNED_ERROR_COUNT),
  };
}

function abridgeText(text) {
  return cleanCell(text.slice(0, MAX_TEXT_LENGTH));
}

/** The import history. */
@Injectable()
@Dependencies(LOGGER, Clock, Database, JobQueue, XlsxWriter, ImportRunsRepository)
export class ImportRunsService {
  constructor(logger, clock, database, jobQueue, xlsxWriter, runsRepository) {
    this.logger = logger;
    this.clock = clock;
    this.database = database;
    this.jobQueue = jobQueue;
    this.xlsxWriter = xlsxWriter;
    this.runsRepository = runsRepository;
  }

  onModuleInit() {
    this.jobQueue.registerScheduledTask('deleteExpiredImportRuns', '25 2 * * *', () =>
      this.deleteExpiredRuns(),
    );
  }

  /** Calls `runImport`, and stores its result or the reason of its failure. */
  async recordRun(fields, runImport) {
    const run = {
      ...fields,
      fileName: abridgeText(fields.fileName),
      startedAt: this.clock.getCurrentTime(),
    };
    let result;
    try {
      result = await runImport();
    } catch (error) {
      await this.recordFailure(run, error);
      throw error;
    }
    const { errors, ...summary } = result;
    const { id } = await this.runsRepository.insertRun(this.database, { ...run, summary, errors });
    return describeRun({ ...run, id, summary, errors });
  }

  /** Does not throw, so that the caller receives the import's own error. */
  async recordFailure(run, importError) {
    const failureMessage =
      importError.status < 500 ? abridgeText(importError.message) : 'The server had an error';
    try {
      await this.runsRepository.insertRun(this.database, { ...run, failureMessage });
    } catch (error) {
      this.logger.error({ err: error }, 'Failed import is missing from the history');
    }
  }

  async listRuns(query) {
    const { items, totalCount } = await this.runsRepository.listRuns(this.database, query);
    return { items: items.map(describeRun), totalCount };
  }

  async getRun(runId) {
    return describeRun(await this.getStoredRun(runId));
  }

  async exportErrors(runId) {
    const { errors } = await this.getStoredRun(runId);
    return this.xlsxWriter.createFile('import-errors', ERROR_COLUMNS, errors);
  }

  async getStoredRun(runId) {
    return requireFound(await this.runsRepository.findRun(this.database, runId), `runId ${runId}`);
  }

  deleteExpiredRuns() {
    const currentTime = this.clock.getCurrentTime();
    return this.runsRepository.deleteRunsBefore(
      this.database,
      subDays(currentTime, RETENTION_DAYS),
      subDays(currentTime, DRY_RUN_RETENTION_DAYS),
    );
  }
}
