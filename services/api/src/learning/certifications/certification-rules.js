import { addYears, formatISO, parseISO, subDays } from 'date-fns';
import { ConflictError } from '../../infrastructure/common/errors.js';

const VALIDITY_YEARS = 2;
export const RENEWAL_PERIOD_DAYS = 90;

// Dates are `YYYY-MM-DD` strings, which compare chronologically.
const DATE_ONLY = { representation: 'date' };

/** Returns the last valid day of a certification that is approved on `approvalDate`. */
export function getValidUntil(approvalDate) {
  return formatISO(addYears(parseISO(approvalDate), VALIDITY_YEARS), DATE_ONLY);
}

function getRenewableFrom(validUntil) {
  return formatISO(subDays(parseISO(validUntil), RENEWAL_PERIOD_DAYS), DATE_ONLY);
}

/**
 * Summarizes one user's `certifications` for one product line, which are sorted newest first.
 * `current` is the valid certification, or else the latest. `renewal` is a later application.
 */
export function summarizeCertifications(certifications, currentDate) {
  const [latest] = certifications;
  const valid = certifications.find(({ state }) => state === 'approved');
  const renewableFrom = valid ? getRenewableFrom(valid.validUntil) : null;
  const isPending = latest?.state === 'applied';

  return {
    current: valid ?? latest ?? null,
    renewal: valid && valid !== latest ? latest : null,
    renewableFrom,
    isPending,
    canApply: !isPending && (!valid || renewableFrom <= currentDate),
  };
}

export function assertApplicationAllowed({ isPending, canApply, renewableFrom, quiz }) {
  if (isPending) {
    throw new ConflictError(
      'CERTIFICATION_ALREADY_APPLIED',
      'An application for this productLine is waiting for a decision',
    );
  }
  if (!canApply) {
    throw new ConflictError(
      'CERTIFICATION_STILL_VALID',
      `The certification cannot be renewed before renewableFrom ${renewableFrom}`,
      { renewableFrom },
    );
  }
  if (quiz && !quiz.passed) {
    throw new ConflictError('QUIZ_REQUIRED', `This productLine needs a pass of quizId ${quiz.id}`, {
      quizId: quiz.id,
    });
  }
}
