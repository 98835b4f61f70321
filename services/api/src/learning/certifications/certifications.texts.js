import { formatLongDate } from '../../infrastructure/common/format-date.js';

export function createCertificateContent(certification, manufacturerName) {
  const { userLanguage: language, productLine, number, approvalDate, validUntil } = certification;
  const { labels, ...texts } = {
    en: {
      title: 'Installer certificate',
      introduction: 'This certifies that',
      statement: `has met the requirements of ${manufacturerName} for installing and servicing the following product line.`,
      labels: {
        productLine: 'Product line',
        approvalDate: 'Issued on',
        validUntil: 'Valid until',
        number: 'Certificate number',
      },
    },
    de: {
      title: 'Zertifikat',
      introduction: 'Hiermit wird bescheinigt, dass',
      statement: `die Anforderungen von ${manufacturerName} für Montage und Wartung der folgenden Produktlinie erfüllt.`,
      labels: {
        productLine: 'Produktlinie',
        approvalDate: 'Ausgestellt am',
        validUntil: 'Gültig bis',
        number: 'Zertifikatsnummer',
      },
    },
  }[language];

  return {
    ...texts,
    language,
    manufacturerName,
    holderName: certification.userName,
    issuedAt: certification.decidedAt,
    facts: [
      { label: labels.productLine, value: productLine },
      { label: labels.approvalDate, value: formatLongDate(approvalDate, language) },
      { label: labels.validUntil, value: formatLongDate(validUntil, language) },
      { label: labels.number, value: String(number) },
    ],
  };
}

export function createApprovalMail({ userName, productLine, number, validUntil }, pdf) {
  const attachment = { contentType: 'application/pdf', content: pdf.toString('base64') };
  return {
    en: {
      subject: `You are certified for ${productLine}`,
      paragraphs: [
        `Hello ${userName},`,
        `Congratulations! You are certified for “${productLine}” until ${formatLongDate(validUntil, 'en')}.`,
        'Your certificate is attached. You also find it in Fitterly under Program, then Certifications.',
      ],
      attachments: [{ ...attachment, filename: `Certificate-${number}.pdf` }],
    },
    de: {
      subject: `Sie sind für ${productLine} zertifiziert`,
      paragraphs: [
        `Guten Tag ${userName},`,
        `herzlichen Glückwunsch! Sie sind bis zum ${formatLongDate(validUntil, 'de')} für „${productLine}“ zertifiziert.`,
        'Ihr Zertifikat finden Sie im Anhang und in Fitterly unter „Programm“ und „Zertifizierungen“.',
      ],
      attachments: [{ ...attachment, filename: `Zertifikat-${number}.pdf` }],
    },
  };
}

export function createRejectionMail({ userName, productLine }, reason) {
  return {
    en: {
      subject: `Your application for ${productLine}`,
      paragraphs: [
        `Hello ${userName},`,
        `We could not approve your certification for “${productLine}”:`,
        reason,
        'You can apply again in Fitterly under Program, then Certifications.',
      ],
    },
    de: {
      subject: `Ihr Antrag für ${productLine}`,
      paragraphs: [
        `Guten Tag ${userName},`,
        `leider konnten wir Ihre Zertifizierung für „${productLine}“ nicht erteilen:`,
        reason,
        'Einen neuen Antrag stellen Sie in Fitterly unter „Programm“ und „Zertifizierungen“.',
      ],
    },
  };
}
