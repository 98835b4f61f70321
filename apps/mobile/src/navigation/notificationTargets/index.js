import { companyTargets } from './companyTargets';
import { loyaltyTargets } from './loyaltyTargets';
import { ticketTargets } from './ticketTargets';

export const NOTIFICATION_TARGETS = { ...companyTargets, ...loyaltyTargets, ...ticketTargets };
