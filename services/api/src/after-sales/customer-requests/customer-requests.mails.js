import { OFFER_VALIDITY_HOURS } from './customer-requests.sql.js';

export function createOfferMail(postcode, redactedDescription) {
  return {
    en: {
      subject: `New customer request in ${postcode}`,
      paragraphs: [
        `A customer in postcode ${postcode} is looking for an installer:`,
        `“${redactedDescription}”`,
        `The offer is valid for ${OFFER_VALIDITY_HOURS} hours. The first company to accept gets the contact details.`,
        'To accept or decline, open Fitterly. The request is on Home.',
      ],
    },
    de: {
      subject: `Neue Kundenanfrage in ${postcode}`,
      paragraphs: [
        `Im Postleitzahlgebiet ${postcode} wird ein Fachbetrieb gesucht:`,
        `„${redactedDescription}“`,
        `Das Angebot gilt ${OFFER_VALIDITY_HOURS} Stunden. Der Betrieb, der zuerst annimmt, erhält die Kontaktdaten.`,
        'Öffnen Sie Fitterly, um anzunehmen oder abzulehnen. Sie finden die Anfrage unter „Start“.',
      ],
    },
  };
}
