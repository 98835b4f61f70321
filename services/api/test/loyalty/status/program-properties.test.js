import { addYears } from 'date-fns';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { STATUSES } from '../../../src/loyalty/status/status-benefits.js';
import { FulfillmentService } from '../../../src/loyalty/redemptions/fulfillment.service.js';
import { RedemptionsService } from '../../../src/loyalty/redemptions/redemptions.service.js';
import { StatusThresholdsService } from '../../../src/loyalty/status/status-thresholds.service.js';
import { createUser } from '../../factories/accounts.js';
import { addPoints } from '../../factories/points-ledger.js';
import { createReward } from '../../factories/rewards.js';
import { testServer, useTestServer } from '../../support/test-server.js';
import { getStatusSummary, resetProgram } from './status-queries.js';

useTestServer();

// Sums of multiples of 250 often equal a threshold, which tests the boundaries.
const amountArbitrary = fc.integer({ min: 1, max: 10 }).map((factor) => factor * 250);

/** Each step changes the server and `model`, which holds the expected state. */
const STEPS = {
  async earnPoints(model, amount) {
    await addPoints(model.owner.companyId, amount, { source: 'quiz' });
    model.points += amount;
  },

  async redeemReward(model, costPoints) {
    const reward = await createReward({ costPoints });
    const redemption = testServer.application
      .get(RedemptionsService)
      .redeemReward(model.owner, reward.id, {});
    if (costPoints > model.points) {
      await expect(redemption).rejects.toMatchObject({ code: 'INSUFFICIENT_POINTS' });
      return;
    }
    model.redemptions.push(await redemption);
    model.points -= costPoints;
  },

  async cancelRedemption(model) {
    const redemption = model.redemptions.pop();
    if (redemption) {
      await testServer.application
        .get(FulfillmentService)
        .resolveRedemption(redemption.id, { state: 'cancelled' });
      model.points += redemption.costPoints;
    }
  },

  async changeThresholds(model, silverMinPoints, goldOffset) {
    const goldMinPoints = silverMinPoints + goldOffset;
    await testServer.application
      .get(StatusThresholdsService)
      .updateThresholds({ silverMinPoints, goldMinPoints });
    model.thresholds = [silverMinPoints, goldMinPoints];
  },

  startNewYear(model) {
    testServer.clock.setTime(addYears(testServer.clock.getCurrentTime(), 1));
    model.statusIndex = 0;
  },
};

async function getLedgerSum(companyId) {
  const { sum } = await testServer.database.queryRow(
    'SELECT coalesce(sum(delta), 0) AS sum FROM points_entries WHERE company_id = $1',
    [companyId],
  );
  return sum;
}

async function verifySequence(steps) {
  await resetProgram();
  testServer.clock.setTime('2027-01-01T12:00:00Z');
  const owner = await createUser();
  const model = { owner, points: 0, statusIndex: 0, thresholds: [1000, 3000], redemptions: [] };

  for (const [stepName, ...amounts] of steps) {
    await STEPS[stepName](model, ...amounts);

    const earnedIndex = model.thresholds.filter((minPoints) => model.points >= minPoints).length;
    model.statusIndex = Math.max(model.statusIndex, earnedIndex);
    expect(await getStatusSummary(owner.companyId)).toMatchObject({
      points: model.points,
      status: STATUSES[model.statusIndex],
      nextYearStatus: STATUSES[earnedIndex],
    });
    expect(await getLedgerSum(owner.companyId)).toBe(model.points);
  }
}

it("keeps the balance equal to the ledger's sum, and never lowers a status within a year", async () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(STEPS)),
    amountArbitrary,
    amountArbitrary,
  );

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), verifySequence),
    { seed: 20270101, numRuns: 50 },
  );
});
