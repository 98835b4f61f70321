const EVENT_DETAIL = { routeName: 'EventDetail', subjectParam: 'eventId' };

export const eventTargets = {
  bookingConfirmed: { icon: 'calendar-outline', ...EVENT_DETAIL },
  bookingCancelled: { icon: 'close-circle-outline', ...EVENT_DETAIL },
  eventChanged: { icon: 'time-outline', ...EVENT_DETAIL },
  eventCancelled: { icon: 'close-circle-outline', ...EVENT_DETAIL },
  attendanceRecorded: { icon: 'school-outline', routeName: 'PointsHistory' },
};
