import { AutocompleteInput, ReferenceInput } from 'react-admin';

export const productLineFilter = (
  <ReferenceInput
    key="productLineId"
    source="productLineId"
    reference="product-lines"
    sort={{ field: 'name', order: 'ASC' }}
    alwaysOn
  >
    <AutocompleteInput label="Product line" sx={{ minWidth: 220 }} />
  </ReferenceInput>
);
