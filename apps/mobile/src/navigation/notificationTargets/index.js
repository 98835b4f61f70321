import { loyaltyTargets } from './loyaltyTargets';
import { ticketTargets } from './ticketTargets';

export const NOTIFICATION_TARGETS = { ...loyaltyTargets, ...ticketTargets };
