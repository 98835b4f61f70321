import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

const DATE_LOCALES = { en: enGB, de };
const SIZE_UNITS = ['KB', 'MB', 'GB'];

/** The date and time formatters take ISO strings, and use the phone's time zone. */
export function createFormatters(language) {
  const locale = DATE_LOCALES[language];
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });

  function formatPattern(isoText, pattern) {
    return format(parseISO(isoText), pattern, { locale });
  }

  function formatFileSize(sizeBytes) {
    let size = Math.ceil(sizeBytes / 1000);
    let unitIndex = 0;
    while (size >= 1000 && unitIndex < SIZE_UNITS.length - 1) {
      size /= 1000;
      unitIndex += 1;
    }
    return `${numberFormat.format(size)} ${SIZE_UNITS[unitIndex]}`;
  }

  return {
    formatPattern,
    formatFileSize,
    formatNumber: (number) => numberFormat.format(number),
    formatDate: (isoText) => formatPattern(isoText, 'PP'),
    formatTime: (isoText) => formatPattern(isoText, 'p'),
    formatDateTime: (isoText) => formatPattern(isoText, 'PP, p'),
    formatRelativeTime: (isoText) =>
      formatDistanceToNowStrict(parseISO(isoText), { locale, addSuffix: true }),
  };
}
