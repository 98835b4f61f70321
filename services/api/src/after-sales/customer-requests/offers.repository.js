import { Injectable } from '@nestjs/common';
import { createVerificationStateSql } from '../../accounts/companies/companies.sql.js';
import { AREA_PREFIX_LENGTH } from '../../accounts/companies/postcode-area.js';
import { NEWEST_FIRST_CURSOR } from '../../infrastructure/common/pagination.js';
import {
  FROM_OFFERS,
  IS_COMPANY_ELIGIBLE,
  IS_COMPANY_IN_AREA,
  IS_IN_OFFERING_PERIOD,
  OFFER_STATE,
  OFFER_VALIDITY_HOURS,
  REQUEST_STATE,
} from './customer-requests.sql.js';

// `assigned` matches only for the accepting company, so no other one can read the contact details.
const SELECT_COMPANY_OFFERS = `
  SELECT requests.id, requests.country, requests.postcode, requests.created_at, offered_at,
    expires_at, ${OFFER_STATE} AS state,
    coalesce(assigned.description, requests.redacted_description) AS description,
    assigned.consumer_contact, assigned.assigned_company_id, assigned.accepted_at
  ${FROM_OFFERS}
  LEFT JOIN customer_requests AS assigned
    ON assigned.id = offers.request_id AND assigned.assigned_company_id = offers.company_id
  WHERE offers.company_id = $3 AND companies.suspended_at IS NULL`;

@Injectable()
export class OffersRepository {
  /**
   * Offers each open or offered request of an area to the eligible companies that have no offer
   * for it yet. Returns `{requestId, companyId, postcode, redactedDescription}` per new offer.
   */
  insertMissingOffers(transaction, { country, postcode }, currentTime, currentYear) {
    return transaction.queryRows(
      `WITH requests AS (
         SELECT id, country, postcode, redacted_description FROM customer_requests AS requests
         WHERE country = $3 AND left(postcode, ${AREA_PREFIX_LENGTH}) = left($4, ${AREA_PREFIX_LENGTH})
           AND ${IS_IN_OFFERING_PERIOD} AND ${REQUEST_STATE} IN ('open', 'offered')
         ORDER BY id FOR SHARE
       ), offers AS (
         INSERT INTO customer_request_offers (request_id, company_id, offered_at, expires_at)
         SELECT requests.id, companies.id, $1, $1 + interval '${OFFER_VALIDITY_HOURS} hours'
         FROM requests JOIN companies ON ${IS_COMPANY_ELIGIBLE}
         ON CONFLICT DO NOTHING RETURNING request_id, company_id
       )
       SELECT request_id, company_id, postcode, redacted_description
       FROM offers JOIN requests ON id = request_id`,
      [currentTime, currentYear, country, postcode],
    );
  }

  findCompanyOffer(executor, companyId, requestId, currentTime, currentYear) {
    return executor.queryRow(`${SELECT_COMPANY_OFFERS} AND offers.request_id = $4`, [
      currentTime,
      currentYear,
      companyId,
      requestId,
    ]);
  }

  /** Open offers sort by their future expiry, and therefore before the accepted requests. */
  listCompanyOffers(executor, companyId, query, currentTime, currentYear) {
    const { state, limit, cursor = NEWEST_FIRST_CURSOR } = query;
    return executor.queryRows(
      `SELECT *, coalesce(accepted_at, expires_at) AS sort_time FROM (
         (${SELECT_COMPANY_OFFERS} AND coalesce($4, 'offered') = 'offered'
            AND expires_at > $1 AND ${OFFER_STATE} = 'offered' AND (expires_at, request_id) < ($5, $6)
          ORDER BY expires_at DESC, request_id DESC LIMIT $7)
         UNION ALL
         (${SELECT_COMPANY_OFFERS} AND coalesce($4, 'accepted') = 'accepted'
            AND assigned.assigned_company_id = $3 AND (assigned.accepted_at, assigned.id) < ($5, $6)
          ORDER BY assigned.accepted_at DESC, assigned.id DESC LIMIT $7)
       ) AS offers
       ORDER BY sort_time DESC, id DESC LIMIT $7`,
      [currentTime, currentYear, companyId, state, cursor.at, cursor.id, limit + 1],
    );
  }

  listRequestOffers(executor, requestId, currentTime, currentYear) {
    return executor.queryRows(
      `SELECT company_id, companies.name AS company_name, closed_at IS NOT NULL AS is_company_closed,
         ${OFFER_STATE} AS state, offered_at, expires_at,
         CASE WHEN assigned_company_id = company_id THEN accepted_at ELSE declined_at END
           AS answered_at
       ${FROM_OFFERS}
       WHERE request_id = $3 ORDER BY offered_at, companies.name, company_id`,
      [currentTime, currentYear, requestId],
    );
  }

  /** Lists the companies that only lack verification for an offer of the request. */
  listPendingCompanies(executor, requestId, currentTime, currentYear) {
    return executor.queryRows(
      `SELECT companies.id, name, vat_id, street, companies.postcode, city, companies.country
       FROM customer_requests AS requests
       JOIN companies ON closed_at IS NULL AND ${IS_COMPANY_IN_AREA}
       WHERE requests.id = $3 AND ${IS_IN_OFFERING_PERIOD} AND ${REQUEST_STATE} IN ('open', 'offered')
         AND ${createVerificationStateSql('$2')} = 'pending'
       ORDER BY name, companies.id`,
      [currentTime, currentYear, requestId],
    );
  }

  /** Revokes the answered offers and deletes the others, so that their companies get a new one. */
  async resetRequestOffers(transaction, requestId, assignedCompanyId, revokedAt) {
    await transaction.executeStatement(
      `UPDATE customer_request_offers SET revoked_at = $3
       WHERE request_id = $1 AND revoked_at IS NULL AND (company_id = $2 OR declined_at IS NOT NULL)`,
      [requestId, assignedCompanyId, revokedAt],
    );
    await transaction.executeStatement(
      'DELETE FROM customer_request_offers WHERE request_id = $1 AND revoked_at IS NULL',
      [requestId],
    );
  }

  markOfferDeclined(transaction, requestId, companyId, declinedAt) {
    return transaction.executeStatement(
      `UPDATE customer_request_offers SET declined_at = $3
       WHERE request_id = $1 AND company_id = $2`,
      [requestId, companyId, declinedAt],
    );
  }

  deletePendingOffers(transaction, companyId, currentTime) {
    return transaction.executeStatement(
      `DELETE FROM customer_request_offers USING customer_requests
       WHERE company_id = $1 AND expires_at > $2 AND declined_at IS NULL AND revoked_at IS NULL
         AND id = request_id AND accepted_at IS NULL AND withdrawn_at IS NULL`,
      [companyId, currentTime],
    );
  }
}
