import { Injectable } from '@nestjs/common';

/**
 * Clears the consumer of each project that meets `condition`, and keeps its records. `note` is
 * free text, and can hold the consumer's details too. Returns a `{recordCount}` per project.
 */
function clearConsumers(executor, condition, values) {
  return executor.queryRows(
    `UPDATE projects project SET consumer_name = NULL, consumer_email = NULL, address = NULL,
       note = NULL, customer_request_id = NULL
     WHERE consumer_name IS NOT NULL AND (${condition})
     RETURNING (SELECT count(*) FROM installation_records WHERE project_id = project.id)
       AS record_count`,
    values,
  );
}

@Injectable()
export class ProjectErasureRepository {
  clearProject(executor, projectId) {
    return clearConsumers(executor, 'id = $1', [projectId]);
  }

  /**
   * Also covers a contact that was copied from a request of `email` and then edited. The same
   * erasure may already have deleted that request.
   */
  clearConsumerProjects(transaction, email) {
    return clearConsumers(
      transaction,
      `consumer_email = $1 OR (customer_request_id IS NOT NULL AND NOT EXISTS (
         SELECT FROM customer_requests request
         WHERE request.id = customer_request_id AND consumer_contact ->> 'email' <> $1
       ))`,
      [email],
    );
  }

  /**
   * The warranty form names no project, and two consumers can have a record of one serial. A
   * project with the serial is the extension's if two of these hold: it has the same name, it has
   * no e-mail address of its own, and no other project has the serial.
   */
  clearWarrantyFormProjects(transaction, { companyId, serial, consumerName }) {
    const selectProjectIds =
      'SELECT project_id FROM installation_records WHERE company_id = $1 AND serial = $2';
    return clearConsumers(
      transaction,
      `id IN (${selectProjectIds})
       AND (lower(consumer_name) = lower($3))::integer + (consumer_email IS NULL)::integer
         + (id = ALL (${selectProjectIds}))::integer >= 2`,
      [companyId, serial, consumerName],
    );
  }

  clearRequestProjects(transaction, requestId) {
    return clearConsumers(transaction, 'customer_request_id = $1', [requestId]);
  }

  clearCompanyRequestProjects(transaction, companyId) {
    return clearConsumers(transaction, 'company_id = $1 AND customer_request_id IS NOT NULL', [
      companyId,
    ]);
  }

  /** Cascades to the company's records. */
  deleteCompanyProjects(transaction, companyId) {
    return transaction.executeStatement(
      `WITH record_tombstones AS (DELETE FROM installation_record_tombstones WHERE company_id = $1),
       tombstones AS (DELETE FROM project_tombstones WHERE company_id = $1)
       DELETE FROM projects WHERE company_id = $1`,
      [companyId],
    );
  }
}
