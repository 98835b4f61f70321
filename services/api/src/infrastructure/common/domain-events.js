import { Injectable } from '@nestjs/common';

export const DomainEvent = Object.freeze({
  /** `{companyId, userIds, reason}`, with the reason `userRemoved` or `companyClosed`. */
  USERS_DEACTIVATED: 'usersDeactivated',
  /** `{companyId}`; follows `USERS_DEACTIVATED`. */
  COMPANY_CLOSED: 'companyClosed',
  /** `{companyId, previousStatus, status}` */
  COMPANY_STATUS_CHANGED: 'companyStatusChanged',
  /** `{companyId}`: staff have verified the company. */
  COMPANY_VERIFIED: 'companyVerified',
  /** `{companyId}`: the company has lost its benefits and the contacts of its customer requests. */
  COMPANY_SUSPENDED: 'companySuspended',
  /** `{companyId}`: staff have ended the suspension. */
  COMPANY_REINSTATED: 'companyReinstated',
  /** `{requestId, companyId}`: staff have unassigned the company that had accepted the request. */
  CUSTOMER_REQUEST_REOPENED: 'customerRequestReopened',
  /** `{companyId}`: the company has extended a warranty or saved an installation record. */
  SERIAL_INSTALLED: 'serialInstalled',
  /** Ends every write to the catalog, while its lock is still held. */
  CATALOG_CHANGED: 'catalogChanged',
  /** `{urls}`: a product, spare part or part picture was deleted, and had these stored files. */
  CATALOG_FILES_RELEASED: 'catalogFilesReleased',
  /** The product or the production date of existing serials has changed. */
  SERIALS_UPDATED: 'serialsUpdated',
  /** `{noticeId}`: a safety notice was published, corrected or withdrawn. */
  SAFETY_NOTICE_ISSUED: 'safetyNoticeIssued',
  /**
   * `{userId, email, requestedAt, companyIds, mentionPattern}`; precedes the deletion of the `users`
   * row, which cascades. With SQL's `~*`, `mentionPattern` finds a text that names the user.
   */
  USER_ERASING: 'userErasing',
  /** `{email}`. A handler returns what it has erased as counts, such as `{projectCount: 2}`. */
  CONSUMER_ERASING: 'consumerErasing',
  /** `{warranties}`: the extensions that `CONSUMER_ERASING` has matched. Handlers return counts. */
  WARRANTY_CONSUMER_ERASED: 'warrantyConsumerErased',
  /** `{mailId}`: SMTP has accepted a queued mail. */
  MAIL_DELIVERED: 'mailDelivered',
});

/** Lets a feature react to another feature's change, in the transaction of that change. */
@Injectable()
export class DomainEvents {
  handlersByEvent = new Map(Object.values(DomainEvent).map((eventName) => [eventName, []]));

  subscribeToEvent(eventName, handler) {
    this.handlersByEvent.get(eventName).push(handler);
  }

  /** Returns the result of each handler. */
  async publishEvent(transaction, eventName, payload) {
    const results = [];
    for (const handler of this.handlersByEvent.get(eventName)) {
      results.push(await handler(transaction, payload));
    }
    return results;
  }
}
