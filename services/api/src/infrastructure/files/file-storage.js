import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { addHours, getUnixTime, subHours } from 'date-fns';
import { Clock } from '../common/clock.js';
import { ServiceUnavailableError } from '../common/errors.js';
import { areSecretsEqual, signText } from '../common/tokens.js';
import { CONFIG } from '../config/config.js';
import { JobQueue } from '../jobs/job-queue.js';

const SIGNED_URL_LIFETIME_HOURS = 1;
const UPLOAD_RETENTION_HOURS = 24;

/** The subdirectory of `STORAGE_DIRECTORY` that holds the files of requests in progress. */
export const UPLOAD_DIRECTORY_NAME = 'uploads';

/** Each value is both the first segment of a URL and a subdirectory of `STORAGE_DIRECTORY`. */
export const Visibility = Object.freeze({ PUBLIC: 'files', PRIVATE: 'private-files' });

/** Stores immutable files under random names. A file is identified by its URL: `/files/<name>`. */
@Injectable()
@Dependencies(CONFIG, Clock, JobQueue)
export class FileStorage {
  constructor(config, clock, jobQueue) {
    this.config = config;
    this.clock = clock;
    this.jobQueue = jobQueue;
  }

  async onModuleInit() {
    for (const directoryName of [...Object.values(Visibility), UPLOAD_DIRECTORY_NAME]) {
      await mkdir(this.getFilePath(directoryName), { recursive: true });
    }
    this.jobQueue.registerTask('deleteFiles', ({ urls }) => this.deleteFiles(urls));
    this.jobQueue.registerScheduledTask('deleteAbandonedUploads', '40 2 * * *', () =>
      this.deleteAbandonedUploads(),
    );
  }

  getFilePath(url) {
    return path.join(this.config.storageDirectory, url);
  }

  /** Returns the new file's URL. `extension` is lowercase and includes the dot. */
  async saveBuffer(visibility, extension, buffer) {
    const url = `/${visibility}/${randomUUID()}${extension}`;
    await this.deleteFilesOnError([url], () =>
      writeFile(this.getFilePath(url), buffer, { flush: true }),
    );
    return url;
  }

  /** Moves a file that `FileUpload` received into storage, and returns its URL. */
  async saveUpload(visibility, extension, upload) {
    const url = `/${visibility}/${randomUUID()}${extension}`;
    await rename(upload.path, this.getFilePath(url));
    return url;
  }

  async deleteFiles(urls) {
    await Promise.all(urls.map((url) => rm(this.getFilePath(url), { force: true })));
  }

  /** A crash leaves the uploads in progress behind, such as photos with their location data. */
  async deleteAbandonedUploads() {
    const directory = this.getFilePath(UPLOAD_DIRECTORY_NAME);
    const cutoffTime = subHours(this.clock.getCurrentTime(), UPLOAD_RETENTION_HOURS);
    for (const fileName of await readdir(directory)) {
      const filePath = path.join(directory, fileName);
      // A request that ends meanwhile deletes its own files.
      const stats = await stat(filePath).catch(() => null);
      if (stats?.mtime < cutoffTime) {
        await rm(filePath, { force: true });
      }
    }
  }

  /** Runs `callback`, and deletes the new files at `urls` if it fails. */
  async deleteFilesOnError(urls, callback) {
    try {
      return await callback();
    } catch (error) {
      // After a lost connection the transaction may have committed, so its files must stay.
      if (!(error instanceof ServiceUnavailableError)) {
        await this.deleteFiles(urls);
      }
      throw error;
    }
  }

  /** Deletes the files only if `transaction` commits. */
  async enqueueDeletion(transaction, urls) {
    if (urls.length > 0) {
      await this.jobQueue.enqueueJob(transaction, 'deleteFiles', { urls });
    }
  }

  signUrl(url) {
    const expires = getUnixTime(addHours(this.clock.getCurrentTime(), SIGNED_URL_LIFETIME_HOURS));
    return `${url}?expires=${expires}&signature=${this.createSignature(url, expires)}`;
  }

  isSignatureValid(url, { expires, signature = '' }) {
    return (
      Number(expires) > getUnixTime(this.clock.getCurrentTime()) &&
      areSecretsEqual(signature, this.createSignature(url, expires))
    );
  }

  createSignature(url, expires) {
    return signText(this.config.signingSecret, `url:${url}:${expires}`).toString('hex');
  }
}
