import { getLoweredNextYearStatus, getRewardAvailability } from './rewardRules';

const thresholds = { silverMinPoints: 1000, goldMinPoints: 3000 };

it.each([
  [{ minStatus: 'Bronze', costPoints: 1500 }, 'redeemable'],
  [{ minStatus: 'Silver', costPoints: 1501 }, 'pointsMissing'],
  [{ minStatus: 'Gold', costPoints: 100 }, 'statusTooLow'],
])('rates %j as %s for Silver with 1,500 points', (reward, expectedAvailability) => {
  expect(getRewardAvailability(reward, { status: 'Silver', points: 1500 })).toBe(
    expectedAvailability,
  );
});

it.each([
  [200, null],
  [201, 'Silver'],
  [2201, 'Bronze'],
])(
  "lowers next year's status for a cost of %i out of 3,200 to %s",
  (costPoints, expectedStatus) => {
    const statusSummary = { points: 3200, nextYearStatus: 'Gold', thresholds };

    expect(getLoweredNextYearStatus({ costPoints }, statusSummary)).toBe(expectedStatus);
  },
);

it('does not report a fall that is projected without the redemption too', () => {
  const statusSummary = { points: 2000, status: 'Gold', nextYearStatus: 'Silver', thresholds };

  expect(getLoweredNextYearStatus({ costPoints: 100 }, statusSummary)).toBeNull();
});

it('rates an affordable reward as suspended for a suspended company', () => {
  const statusSummary = { status: 'Gold', points: 3000, isSuspended: true };

  expect(getRewardAvailability({ minStatus: 'Bronze', costPoints: 1 }, statusSummary)).toBe(
    'suspended',
  );
});
