import { PointsLedgerService } from '../../src/loyalty/points/points-ledger.service.js';
import { testServer } from '../support/test-server.js';

/** Appends a points entry, which is an adjustment unless `fields` says otherwise. */
export function addPoints(companyId, delta, fields) {
  const entry = { companyId, delta, source: 'adjustment', description: 'Test', ...fields };
  return testServer.database.runInTransaction((transaction) =>
    testServer.application.get(PointsLedgerService).addPointsEntry(transaction, entry),
  );
}
