import { formatProductName } from '../../catalog/products/product-name.js';
import { formatLongDate } from '../../infrastructure/common/format-date.js';
import { JobPriority } from '../../infrastructure/jobs/job-queue.js';

/** Names no consumer, so that a consumer's erasure need not find it. */
function createMail(records) {
  return {
    en: {
      subject: 'Time is running out to extend a warranty',
      paragraphs: [
        'You can still extend the warranty for:',
        ...records.map(
          ({ product, serial, lastGrantDate }) =>
            `${formatProductName(product)}, serial number ${serial}, until ${formatLongDate(lastGrantDate, 'en')}`,
        ),
        'In Fitterly, open Products, then Projects.',
      ],
    },
    de: {
      subject: 'Die Frist für eine Garantieverlängerung endet bald',
      paragraphs: [
        'Sie können die Garantie noch verlängern für:',
        ...records.map(
          ({ product, serial, lastGrantDate }) =>
            `${formatProductName(product)}, Seriennummer ${serial}, bis zum ${formatLongDate(lastGrantDate, 'de')}`,
        ),
        'Öffnen Sie in Fitterly „Produkte“ und dann „Projekte“.',
      ],
    },
  };
}

/** Returns one notification for all `records`, which start with the earliest deadline. */
export function createWarrantyReminder(records) {
  const [{ id, serial, lastGrantDate }] = records;
  const subject =
    records.length === 1
      ? { type: 'warrantyDeadline', subjectId: id, params: { serial, lastGrantDate } }
      : { type: 'warrantyDeadlines', params: { recordCount: records.length, lastGrantDate } };
  return { ...subject, mail: createMail(records), mailPriority: JobPriority.BULK };
}
