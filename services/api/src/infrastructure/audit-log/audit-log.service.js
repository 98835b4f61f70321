import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { LOGGER } from '../common/logger.js';
import { Database } from '../database/database.js';
import { listImportCounts, listRowChanges } from './audit-changes.js';
import { AuditLogRepository } from './audit-log.repository.js';
import { findRouteSubject } from './audit-subjects.js';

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

  /** The entry is written before `runAction`, so that a crash leaves no change without one. */
  async recordAction({ administratorId, action, resource, routePattern, params }, runAction) {
    const subject = findRouteSubject(routePattern);
    const key = params[subject?.parameterName];
    const previousSnapshot = await this.findSnapshot(subject, key);
    const entry = await this.auditLogRepository.insertEntry(this.database, {
      administratorId,
      action,
      resource,
      subjectName: previousSnapshot?.name,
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
  }

  /** `unvalidatedKey` comes from the URL, which the handler's pipes check only later. */
  async findSnapshot(subject, unvalidatedKey) {
    const key = subject?.fixedKey ?? subject?.keySchema.safeParse(unvalidatedKey).data;
    return key ? this.auditLogRepository.findSnapshot(this.database, subject, key) : null;
  }
}
