import { OFFER_VALIDITY_HOURS } from './customer-requests.sql.js';

/** Takes no description, because a consumer can write contact details into it. */
export function createOfferMail(postcode) {
  return {
    en: {
      subject: `New customer request in ${postcode}`,
      paragraphs: [
        `A customer in postcode ${postcode} is looking for an installer.`,
        `The offer is valid for ${OFFER_VALIDITY_HOURS} hours. The first company to accept gets the contact details.`,
        'To see the job, open Fitterly and go to Program, then Customer requests.',
      ],
    },
    de: {
      subject: `Neue Kundenanfrage in ${postcode}`,
      paragraphs: [
        `Im Postleitzahlgebiet ${postcode} wird ein Fachbetrieb gesucht.`,
        `Das Angebot gilt ${OFFER_VALIDITY_HOURS} Stunden. Der Betrieb, der zuerst annimmt, erhält die Kontaktdaten.`,
        'Den Auftrag finden Sie in Fitterly unter „Programm“ und „Kundenanfragen“.',
      ],
    },
  };
}
