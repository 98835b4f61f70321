import { AREA_PREFIX_LENGTH } from '../../accounts/companies/postcode-area.js';
import { STATUS_BENEFITS, STATUSES } from '../../loyalty/status/status-benefits.js';

// These fragments use the aliases `requests`, `offers` and `companies`.
// $1 is the current time, and $2 is the current year.

export const OFFER_VALIDITY_HOURS = 72;
const OFFERING_PERIOD_DAYS = 30;
const MIN_STATUS = STATUSES.find((status) => STATUS_BENEFITS[status].receivesCustomerRequests);

export const IS_IN_OFFERING_PERIOD = `
  coalesce(requests.reopened_at, requests.created_at)
    > $1::timestamptz - interval '${OFFERING_PERIOD_DAYS} days'`;

export const IS_COMPANY_IN_AREA = `
  companies.country = requests.country
  AND left(companies.postcode, ${AREA_PREFIX_LENGTH}) = left(requests.postcode, ${AREA_PREFIX_LENGTH})`;

export const IS_COMPANY_ELIGIBLE = `(
  companies.closed_at IS NULL
  AND companies.verified_at IS NOT NULL
  AND companies.suspended_at IS NULL
  AND ${IS_COMPANY_IN_AREA}
  AND get_company_status(companies, $2) >= '${MIN_STATUS}'
)`;

export const REQUEST_STATE = `
  CASE
    WHEN requests.accepted_at IS NOT NULL THEN 'accepted'
    WHEN requests.withdrawn_at IS NOT NULL THEN 'withdrawn'
    ELSE (
      SELECT CASE
        WHEN count(*) = 0 AND ${IS_IN_OFFERING_PERIOD} THEN 'open'
        WHEN bool_or(declined_at IS NULL AND expires_at > $1) THEN 'offered'
        WHEN bool_and(declined_at IS NOT NULL) THEN 'declined'
        ELSE 'expired'
      END
      FROM customer_request_offers WHERE request_id = requests.id AND revoked_at IS NULL
    )
  END`;

/** Names whatever ended the offer first. An `ineligible` offer resumes if eligibility returns. */
export const OFFER_STATE = `
  CASE
    WHEN requests.assigned_company_id = offers.company_id THEN 'accepted'
    WHEN offers.declined_at IS NOT NULL THEN 'declined'
    WHEN offers.revoked_at IS NOT NULL THEN 'revoked'
    WHEN offers.expires_at <= coalesce(requests.accepted_at, requests.withdrawn_at, $1)
      THEN 'expired'
    WHEN requests.accepted_at IS NOT NULL THEN 'taken'
    WHEN requests.withdrawn_at IS NOT NULL THEN 'withdrawn'
    WHEN ${IS_COMPANY_ELIGIBLE} THEN 'offered'
    ELSE 'ineligible'
  END`;

export const FROM_OFFERS = `
  FROM customer_request_offers AS offers
  JOIN customer_requests AS requests ON requests.id = offers.request_id
  JOIN companies ON companies.id = offers.company_id`;
