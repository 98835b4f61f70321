export function createReplyMail(ticketNumber, replyText) {
  return {
    en: {
      subject: `Reply to your ticket #${ticketNumber}`,
      paragraphs: [
        'Our service team has replied to your ticket:',
        replyText,
        'To answer, open Fitterly and go to Account, then My tickets.',
      ],
    },
    de: {
      subject: `Antwort auf Ihre Anfrage Nr. ${ticketNumber}`,
      paragraphs: [
        'Unser Service hat auf Ihre Anfrage geantwortet:',
        replyText,
        'Antworten können Sie in Fitterly unter „Konto“ und „Meine Anfragen“.',
      ],
    },
  };
}
