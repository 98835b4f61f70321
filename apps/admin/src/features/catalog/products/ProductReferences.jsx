import { AutocompleteInput, Link, ReferenceInput } from 'react-admin';
import { getRecordPath } from '../../../api/dataProvider';
import { useRoleCheck } from '../../../hooks/useStaffRole';
import { formatProductName } from './productNames';

export const PRODUCT_SORT = { field: 'materialNumber', order: 'ASC' };

export function formatProduct(product) {
  return `${formatProductName(product)} (${product.materialNumber})`;
}

export function ProductLink({ materialNumber, tabPath = '', children }) {
  const hasRole = useRoleCheck();
  if (!hasRole('editor')) {
    return children;
  }
  return (
    <Link
      to={`${getRecordPath('products', materialNumber)}/show/${tabPath}`}
      onClick={(event) => event.stopPropagation()}
    >
      {children}
    </Link>
  );
}

/** Searches the products on the server, and holds the chosen one's material number. */
export function ProductInput({ source, label, validate, helperText, sx }) {
  return (
    <ReferenceInput source={source} reference="products" sort={PRODUCT_SORT}>
      <AutocompleteInput
        label={label}
        validate={validate}
        helperText={helperText}
        noOptionsText="No product matches"
        sx={sx}
      />
    </ReferenceInput>
  );
}
