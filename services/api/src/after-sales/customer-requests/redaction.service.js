import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../../infrastructure/database/database.js';
import { listCatalogCandidates } from './number-redaction.js';
import { redactDescription } from './redaction.js';
import { RedactionRepository } from './redaction.repository.js';

const BATCH_SIZE = 200;

@Injectable()
@Dependencies(Database, RedactionRepository)
export class RedactionService {
  constructor(database, redactionRepository) {
    this.database = database;
    this.redactionRepository = redactionRepository;
  }

  /** A migration clears `redacted_description` when the redaction rules have changed. */
  async onApplicationBootstrap() {
    let requestCount;
    do {
      requestCount = await this.database.runInTransaction((transaction) =>
        this.redactStoredRequests(transaction),
      );
    } while (requestCount > 0);
  }

  async addRedactedDescription(executor, request) {
    const candidateKeys = listCatalogCandidates(request.description).map(({ key }) => key);
    const catalogKeys = await this.redactionRepository.filterCatalogKeys(executor, candidateKeys);
    return { ...request, redactedDescription: redactDescription(request, catalogKeys) };
  }

  /** Redacts one batch, and returns its size. */
  async redactStoredRequests(transaction) {
    const requests = await this.redactionRepository.listUnredactedRequestsForUpdate(
      transaction,
      BATCH_SIZE,
    );
    for (const request of requests) {
      await this.redactionRepository.updateRedactedDescription(
        transaction,
        await this.addRedactedDescription(transaction, request),
      );
    }
    return requests.length;
  }
}
