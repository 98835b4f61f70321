import { StatusService } from '../../../src/loyalty/status/status.service.js';
import { testServer } from '../../support/test-server.js';

export function getStatusSummary(companyId) {
  return testServer.application.get(StatusService).getStatusSummary(companyId);
}

export async function getStatus(companyId) {
  return (await getStatusSummary(companyId)).status;
}

/** Restores the default thresholds, and closes the companies of earlier tests. */
export async function resetProgram() {
  const { clock, database } = testServer;
  await database.executeStatement(
    'UPDATE status_thresholds SET silver_min_points = 1000, gold_min_points = 3000',
  );
  await database.executeStatement('UPDATE companies SET closed_at = $1', [clock.getCurrentTime()]);
}
