import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { LOGGER } from '../common/logger.js';
import { idSchema } from '../common/schemas.js';
import { findUnstorableText } from '../common/unstorable-text.js';
import { Database } from '../database/database.js';
import { listImportCounts, listRowChanges } from './audit-changes.js';
import { AuditLogRepository } from './audit-log.repository.js';

const ID_KEY = { parameterName: 'id', columnName: 'id', schema: idSchema };

@Injectable()
@Dependencies(LOGGER, Clock, Database, AuditLogRepository)
export class AuditLogService {
  constructor(logger, clock, database, auditLogRepository) {
    this.logger = logger;
    this.clock = clock;
    this.database = database;
    this.auditLogRepository = auditLogRepository;
  }

  listEntries(query) {
    return this.auditLogRepository.listEntries(this.database, query);
  }

  async listResources() {
    return { items: await this.auditLogRepository.listResources(this.database) };
  }

  /** The entry is written before `runAction`, so that a crash leaves no change without one. */
  async recordAction({ administratorId, action, subject, params, attemptHash }, runAction) {
    const key = params[(subject.key ?? ID_KEY).parameterName];
    const previousSnapshot = await this.findSnapshot(subject, key);
    const entry = await this.auditLogRepository.insertEntry(this.database, {
      administratorId,
      action,
      resource: subject.resource,
      subjectName: previousSnapshot?.name,
      attemptHash,
      at: this.clock.getCurrentTime(),
    });

    const result = await runAction().catch(async (error) => {
      // After a server error, the change may have been committed.
      if (error.status < 500) {
        await this.auditLogRepository.deleteEntry(this.database, entry.id);
      }
      throw error;
    });

    // The change is committed, so an error here must not make the administrator repeat it.
    await this.completeEntry(entry, { subject, key, previousSnapshot, result }).catch((error) =>
      this.logger.error({ err: error }, `Audit entry ${entry.id} remains unconfirmed`),
    );
    return result;
  }

  async completeEntry(entry, { subject, key, previousSnapshot, result }) {
    if (result?.isDryRun) {
      await this.auditLogRepository.deleteEntry(this.database, entry.id);
      return;
    }
    const snapshot = await this.findSnapshot(subject, key ?? result?.id);
    await this.auditLogRepository.confirmEntry(this.database, entry.id, {
      subjectName: (snapshot ?? previousSnapshot)?.name,
      changes:
        snapshot && previousSnapshot
          ? listRowChanges(subject, previousSnapshot.columns, snapshot.columns)
          : listImportCounts(result),
    });
    await this.auditLogRepository.deleteRepeatedEntries(this.database, entry.attemptHash);
  }

  /** `unvalidatedKey` comes from the URL, which the handler's pipes check only later. */
  async findSnapshot(subject, unvalidatedKey) {
    if (subject.isSingleton) {
      return this.auditLogRepository.findSnapshot(this.database, subject, 'is_singleton', true);
    }
    const { columnName, schema } = subject.key ?? ID_KEY;
    const key = schema.safeParse(unvalidatedKey).data;
    if (!subject.tableName || !key || findUnstorableText(key)) {
      return null;
    }
    return this.auditLogRepository.findSnapshot(this.database, subject, columnName, key);
  }
}
