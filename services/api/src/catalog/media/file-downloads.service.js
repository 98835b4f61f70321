import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { ApiError, BadRequestError, requireFound } from '../../infrastructure/common/errors.js';
import { CONFIG } from '../../infrastructure/config/config.js';
import { Database } from '../../infrastructure/database/database.js';
import { FileStorage, UPLOAD_DIRECTORY_NAME } from '../../infrastructure/files/file-storage.js';
import { JobQueue } from '../../infrastructure/jobs/job-queue.js';
import { CatalogChanges } from '../products/catalog-changes.js';
import { CatalogFileStore } from './catalog-file-store.js';
import { downloadFile, findUrlError, TransientDownloadError } from './download-file.js';
import { FileReferencesService } from './file-references.service.js';
import { ImportedFilesRepository } from './imported-files.repository.js';

const TASK_NAME = 'downloadImportedFile';
const MAX_ATTEMPT_COUNT = 3;
const IMPORT_POLL_INTERVAL_MS = 1000;

/** A running import refuses other changes. Waiting for its end saves a second download. */
async function runAfterImport(changeCatalog, signal) {
  try {
    return await changeCatalog();
  } catch (error) {
    if (error.code !== 'IMPORT_RUNNING') {
      throw error;
    }
    await setTimeout(IMPORT_POLL_INTERVAL_MS, undefined, { signal });
    return runAfterImport(changeCatalog, signal);
  }
}

/** Other errors can name paths of the server, and go to its log only. */
function describeError(error) {
  return error instanceof ApiError || error instanceof TransientDownloadError
    ? error.message
    : "The file could not be stored. The server's log has the cause";
}

@Injectable()
@Dependencies(
  CONFIG,
  Clock,
  Database,
  FileStorage,
  JobQueue,
  CatalogChanges,
  CatalogFileStore,
  FileReferencesService,
  ImportedFilesRepository,
)
export class FileDownloadsService {
  constructor(
    config,
    clock,
    database,
    fileStorage,
    jobQueue,
    catalogChanges,
    fileStore,
    referencesService,
    repository,
  ) {
    this.allowedOrigins = config.importFileOrigins;
    this.clock = clock;
    this.database = database;
    this.fileStorage = fileStorage;
    this.jobQueue = jobQueue;
    this.catalogChanges = catalogChanges;
    this.fileStore = fileStore;
    this.referencesService = referencesService;
    this.repository = repository;
  }

  onModuleInit() {
    this.jobQueue.registerSlowTask(TASK_NAME, ({ fileId }, job) => this.runDownload(fileId, job));
  }

  /** A file whose URL must not be requested fails at once, without a job. */
  async enqueueDownloads(transaction, files) {
    const checkedFiles = files.map(({ id, source }) => ({
      id,
      errorMessage: findUrlError(source, this.allowedOrigins),
    }));
    const failures = checkedFiles.filter(({ errorMessage }) => errorMessage);
    const jobs = checkedFiles
      .filter(({ errorMessage }) => !errorMessage)
      .map(({ id }) => ({ payload: { fileId: id }, jobKey: `${TASK_NAME}:${id}` }));
    await this.repository.updateErrors(transaction, failures, this.clock.getCurrentTime());
    await this.jobQueue.enqueueJobs(transaction, TASK_NAME, jobs, {
      maxAttempts: MAX_ATTEMPT_COUNT,
    });
    return { queuedCount: jobs.length, refusedCount: failures.length };
  }

  async retryDownload(fileId) {
    requireFound(await this.repository.findFile(this.database, fileId), `fileId ${fileId}`);
    return this.retryDownloads(fileId);
  }

  /** Retries the download `fileId`, or all failed downloads without it. */
  retryDownloads(fileId = null) {
    return this.catalogChanges.changeCatalog(async (transaction) => {
      const files = await this.repository.resetDownloads(
        transaction,
        fileId,
        this.clock.getCurrentTime(),
      );
      return this.enqueueDownloads(transaction, files);
    });
  }

  async runDownload(fileId, { isLastAttempt, abortSignal }) {
    const file = await this.repository.findFile(this.database, fileId);
    if (file?.state !== 'waiting') {
      return;
    }
    const targetPath = this.fileStorage.getFilePath(`${UPLOAD_DIRECTORY_NAME}/${randomUUID()}`);
    try {
      const options = { allowedOrigins: this.allowedOrigins, abortSignal };
      const download = await downloadFile(file, targetPath, options);
      await this.fileStore.storeFile(file.format, download, (storedFile) =>
        runAfterImport(
          () => this.referencesService.commitFile(file, download, storedFile),
          abortSignal,
        ),
      );
    } catch (error) {
      const isPermanent = error instanceof BadRequestError;
      if (isPermanent || isLastAttempt) {
        const failure = { id: fileId, errorMessage: describeError(error) };
        await this.repository.updateErrors(this.database, [failure], this.clock.getCurrentTime());
      }
      if (!isPermanent) {
        throw error;
      }
    } finally {
      await rm(targetPath, { force: true });
    }
  }
}
