export const STAFF_ROLE_CHOICES = [
  { id: 'administrator', name: 'Administrator', description: 'everything' },
  { id: 'service', name: 'Service', description: 'operations and companies' },
  { id: 'editor', name: 'Editor', description: 'catalog and publishing, without personal data' },
];
