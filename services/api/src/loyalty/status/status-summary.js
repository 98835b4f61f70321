import {
  isStatusAtLeast,
  isVerificationPending,
  listBenefits,
  STATUSES,
} from './status-benefits.js';

export function createStatusSummary({ silverMinPoints, goldMinPoints, ...statusSummary }) {
  const { points, status, isSuspended } = statusSummary;
  const minPointsByStatus = { Bronze: 0, Silver: silverMinPoints, Gold: goldMinPoints };
  const nextStatus = STATUSES[STATUSES.indexOf(status) + 1] ?? null;

  function countMissingPoints(targetStatus) {
    return Math.max(minPointsByStatus[targetStatus] - points, 0);
  }

  return {
    ...statusSummary,
    thresholds: { silverMinPoints, goldMinPoints },
    nextStatus,
    missingPoints: nextStatus ? countMissingPoints(nextStatus) : 0,
    renewalMissingPoints: countMissingPoints(status),
    isVerificationPending: isVerificationPending(statusSummary),
    benefits: listBenefits().map((benefit) => {
      const hasMinStatus = isStatusAtLeast(status, benefit.minStatus);
      return {
        ...benefit,
        isUnlocked: hasMinStatus && !isSuspended,
        missingPoints: hasMinStatus ? 0 : countMissingPoints(benefit.minStatus),
      };
    }),
  };
}
