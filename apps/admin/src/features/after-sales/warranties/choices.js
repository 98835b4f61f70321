export const WARRANTY_STATE_CHOICES = [
  { id: 'granted', name: 'Granted', tone: 'success' },
  { id: 'voided', name: 'Voided', tone: 'neutral' },
];

export const CONFIRMATION_STATE_CHOICES = [
  { id: 'queued', name: 'Being sent', tone: 'neutral' },
  { id: 'delayed', name: 'Not sent yet', tone: 'warning' },
  { id: 'discarded', name: 'Discarded, not delivered', tone: 'danger' },
  { id: 'sent', name: 'Sent', tone: 'success' },
];
