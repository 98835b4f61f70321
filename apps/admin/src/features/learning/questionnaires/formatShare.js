const PERCENT_FORMAT = new Intl.NumberFormat('en-GB', { style: 'percent' });

export function formatShare(count, totalCount) {
  return PERCENT_FORMAT.format(count / totalCount);
}
