import { formatProductName } from '../../catalog/products/product-name.js';
import { formatLongDate } from '../../infrastructure/common/format-date.js';

const TEXTS = {
  en: {
    subjects: {
      safetyNoticePublished: 'Safety notice',
      safetyNoticeCorrected: 'Corrected safety notice',
      safetyNoticeWithdrawn: 'Safety notice withdrawn',
    },
    product: 'Product',
    producedFrom: 'Made on or after',
    producedUntil: 'Made on or before',
    undatedUnits: 'A unit whose production date is unknown counts as affected.',
    instructions: 'What to do',
    withdrawal: 'This notice no longer applies. Reason',
    serialHeadings: {
      safetyNoticePublished: 'Your affected serial numbers',
      safetyNoticeCorrected: 'Still affected',
      safetyNoticeWithdrawn: 'We notified you earlier about these serial numbers',
    },
    unaffectedSerials: 'No longer affected',
    noSerial: 'A unit without a serial number',
    closing: 'For the current list with your customers, open Fitterly and tap the bell on Home.',
  },
  de: {
    subjects: {
      safetyNoticePublished: 'Sicherheitshinweis',
      safetyNoticeCorrected: 'Korrigierter Sicherheitshinweis',
      safetyNoticeWithdrawn: 'Sicherheitshinweis zurückgezogen',
    },
    product: 'Produkt',
    producedFrom: 'Hergestellt ab',
    producedUntil: 'Hergestellt bis einschließlich',
    undatedUnits: 'Ist das Herstelldatum unbekannt, gilt das Produkt als betroffen.',
    instructions: 'Das ist zu tun',
    withdrawal: 'Dieser Hinweis gilt nicht mehr. Grund',
    serialHeadings: {
      safetyNoticePublished: 'Ihre betroffenen Seriennummern',
      safetyNoticeCorrected: 'Weiterhin betroffen',
      safetyNoticeWithdrawn: 'Zu diesen Seriennummern hatten wir Sie informiert',
    },
    unaffectedSerials: 'Nicht mehr betroffen',
    noSerial: 'Ein Produkt ohne Seriennummer',
    closing:
      'Die aktuelle Liste mit Ihren Kunden finden Sie in Fitterly unter „Start“ über die Glocke.',
  },
};

function formatScope(notice, language) {
  const texts = TEXTS[language];
  const boundLines = ['producedFrom', 'producedUntil']
    .filter((field) => notice[field])
    .map((field) => `${texts[field]}: ${formatLongDate(notice[field], language)}`);
  return [
    `${texts.product}: ${formatProductName(notice.product)} (${notice.product.materialNumber})`,
    ...boundLines,
    ...(boundLines.length > 0 ? [texts.undatedUnits] : []),
  ].join('\n');
}

function formatSerialList(heading, serials) {
  return serials.length > 0 ? [[`${heading}:`, ...serials].join('\n')] : [];
}

function createLocalizedMail(type, notice, { serials, unaffectedSerials }, language) {
  const texts = TEXTS[language];
  const contentParagraphs =
    type === 'safetyNoticeWithdrawn'
      ? [`${texts.withdrawal}: ${notice.withdrawalReason}`]
      : [notice.description, `${texts.instructions}:\n${notice.instructions}`];
  return {
    subject: `${texts.subjects[type]}: ${notice.title}`,
    paragraphs: [
      formatScope(notice, language),
      ...contentParagraphs,
      ...formatSerialList(
        texts.serialHeadings[type],
        serials.map((serial) => serial ?? texts.noSerial),
      ),
      ...formatSerialList(texts.unaffectedSerials, unaffectedSerials),
      texts.closing,
    ],
  };
}

/** Names no consumer, because a consumer's erasure does not reach the queued mail of a user. */
export function createNoticeMail(type, notice, serialLists) {
  return {
    en: createLocalizedMail(type, notice, serialLists, 'en'),
    de: createLocalizedMail(type, notice, serialLists, 'de'),
  };
}
