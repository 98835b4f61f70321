/** The API accepts no past dates. The stored PDF keeps its original ones. */
function backdateCertification(backend, certificationId, ageDays) {
  return backend.queryRows(
    `WITH backdated AS (
       UPDATE certifications
       SET applied_at = applied_at - $2::interval, decided_at = decided_at - $2::interval,
         valid_until = valid_until - interval '2 years' - $2::interval + interval '2 years'
       WHERE id = $1 RETURNING user_id, product_line_id::text)
     DELETE FROM notifications WHERE (user_id, subject_id) IN (TABLE backdated)`,
    [certificationId, `${ageDays} days`],
  );
}

/** Applies as `account`, submits the optional `decision`, and moves both `ageDays` into the past. */
export async function createCertification(backend, administrator, account, options) {
  const { productLine, decision, ageDays } = options;
  const { id } = await account.api.post('/certifications', { productLine });
  if (decision) {
    await administrator.api.patch(`/admin/certifications/${id}`, decision);
  }
  if (ageDays) {
    await backdateCertification(backend, id, ageDays);
  }
}
