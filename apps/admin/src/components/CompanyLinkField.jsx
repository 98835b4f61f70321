import { Link, useRecordContext } from 'react-admin';

/** Links the record's `companyName` to the page of its `companyId`, also in a clickable row. */
export function CompanyLinkField() {
  const { companyId, companyName } = useRecordContext();
  return (
    <Link
      to={`/companies/${companyId}/show`}
      variant="body2"
      onClick={(event) => event.stopPropagation()}
    >
      {companyName}
    </Link>
  );
}
