/** Uses the alias `companies`. `currentYear` is the placeholder of that value, such as `$1`. */
export function createVerificationStateSql(currentYear) {
  return `
    CASE
      WHEN companies.suspended_at IS NOT NULL THEN 'suspended'
      WHEN companies.verified_at IS NOT NULL THEN 'verified'
      WHEN companies.closed_at IS NULL AND get_company_status(companies, ${currentYear}) = 'Gold'
        THEN 'pending'
      ELSE 'unverified'
    END`;
}
