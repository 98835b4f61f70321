const SIZE_UNITS = ['kB', 'MB', 'GB'];
const numberFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 1 });

export function formatNumber(number) {
  return numberFormat.format(number);
}

/** Returns "1 file" or "1,200 files". */
export function formatCount(count, noun, pluralNoun = `${noun}s`) {
  return `${formatNumber(count)} ${count === 1 ? noun : pluralNoun}`;
}

export function formatPageRange({ from, to, count }) {
  return `${formatNumber(from)}-${formatNumber(to)} of ${formatNumber(count)}`;
}

export function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  const unitIndex = SIZE_UNITS.findLastIndex(
    (unit, index) => index === 0 || kilobytes >= 1000 ** index,
  );
  return `${formatNumber(kilobytes / 1000 ** unitIndex)} ${SIZE_UNITS[unitIndex]}`;
}
