import { ConflictError } from '../../infrastructure/common/errors.js';
import { statusSchema } from '../../infrastructure/common/schemas.js';

/** In ascending order. */
export const STATUSES = statusSchema.options;

export const STATUS_BENEFITS = Object.freeze({
  Bronze: { warrantyYearlyLimit: 0, warrantyExtraYears: 0, receivesCustomerRequests: false },
  Silver: { warrantyYearlyLimit: 10, warrantyExtraYears: 1, receivesCustomerRequests: false },
  Gold: { warrantyYearlyLimit: 50, warrantyExtraYears: 2, receivesCustomerRequests: true },
});

export function isStatusAtLeast(status, minStatus) {
  return STATUSES.indexOf(status) >= STATUSES.indexOf(minStatus);
}

/** Call it under the company lock, before a warranty grant, a redemption or an accepted offer. */
export function assertNotSuspended({ id, isSuspended }) {
  if (isSuspended) {
    throw new ConflictError('COMPANY_SUSPENDED', `companyId ${id} is suspended`);
  }
}

export function isVerificationPending({ status, isVerified, isSuspended }) {
  return STATUS_BENEFITS[status].receivesCustomerRequests && !isVerified && !isSuspended;
}

/** Returns `STATUS_BENEFITS` as `{type, minStatus}` items, lowest status first. */
export function listBenefits() {
  const benefits = [];
  for (const minStatus of STATUSES) {
    const { warrantyYearlyLimit, warrantyExtraYears, receivesCustomerRequests } =
      STATUS_BENEFITS[minStatus];
    if (warrantyYearlyLimit > 0) {
      benefits.push({
        type: 'warrantyExtensions',
        minStatus,
        yearlyLimit: warrantyYearlyLimit,
        extraYears: warrantyExtraYears,
      });
    }
    if (receivesCustomerRequests) {
      benefits.push({ type: 'customerRequests', minStatus });
    }
  }
  return benefits;
}
