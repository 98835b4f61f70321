const TEXTS = {
  en: {
    locale: 'en-GB',
    fileName: 'training.ics',
    labels: {
      start: 'Start',
      end: 'End',
      location: 'Place',
      joiningUrl: 'Joining link',
      deadline: 'Cancellation in the app until',
    },
    bookingConfirmed: {
      subject: 'Booking confirmed',
      introduction: 'Your seat is booked. Open the attachment to add the date to your calendar.',
    },
    bookingCancelled: {
      subject: 'Booking cancelled',
      introduction: 'Your booking has been cancelled.',
      bookerIntroduction: 'A seat that you booked for your team has been cancelled.',
    },
    eventChanged: {
      subject: 'Training changed',
      introduction:
        'The time, place or joining link has changed. You keep your seat, and the attachment updates your calendar.',
      bookerIntroduction:
        'The time, place or joining link has changed. The seats that you booked for your team are kept.',
    },
    eventCancelled: {
      subject: 'Training cancelled',
      introduction: 'We are sorry, this training will not take place.',
      bookerIntroduction:
        'We are sorry, this training, which you booked for your team, will not take place.',
    },
  },
  de: {
    locale: 'de-DE',
    fileName: 'Schulung.ics',
    labels: {
      start: 'Beginn',
      end: 'Ende',
      location: 'Ort',
      joiningUrl: 'Teilnahmelink',
      deadline: 'Stornierung in der App bis',
    },
    bookingConfirmed: {
      subject: 'Buchung bestätigt',
      introduction:
        'Ihr Platz ist gebucht. Mit dem Anhang übernehmen Sie den Termin in Ihren Kalender.',
    },
    bookingCancelled: {
      subject: 'Buchung storniert',
      introduction: 'Ihre Buchung wurde storniert.',
      bookerIntroduction: 'Ein Platz, den Sie für Ihr Team gebucht haben, wurde storniert.',
    },
    eventChanged: {
      subject: 'Schulung geändert',
      introduction:
        'Zeit, Ort oder Teilnahmelink haben sich geändert. Ihr Platz bleibt gebucht, und der Anhang aktualisiert Ihren Kalender.',
      bookerIntroduction:
        'Zeit, Ort oder Teilnahmelink haben sich geändert. Die Plätze Ihres Teams bleiben gebucht.',
    },
    eventCancelled: {
      subject: 'Schulung abgesagt',
      introduction: 'Diese Schulung findet leider nicht statt.',
      bookerIntroduction:
        'Diese Schulung, die Sie für Ihr Team gebucht haben, findet leider nicht statt.',
    },
  },
};

/** Returns the mail's `{subject, paragraphs}`, with `joiningUrl` and `deadline` where they are given. */
function createContent({ type, event, language, timeZone, introduction, joiningUrl, deadline }) {
  const { locale, labels, [type]: text } = TEXTS[language];

  function formatTime(timestamp) {
    return new Date(timestamp).toLocaleString(locale, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      timeZoneName: 'short',
      timeZone,
    });
  }

  const details = [
    [labels.start, formatTime(event.startsAt)],
    [labels.end, formatTime(event.endsAt)],
    [labels.location, event.location],
    [labels.joiningUrl, joiningUrl],
    [labels.deadline, deadline && formatTime(deadline)],
  ]
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`);

  return {
    subject: `${text.subject}: ${event.title}`,
    paragraphs: [introduction, event.cancellationReason, details.join('\n')].filter(Boolean),
  };
}

/** Returns `{subject, paragraphs, attachments}` in the participant's language. */
export function createBookingMail({ type, event, booking, calendarFile, currentTime, timeZone }) {
  const { userLanguage: language, cancellationDeadline, state } = booking;
  const { fileName, [type]: text } = TEXTS[language];
  const hasSeat = state !== 'cancelled' && !event.cancelledAt;
  const isCancellable =
    hasSeat && state === 'booked' && currentTime <= new Date(cancellationDeadline);
  const content = createContent({
    type,
    event,
    language,
    timeZone,
    introduction: text.introduction,
    joiningUrl: hasSeat && event.joiningUrl,
    deadline: isCancellable && cancellationDeadline,
  });
  return { ...content, attachments: [{ filename: fileName, ...calendarFile }] };
}

/** Returns, per language, the mail to an owner who booked for a colleague. */
export function createBookerMail(type, event, timeZone) {
  return Object.fromEntries(
    Object.entries(TEXTS).map(([language, { [type]: text }]) => [
      language,
      createContent({ type, event, language, timeZone, introduction: text.bookerIntroduction }),
    ]),
  );
}
