export const STATE_CHOICES = [
  { id: 'applied', name: 'Applied', tone: 'warning' },
  { id: 'approved', name: 'Approved', tone: 'success' },
  { id: 'rejected', name: 'Rejected', tone: 'danger' },
  { id: 'expired', name: 'Expired', tone: 'neutral' },
];
