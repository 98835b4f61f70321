const STATUSES = ['Bronze', 'Silver', 'Gold'];

function getStatusForPoints(points, { silverMinPoints, goldMinPoints }) {
  if (points >= goldMinPoints) {
    return 'Gold';
  }
  return points >= silverMinPoints ? 'Silver' : 'Bronze';
}

/** Returns `suspended`, `statusTooLow`, `pointsMissing` or `redeemable`. */
export function getRewardAvailability(reward, statusSummary) {
  if (statusSummary.isSuspended) {
    return 'suspended';
  }
  if (STATUSES.indexOf(statusSummary.status) < STATUSES.indexOf(reward.minStatus)) {
    return 'statusTooLow';
  }
  return statusSummary.points < reward.costPoints ? 'pointsMissing' : 'redeemable';
}

/** Returns next year's status after redeeming `reward`, or null if redeeming does not lower it. */
export function getLoweredNextYearStatus(reward, statusSummary) {
  const status = getStatusForPoints(
    statusSummary.points - reward.costPoints,
    statusSummary.thresholds,
  );
  return status === statusSummary.nextYearStatus ? null : status;
}
