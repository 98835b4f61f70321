import { REWARDS } from '../rewards/rewards.js';

// `points` is the final balance. The carry-over is `points` minus the sum of the other entries.
const HISTORIES = {
  bronzeOwner: { points: 0 },
  nearSilverOwner: { points: 990, bonuses: [{ delta: 250, reason: 'Trade fair visit' }] },
  silverOwner: {
    points: 1850,
    bonuses: [
      { delta: 250, reason: 'Trade fair visit' },
      { delta: 600, reason: 'Showroom display' },
    ],
    redemptions: [
      { reward: REWARDS.mug, state: 'fulfilled' },
      { reward: REWARDS.workLight, state: 'requested' },
    ],
  },
  goldOwner: {
    points: 4200,
    isVerified: true,
    bonuses: [
      { delta: 1200, reason: 'Hotel reference project' },
      { delta: 600, reason: 'Showroom display' },
      { delta: 400, reason: 'Thermostat field test' },
    ],
    redemptions: [
      {
        reward: REWARDS.toolBag,
        state: 'fulfilled',
        note: 'Sent by parcel, tracking number 4471 0932 18.',
      },
      {
        reward: REWARDS.radio,
        state: 'cancelled',
        note: 'The radio is out of stock until next month.',
      },
      { reward: REWARDS.jacket, state: 'requested' },
    ],
  },
  secondGoldOwner: {
    points: 3100,
    isVerified: true,
    bonuses: [{ delta: 1200, reason: 'Care home reference project' }],
    redemptions: [
      { reward: REWARDS.mug, state: 'cancelled', note: 'Cancelled at your request.' },
      { reward: REWARDS.toolBag, state: 'requested' },
    ],
  },
};

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

async function adjustBalance(administrator, owner, { points, bonuses = [], redemptions = [] }) {
  const { points: earnedPoints } = await owner.api.get('/level');
  const bonusPoints = sumValues(bonuses.map((bonus) => bonus.delta));
  const spentPoints = sumValues(
    redemptions.filter(({ state }) => state !== 'cancelled').map(({ reward }) => reward.costPoints),
  );
  const delta = points + spentPoints - earnedPoints - bonusPoints;
  const reason = delta > 0 ? 'Carried over from the partner card' : 'Duplicate credit removed';

  for (const adjustment of [{ delta, reason }, ...bonuses].filter((item) => item.delta !== 0)) {
    await administrator.api.post(
      `/admin/companies/${owner.companyId}/points-adjustments`,
      adjustment,
    );
  }
}

async function redeemRewards(administrator, owner, { redemptions = [] }) {
  const { items: rewards } = await owner.api.get('/rewards');
  for (const { reward, state, note } of redemptions) {
    const rewardId = rewards.find(({ title }) => title === reward.title).id;
    const { id } = await owner.api.post(`/rewards/${rewardId}/redemptions`);
    if (state !== 'requested') {
      await administrator.api.patch(`/admin/redemptions/${id}`, { state, note });
    }
  }
}

export async function seedStep(backend, accounts) {
  for (const [loginKey, history] of Object.entries(HISTORIES)) {
    if (history.isVerified) {
      const { companyId } = accounts[loginKey];
      await accounts.administrator.api.post(`/admin/companies/${companyId}/verify`);
    }
    await adjustBalance(accounts.administrator, accounts[loginKey], history);
    await redeemRewards(accounts.administrator, accounts[loginKey], history);
  }
}
