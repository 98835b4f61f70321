const STATUSES = ['Bronze', 'Silver', 'Gold'];

function getStatusForPoints(points, { silverMinPoints, goldMinPoints }) {
  if (points >= goldMinPoints) {
    return 'Gold';
  }
  return points >= silverMinPoints ? 'Silver' : 'Bronze';
}

/** Returns `statusTooLow`, `pointsMissing` or `redeemable`. */
export function getRewardAvailability(reward, level) {
  if (STATUSES.indexOf(level.status) < STATUSES.indexOf(reward.minStatus)) {
    return 'statusTooLow';
  }
  return level.points < reward.costPoints ? 'pointsMissing' : 'redeemable';
}

/** Returns next year's status after redeeming `reward`, or null if redeeming does not lower it. */
export function getLoweredNextYearStatus(reward, level) {
  const status = getStatusForPoints(level.points - reward.costPoints, level.thresholds);
  return status === level.nextYearStatus ? null : status;
}
