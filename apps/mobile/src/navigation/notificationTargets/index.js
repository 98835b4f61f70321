import { certificationTargets } from './certificationTargets';
import { companyTargets } from './companyTargets';
import { customerRequestTargets } from './customerRequestTargets';
import { loyaltyTargets } from './loyaltyTargets';
import { ticketTargets } from './ticketTargets';
import { warrantyTargets } from './warrantyTargets';

export const NOTIFICATION_TARGETS = {
  ...certificationTargets,
  ...companyTargets,
  ...customerRequestTargets,
  ...loyaltyTargets,
  ...ticketTargets,
  ...warrantyTargets,
};
