import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { requireFound } from '../../infrastructure/common/errors.js';
import { generateToken, hashText } from '../../infrastructure/common/tokens.js';
import { Database } from '../../infrastructure/database/database.js';
import { IdempotencyService } from '../../infrastructure/idempotency/idempotency.service.js';
import { ImportKeysRepository } from './import-keys.repository.js';

@Injectable()
@Dependencies(Clock, Database, IdempotencyService, ImportKeysRepository)
export class ImportKeysService {
  constructor(clock, database, idempotencyService, keysRepository) {
    this.clock = clock;
    this.database = database;
    this.idempotencyService = idempotencyService;
    this.keysRepository = keysRepository;
  }

  listKeys(query) {
    return this.keysRepository.listKeys(this.database, query);
  }

  /** No token is stored, so a repeat after a lost response gives the same key a new one. */
  async createKey(administrator, { name }, idempotencyKey) {
    const token = generateToken();
    const tokenHash = hashText(token);
    const { id } = await this.idempotencyService.runIdempotentTransaction(
      idempotencyKey,
      { name },
      (transaction) =>
        this.keysRepository.insertKey(transaction, {
          name,
          tokenHash,
          administratorId: administrator.id,
          createdAt: this.clock.getCurrentTime(),
        }),
    );
    await this.keysRepository.updateTokenHash(this.database, id, tokenHash);
    return { id, token };
  }

  async revokeKey(keyId) {
    const currentTime = this.clock.getCurrentTime();
    requireFound(
      await this.keysRepository.revokeKey(this.database, keyId, currentTime),
      `keyId ${keyId}`,
    );
  }
}
