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
    newSerials: 'Your affected serial numbers',
    earlierSerials: 'We notified you earlier about these serial numbers',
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
    newSerials: 'Ihre betroffenen Seriennummern',
    earlierSerials: 'Zu diesen Seriennummern hatten wir Sie informiert',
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
    `${texts.product}: ${notice.productName} (${notice.materialNumber})`,
    ...boundLines,
    ...(boundLines.length > 0 ? [texts.undatedUnits] : []),
  ].join('\n');
}

function createLocalizedMail(type, notice, serials, language) {
  const texts = TEXTS[language];
  const contentParagraphs =
    type === 'safetyNoticeWithdrawn'
      ? [`${texts.withdrawal}: ${notice.withdrawalReason}`]
      : [notice.description, `${texts.instructions}:\n${notice.instructions}`];
  const serialsHeading = type === 'safetyNoticePublished' ? texts.newSerials : texts.earlierSerials;
  return {
    subject: `${texts.subjects[type]}: ${notice.title}`,
    paragraphs: [
      formatScope(notice, language),
      ...contentParagraphs,
      [`${serialsHeading}:`, ...serials].join('\n'),
      texts.closing,
    ],
  };
}

/** Names no consumer, because a consumer's erasure does not reach the queued mail of a user. */
export function createNoticeMail(type, notice, serials) {
  return {
    en: createLocalizedMail(type, notice, serials, 'en'),
    de: createLocalizedMail(type, notice, serials, 'de'),
  };
}
