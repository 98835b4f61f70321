import { randomUUID } from 'node:crypto';
import { addRecord, createPage, getCollection } from '../collections';
import { getCompany } from './company';

const MIN_POINTS = { Bronze: 0, Silver: 1000, Gold: 3000 };
const NEXT_STATUSES = { Bronze: 'Silver', Silver: 'Gold', Gold: null };
const BENEFITS = [
  { type: 'warrantyExtensions', minStatus: 'Silver', yearlyLimit: 10, extraYears: 1 },
  { type: 'warrantyExtensions', minStatus: 'Gold', yearlyLimit: 50, extraYears: 2 },
  { type: 'customerRequests', minStatus: 'Gold' },
];

/** Returns the status summary of `getCompany()`, whose status must be the one that its points earn. */
export function getStatusSummary() {
  const { points, status, isVerified, isSuspended } = getCompany();
  const nextStatus = NEXT_STATUSES[status];
  return {
    points,
    status,
    statusYear: 2027,
    thresholds: { silverMinPoints: MIN_POINTS.Silver, goldMinPoints: MIN_POINTS.Gold },
    nextStatus,
    missingPoints: nextStatus ? MIN_POINTS[nextStatus] - points : 0,
    nextYearStatus: status,
    renewalMissingPoints: 0,
    isVerified,
    isVerificationPending: status === 'Gold' && !isVerified && !isSuspended,
    isSuspended,
    benefits: BENEFITS.map((benefit) => {
      const missingPoints = Math.max(MIN_POINTS[benefit.minStatus] - points, 0);
      return { ...benefit, missingPoints, isUnlocked: missingPoints === 0 && !isSuspended };
    }),
  };
}

export function addPointsEntry(fields) {
  return addRecord('pointsEntries', {
    id: randomUUID(),
    companyId: getCompany().id,
    userId: null,
    userName: null,
    source: 'adjustment',
    delta: 10,
    description: null,
    at: '2027-01-05T12:00:00.000Z',
    ...fields,
  });
}

export const handlers = {
  'GET /level': () => getStatusSummary(),
  'GET /points-entries': ({ query }) => createPage(getCollection('pointsEntries'), query),
};
