import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGzip } from 'node:zlib';
import { Dependencies, Injectable } from '@nestjs/common';
import { CONFIG } from '../../infrastructure/config/config.js';
import { Database } from '../../infrastructure/database/database.js';
import { SearchIndexService } from '../search/search-index.service.js';
import { VersionedCache } from '../search/versioned-cache.js';
import { CatalogSnapshotRepository } from './catalog-snapshot.repository.js';

/** The first request after a change builds the snapshot, and stores it for all instances. */
@Injectable()
@Dependencies(CONFIG, Database, SearchIndexService, CatalogSnapshotRepository)
export class CatalogSnapshotService {
  snapshotCache = new VersionedCache(() => this.loadSnapshot());

  constructor(config, database, searchIndexService, repository) {
    this.manufacturerName = config.manufacturerName;
    this.database = database;
    this.searchIndexService = searchIndexService;
    this.repository = repository;
  }

  /** Returns the current `content`, compressed with gzip, and its `etag`. */
  async getSnapshot() {
    await this.searchIndexService.getCurrentState();
    return this.snapshotCache.getValue(
      await this.repository.getSourceKey(this.database, this.manufacturerName),
    );
  }

  async loadSnapshot() {
    const content = await this.database.runInTransaction(async (transaction) => {
      await transaction.allowLongStatements();
      await transaction.acquireAdvisoryLock('catalog-snapshot');
      const sourceKey = await this.repository.getSourceKey(transaction, this.manufacturerName);
      const snapshot = await this.repository.findSnapshot(transaction, sourceKey);
      return snapshot?.content ?? this.buildContent(transaction);
    });
    return { content, etag: `"${hash('sha256', content, 'base64url')}"` };
  }

  /** PostgreSQL writes the JSON and the thread pool compresses it, so no request has to wait. */
  async buildContent(transaction) {
    const { chunks, sourceKey } = await this.repository.buildDocument(
      transaction,
      this.manufacturerName,
    );
    const content = await buffer(Readable.from(chunks).pipe(createGzip()));
    await this.repository.replaceSnapshot(transaction, sourceKey, content);
    return content;
  }
}
