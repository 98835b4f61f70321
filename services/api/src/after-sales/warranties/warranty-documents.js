import { formatProductName } from '../../catalog/products/product-name.js';
import { formatLongDate } from '../../infrastructure/common/format-date.js';
import { formatPhoneNumber } from '../../infrastructure/contact-details/phone-number.js';

const TEXTS = {
  en: {
    title: 'Warranty certificate',
    fileName: 'warranty-certificate',
    introduction: 'Issued to',
    labels: {
      product: 'Product',
      materialNumber: 'Material number',
      serial: 'Serial number',
      installDate: 'Installed on',
      installer: 'Installed by',
      issueDate: 'Issued on',
      guarantor: 'Guarantor',
    },
    termsTitle: 'Warranty terms',
    formatYears: (count) => (count === 1 ? '1 year' : `${count} years`),
    formatGreeting: (name) => `Dear ${name},`,
    formatStatement: (years) =>
      `The manufacturer’s warranty on the following product has been extended by ${years}.`,
    formatPluralStatement: (years) =>
      `The manufacturer’s warranty on the following products has been extended by ${years}.`,
    formatContact: (name, phone) => `If you have questions, please call ${name} on ${phone}.`,
    confirmationSubject: 'Your warranty has been extended',
    attachmentNote: 'Your certificate is attached. Please keep it with your invoice.',
    pluralAttachmentNote: 'Your certificates are attached. Please keep them with your invoice.',
    cancellationSubject: 'Your warranty extension has been cancelled',
    cancellationNote:
      'The warranty extension for the following product has been cancelled, and its certificate is no longer valid. Your standard warranty is not affected.',
  },
  de: {
    title: 'Garantieurkunde',
    fileName: 'Garantieurkunde',
    introduction: 'Ausgestellt für',
    labels: {
      product: 'Produkt',
      materialNumber: 'Materialnummer',
      serial: 'Seriennummer',
      installDate: 'Eingebaut am',
      installer: 'Fachbetrieb',
      issueDate: 'Ausgestellt am',
      guarantor: 'Garantiegeber',
    },
    termsTitle: 'Garantiebedingungen',
    formatYears: (count) => (count === 1 ? '1 Jahr' : `${count} Jahre`),
    formatGreeting: (name) => `Guten Tag ${name},`,
    formatStatement: (years) =>
      `Ihre Herstellergarantie für das folgende Produkt wurde um ${years} verlängert.`,
    formatPluralStatement: (years) =>
      `Ihre Herstellergarantie für die folgenden Produkte wurde um ${years} verlängert.`,
    formatContact: (name, phone) => `Bei Fragen erreichen Sie ${name} unter ${phone}.`,
    confirmationSubject: 'Ihre Garantie wurde verlängert',
    attachmentNote:
      'Ihre Garantieurkunde finden Sie im Anhang. Bitte bewahren Sie sie mit Ihrer Rechnung auf.',
    pluralAttachmentNote:
      'Ihre Garantieurkunden finden Sie im Anhang. Bitte bewahren Sie sie mit Ihrer Rechnung auf.',
    cancellationSubject: 'Ihre Garantieverlängerung wurde storniert',
    cancellationNote:
      'Ihre Garantieverlängerung für das folgende Produkt wurde storniert. Die Urkunde ist nicht mehr gültig. Ihre reguläre Garantie bleibt bestehen.',
  },
};

function listFacts({ product, serial, installDate, language }, company) {
  const values = {
    product: formatProductName(product),
    materialNumber: product.materialNumber,
    serial,
    installDate: formatLongDate(installDate, language),
    installer: `${company.name}, ${company.city}`,
  };
  const { labels } = TEXTS[language];
  return Object.entries(values).map(([name, value]) => ({ label: labels[name], value }));
}

function formatFacts(warranty, company) {
  return listFacts(warranty, company)
    .map(({ label, value }) => `${label}: ${value}`)
    .join('\n');
}

/** All `warranties` have the same consumer and language. */
function createConsumerMail(warranties, company, { subject, opening, notes = [] }) {
  const [{ consumerName, consumerEmail, language }] = warranties;
  const texts = TEXTS[language];
  return {
    recipient: consumerEmail,
    language,
    subject,
    paragraphs: [
      texts.formatGreeting(consumerName),
      opening,
      ...warranties.map((warranty) => formatFacts(warranty, company)),
      ...notes,
      texts.formatContact(company.name, formatPhoneNumber(company.phone)),
    ],
  };
}

/** Staff may or may not begin `guarantorAddress` with the manufacturer's name. */
function formatGuarantor({ manufacturerName, guarantorAddress }) {
  const address = guarantorAddress?.replace(/,?\s*\n\s*/g, ', ');
  if (!address) {
    return manufacturerName;
  }
  return address.includes(manufacturerName) ? address : `${manufacturerName}, ${address}`;
}

/** Returns the argument of `renderCertificatePdf`. `issueDate` is `YYYY-MM-DD`. */
export function createCertificateContent(warranty, company, settings, issueDate) {
  const { language, consumerName, extraYears, grantedAt } = warranty;
  const texts = TEXTS[language];
  return {
    language,
    manufacturerName: settings.manufacturerName,
    issuedAt: grantedAt,
    title: texts.title,
    introduction: texts.introduction,
    holderName: consumerName,
    statement: texts.formatStatement(texts.formatYears(extraYears)),
    facts: [
      ...listFacts(warranty, company),
      { label: texts.labels.guarantor, value: formatGuarantor(settings) },
      { label: texts.labels.issueDate, value: formatLongDate(issueDate, language) },
    ],
    appendix: settings.warrantyTerms && { title: texts.termsTitle, text: settings.warrantyTerms },
  };
}

/** `certificatePdfs` holds one `Buffer` for each of `warranties`. */
export function createConfirmationMail(warranties, company, certificatePdfs) {
  const [{ language, extraYears }] = warranties;
  const texts = TEXTS[language];
  const isPlural = warranties.length > 1;
  const years = texts.formatYears(extraYears);
  const mail = createConsumerMail(warranties, company, {
    subject: texts.confirmationSubject,
    opening: isPlural ? texts.formatPluralStatement(years) : texts.formatStatement(years),
    notes: [isPlural ? texts.pluralAttachmentNote : texts.attachmentNote],
  });
  const attachments = warranties.map(({ serial }, index) => ({
    filename: isPlural
      ? `${texts.fileName}-${serial.replace(/\W/g, '_')}.pdf`
      : `${texts.fileName}.pdf`,
    contentType: 'application/pdf',
    content: certificatePdfs[index].toString('base64'),
  }));
  return { ...mail, attachments };
}

export function createCancellationMail(warranty, company) {
  const texts = TEXTS[warranty.language];
  return createConsumerMail([warranty], company, {
    subject: texts.cancellationSubject,
    opening: texts.cancellationNote,
  });
}
