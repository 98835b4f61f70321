export const MEMBERSHIP_CHOICES = [
  { id: false, name: 'Active', tone: 'success' },
  { id: true, name: 'Closed', tone: 'neutral' },
];

export const VERIFICATION_CHOICES = [
  { id: 'verified', name: 'Verified', tone: 'success' },
  { id: 'pending', name: 'Waiting', tone: 'warning' },
  { id: 'unverified', name: 'Not verified', tone: 'neutral' },
  { id: 'suspended', name: 'Suspended', tone: 'danger' },
];

export const ROLE_CHOICES = [
  { id: 'owner', name: 'Owner' },
  { id: 'employee', name: 'Employee' },
];

export const USER_STATE_CHOICES = [
  { id: 'active', name: 'Active', tone: 'success' },
  { id: 'removed', name: 'Removed', tone: 'neutral' },
  { id: 'erasing', name: 'Being erased', tone: 'warning' },
];
