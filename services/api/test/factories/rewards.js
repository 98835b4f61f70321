import { RewardsService } from '../../src/loyalty/rewards/rewards.service.js';
import { createClient, testServer } from '../support/test-server.js';

export function createReward(fields) {
  return testServer.application.get(RewardsService).createReward({
    title: 'Tool bag',
    costPoints: 100,
    minStatus: 'Bronze',
    publishedAt: '2020-01-01T00:00:00.000Z',
    ...fields,
  });
}

/** Returns the unsent request. */
export function redeemReward(user, reward) {
  return createClient(user).post(`/rewards/${reward.id}/redemptions`);
}
