import { ticketTargets } from './ticketTargets';

export const NOTIFICATION_TARGETS = { ...ticketTargets };
