import { formatLongDate } from '../../infrastructure/common/format-date.js';

/** Names no consumer, so that a consumer's erasure need not find it. */
function createMail(records) {
  return {
    en: {
      subject: 'Time is running out to extend a warranty',
      paragraphs: [
        'You can still extend the warranty for:',
        ...records.map(
          ({ product, serial, lastGrantDate }) =>
            `${product.name}, serial number ${serial}, until ${formatLongDate(lastGrantDate, 'en')}`,
        ),
        'In Fitterly, open Products, then Installation records. The form is already filled in.',
      ],
    },
    de: {
      subject: 'Die Frist für eine Garantieverlängerung endet bald',
      paragraphs: [
        'Sie können die Garantie noch verlängern für:',
        ...records.map(
          ({ product, serial, lastGrantDate }) =>
            `${product.name}, Seriennummer ${serial}, bis zum ${formatLongDate(lastGrantDate, 'de')}`,
        ),
        'Öffnen Sie in Fitterly „Produkte“ und dann „Einbauten“. Das Formular ist schon ausgefüllt.',
      ],
    },
  };
}

/** Returns one notification for all `records`, which start with the earliest deadline. */
export function createWarrantyReminder(records) {
  const [{ id, serial, lastGrantDate }] = records;
  const mail = createMail(records);
  return records.length === 1
    ? { type: 'warrantyDeadline', subjectId: id, params: { serial, lastGrantDate }, mail }
    : { type: 'warrantyDeadlines', params: { recordCount: records.length, lastGrantDate }, mail };
}
