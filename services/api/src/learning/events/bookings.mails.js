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
    },
    eventChanged: {
      subject: 'Training changed',
      introduction:
        'The time, place or joining link has changed. You keep your seat, and the attachment updates your calendar.',
    },
    eventCancelled: {
      subject: 'Training cancelled',
      introduction: 'We are sorry, this training will not take place.',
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
    },
    eventChanged: {
      subject: 'Schulung geändert',
      introduction:
        'Zeit, Ort oder Teilnahmelink haben sich geändert. Ihr Platz bleibt gebucht, und der Anhang aktualisiert Ihren Kalender.',
    },
    eventCancelled: {
      subject: 'Schulung abgesagt',
      introduction: 'Diese Schulung findet leider nicht statt.',
    },
  },
};

/** Returns `{subject, paragraphs, attachments}` in the participant's language. */
export function createBookingMail({ type, event, booking, calendarFile, currentTime, timeZone }) {
  const { locale, fileName, labels, [type]: text } = TEXTS[booking.userLanguage];
  const isBooked = booking.state === 'booked';
  const isCancellable = isBooked && currentTime <= new Date(booking.cancellationDeadline);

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
    [labels.joiningUrl, isBooked && event.joiningUrl],
    [labels.deadline, isCancellable && formatTime(booking.cancellationDeadline)],
  ]
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`);

  return {
    subject: `${text.subject}: ${event.title}`,
    paragraphs: [text.introduction, event.cancellationReason, details.join('\n')].filter(Boolean),
    attachments: [{ filename: fileName, ...calendarFile }],
  };
}
