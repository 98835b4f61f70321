const COMMON_STATE_CHOICES = [
  { id: 'offered', name: 'Offered', tone: 'primary' },
  { id: 'accepted', name: 'Accepted', tone: 'success' },
  { id: 'declined', name: 'Declined', tone: 'danger' },
  { id: 'expired', name: 'Expired', tone: 'danger' },
  { id: 'withdrawn', name: 'Withdrawn', tone: 'neutral' },
];

export const REQUEST_STATE_CHOICES = [
  { id: 'open', name: 'Unserved', tone: 'warning' },
  ...COMMON_STATE_CHOICES,
];

export const OFFER_STATE_CHOICES = [
  ...COMMON_STATE_CHOICES,
  { id: 'taken', name: 'Taken by another company', tone: 'neutral' },
  { id: 'revoked', name: 'Taken back', tone: 'neutral' },
  { id: 'ineligible', name: 'No longer eligible', tone: 'neutral' },
];

export const SOURCE_CHOICES = [
  { id: 'website', name: 'Website' },
  { id: 'backOffice', name: 'Back office' },
];
