import { certificationTargets } from './certificationTargets';
import { companyTargets } from './companyTargets';
import { customerRequestTargets } from './customerRequestTargets';
import { eventTargets } from './eventTargets';
import { installationRecordTargets } from './installationRecordTargets';
import { loyaltyTargets } from './loyaltyTargets';
import { safetyNoticeTargets } from './safetyNoticeTargets';
import { ticketTargets } from './ticketTargets';
import { warrantyTargets } from './warrantyTargets';

export const NOTIFICATION_TARGETS = {
  ...certificationTargets,
  ...companyTargets,
  ...customerRequestTargets,
  ...eventTargets,
  ...installationRecordTargets,
  ...loyaltyTargets,
  ...safetyNoticeTargets,
  ...ticketTargets,
  ...warrantyTargets,
};
