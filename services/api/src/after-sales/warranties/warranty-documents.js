import { formatLongDate } from '../../infrastructure/common/format-date.js';
import { formatPhoneNumber } from '../../infrastructure/contact-details/phone-number.js';

const TEXTS = {
  en: {
    title: 'Warranty certificate',
    fileName: 'warranty-certificate.pdf',
    introduction: 'Issued to',
    labels: {
      product: 'Product',
      materialNumber: 'Material number',
      serial: 'Serial number',
      installDate: 'Installed on',
      installer: 'Installed by',
      issueDate: 'Issued on',
    },
    formatYears: (count) => (count === 1 ? '1 year' : `${count} years`),
    formatGreeting: (name) => `Dear ${name},`,
    formatStatement: (years) =>
      `The manufacturer’s warranty on the following product has been extended by ${years}.`,
    formatContact: (name, phone) => `If you have questions, please call ${name} on ${phone}.`,
    confirmationSubject: 'Your warranty has been extended',
    attachmentNote: 'Your certificate is attached. Please keep it with your invoice.',
    cancellationSubject: 'Your warranty extension has been cancelled',
    cancellationNote:
      'The warranty extension for the following product has been cancelled, and its certificate is no longer valid. Your standard warranty is not affected.',
  },
  de: {
    title: 'Garantieurkunde',
    fileName: 'Garantieurkunde.pdf',
    introduction: 'Ausgestellt für',
    labels: {
      product: 'Produkt',
      materialNumber: 'Materialnummer',
      serial: 'Seriennummer',
      installDate: 'Eingebaut am',
      installer: 'Fachbetrieb',
      issueDate: 'Ausgestellt am',
    },
    formatYears: (count) => (count === 1 ? '1 Jahr' : `${count} Jahre`),
    formatGreeting: (name) => `Guten Tag ${name},`,
    formatStatement: (years) =>
      `Ihre Herstellergarantie für das folgende Produkt wurde um ${years} verlängert.`,
    formatContact: (name, phone) => `Bei Fragen erreichen Sie ${name} unter ${phone}.`,
    confirmationSubject: 'Ihre Garantie wurde verlängert',
    attachmentNote:
      'Ihre Garantieurkunde finden Sie im Anhang. Bitte bewahren Sie sie mit Ihrer Rechnung auf.',
    cancellationSubject: 'Ihre Garantieverlängerung wurde storniert',
    cancellationNote:
      'Ihre Garantieverlängerung für das folgende Produkt wurde storniert. Die Urkunde ist nicht mehr gültig. Ihre reguläre Garantie bleibt bestehen.',
  },
};

function listFacts({ product, serial, installDate, language }, company, texts) {
  const values = {
    product: product.name,
    materialNumber: product.materialNumber,
    serial,
    installDate: formatLongDate(installDate, language),
    installer: `${company.name}, ${company.city}`,
  };
  return Object.entries(values).map(([name, value]) => ({ label: texts.labels[name], value }));
}

function createConsumerMail(warranty, company, { subject, opening, notes = [] }) {
  const texts = TEXTS[warranty.language];
  const facts = listFacts(warranty, company, texts);
  return {
    recipient: warranty.consumerEmail,
    language: warranty.language,
    subject,
    paragraphs: [
      texts.formatGreeting(warranty.consumerName),
      opening,
      facts.map(({ label, value }) => `${label}: ${value}`).join('\n'),
      ...notes,
      texts.formatContact(company.name, formatPhoneNumber(company.phone)),
    ],
  };
}

function formatStatement({ extraYears }, texts) {
  return texts.formatStatement(texts.formatYears(extraYears));
}

/** Returns the texts for `renderCertificatePdf`. `issueDate` is `YYYY-MM-DD`. */
export function createCertificateContent(warranty, company, issueDate) {
  const texts = TEXTS[warranty.language];
  return {
    language: warranty.language,
    title: texts.title,
    introduction: texts.introduction,
    holderName: warranty.consumerName,
    statement: formatStatement(warranty, texts),
    facts: [
      ...listFacts(warranty, company, texts),
      { label: texts.labels.issueDate, value: formatLongDate(issueDate, warranty.language) },
    ],
  };
}

export function createConfirmationMail(warranty, company, certificatePdf) {
  const texts = TEXTS[warranty.language];
  const mail = createConsumerMail(warranty, company, {
    subject: texts.confirmationSubject,
    opening: formatStatement(warranty, texts),
    notes: [texts.attachmentNote],
  });
  const attachment = {
    filename: texts.fileName,
    contentType: 'application/pdf',
    content: certificatePdf.toString('base64'),
  };
  return { ...mail, attachments: [attachment] };
}

export function createCancellationMail(warranty, company) {
  const texts = TEXTS[warranty.language];
  return createConsumerMail(warranty, company, {
    subject: texts.cancellationSubject,
    opening: texts.cancellationNote,
  });
}
