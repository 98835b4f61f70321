import { apiClient } from '../api/apiClient';
import { createIdempotencyOptions } from '../api/idempotency';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['StatusSummary']>} */
export function getStatusSummary() {
  return apiClient.get('/level');
}

/** @returns {Promise<Schemas['PointsEntryPage']>} */
export function listPointsEntries({ cursor, signal }) {
  return apiClient.get('/points-entries', { params: { cursor }, signal });
}

/** @returns {Promise<Schemas['RewardPage']>} */
export function listRewards({ cursor, signal }) {
  return apiClient.get('/rewards', { params: { cursor }, signal });
}

/** @returns {Promise<Schemas['Reward']>} */
export function getReward(rewardId) {
  return apiClient.get(`/rewards/${rewardId}`);
}

/** @returns {Promise<Schemas['RedemptionResult']>} */
export function redeemReward(reward, idempotencyKey) {
  return apiClient.post(
    `/rewards/${reward.id}/redemptions`,
    { expectedCostPoints: reward.costPoints },
    createIdempotencyOptions(idempotencyKey),
  );
}

/** @returns {Promise<Schemas['RedemptionPage']>} */
export function listRedemptions({ cursor, signal }) {
  return apiClient.get('/redemptions', { params: { cursor }, signal });
}
