import { certificationTargets } from './certificationTargets';
import { companyTargets } from './companyTargets';
import { customerRequestTargets } from './customerRequestTargets';
import { eventTargets } from './eventTargets';
import { loyaltyTargets } from './loyaltyTargets';
import { ticketTargets } from './ticketTargets';
import { warrantyTargets } from './warrantyTargets';

export const NOTIFICATION_TARGETS = {
  ...certificationTargets,
  ...companyTargets,
  ...customerRequestTargets,
  ...eventTargets,
  ...loyaltyTargets,
  ...ticketTargets,
  ...warrantyTargets,
};
