export const TICKET_STATUS_CHOICES = [
  { id: 'open', name: 'Open', tone: 'warning' },
  { id: 'answered', name: 'Answered', tone: 'success' },
  { id: 'closed', name: 'Closed', tone: 'neutral' },
];

export const TOPIC_CHOICES = [
  { id: 'product', name: 'Product' },
  { id: 'sparePart', name: 'Spare part' },
  { id: 'installation', name: 'Installation' },
  { id: 'warranty', name: 'Warranty' },
  { id: 'program', name: 'Program' },
  { id: 'other', name: 'Other' },
];
