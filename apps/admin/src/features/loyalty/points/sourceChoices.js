export const SOURCE_CHOICES = [
  { id: 'scan', name: 'Scan', tone: 'success' },
  { id: 'quiz', name: 'Quiz', tone: 'success' },
  { id: 'survey', name: 'Survey', tone: 'success' },
  { id: 'event', name: 'Training', tone: 'success' },
  { id: 'redemption', name: 'Redemption', tone: 'neutral' },
  { id: 'refund', name: 'Refund', tone: 'neutral' },
  { id: 'adjustment', name: 'Adjustment', tone: 'warning' },
];
