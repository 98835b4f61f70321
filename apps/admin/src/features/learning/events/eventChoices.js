export const MODE_CHOICES = [
  { id: 'onsite', name: 'On site' },
  { id: 'online', name: 'Online' },
];

export const EVENT_STATE_CHOICES = [
  { id: 'upcoming', name: 'Upcoming', tone: 'primary' },
  { id: 'attendanceMissing', name: 'Attendance missing', tone: 'warning' },
  { id: 'completed', name: 'Completed', tone: 'neutral' },
  { id: 'cancelled', name: 'Cancelled', tone: 'danger' },
];

export const BOOKING_STATE_CHOICES = [
  { id: 'booked', name: 'Booked', tone: 'primary' },
  { id: 'attended', name: 'Attended', tone: 'success' },
  { id: 'noShow', name: 'No-show', tone: 'warning' },
  { id: 'cancelled', name: 'Cancelled', tone: 'neutral' },
];
