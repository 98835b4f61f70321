import { randomUUID } from 'node:crypto';
import { addRecord, createPage, getCollection } from '../collections';
import { getCompany } from './company';

export function addReward(fields) {
  return addRecord('rewards', {
    id: randomUUID(),
    title: 'Tool bag',
    description: null,
    imageUrl: null,
    costPoints: 300,
    minStatus: 'Bronze',
    ...fields,
  });
}

function findReward(rewardId) {
  return getCollection('rewards').find(({ id }) => id === rewardId);
}

function redeemReward({ user, params }) {
  const { id: rewardId, title, imageUrl, costPoints } = findReward(params.id);
  const company = getCompany();
  company.points -= costPoints;
  const redemption = addRecord('redemptions', {
    id: randomUUID(),
    rewardId,
    rewardTitle: title,
    imageUrl,
    costPoints,
    userName: user.name,
    state: 'requested',
    note: null,
    requestedAt: new Date().toISOString(),
    resolvedAt: null,
  });
  return { ...redemption, companyPoints: company.points, status: company.status };
}

export const handlers = {
  'GET /rewards': ({ query }) => createPage(getCollection('rewards'), query),
  'GET /rewards/{id}': ({ params }) => findReward(params.id),
  'POST /rewards/{id}/redemptions': redeemReward,
  'GET /redemptions': ({ query }) => createPage(getCollection('redemptions'), query),
};
