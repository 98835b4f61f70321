import { Autocomplete, Button, MenuItem, TextField, Typography } from '@mui/material';
import { useState } from 'react';
import { useRecordContext } from 'react-admin';
import { formatCount } from '../../../formatters';
import { useSuggestions } from '../../../hooks/useSuggestions';
import { formatProductName } from '../products/productNames';
import { formatProduct, PRODUCT_SORT } from '../products/ProductReferences';
import { FILE_KIND_CHOICES } from './fileKinds';

// Each input edits the draft of its table row through `onChange(draftId, changes)`.

const MAX_TITLE_LENGTH = 200;

function describeMissingProduct({ length }, unconfirmedProducts) {
  if (unconfirmedProducts.length > 0) {
    return 'The number in the name could also be a counter or a year.';
  }
  if (length === 0) {
    return 'The name has no known material number.';
  }
  return length === 1 ? 'Required' : `The name matches ${length} products. Choose one or more.`;
}

function ProductsAutocomplete({ onChange }) {
  const { id, candidates, unconfirmedProducts, products } = useRecordContext();
  const [isOpen, setIsOpen] = useState(false);
  const { suggestions, isLoading, searchText, setSearchText } = useSuggestions(
    'products',
    PRODUCT_SORT,
    { enabled: isOpen },
  );
  const isMissing = products.length === 0;

  return (
    <Autocomplete
      multiple
      disableClearable
      size="small"
      value={products}
      options={candidates.length > 1 && !searchText ? candidates : suggestions}
      filterOptions={(options) => options}
      getOptionLabel={(product) => `${product.materialNumber} ${formatProductName(product)}`}
      isOptionEqualToValue={(option, value) => option.materialNumber === value.materialNumber}
      loading={isLoading}
      noOptionsText="No product matches"
      onOpen={() => setIsOpen(true)}
      onClose={() => setIsOpen(false)}
      onInputChange={(event, text) => setSearchText(text)}
      onChange={(event, selection) => onChange(id, { products: selection })}
      renderInput={({ inputProps, ...fieldProps }) => (
        <TextField
          {...fieldProps}
          margin="none"
          placeholder={isMissing ? 'Choose a product' : undefined}
          error={isMissing}
          helperText={isMissing && describeMissingProduct(candidates, unconfirmedProducts)}
          slotProps={{ htmlInput: { ...inputProps, 'aria-label': 'Products' } }}
        />
      )}
      sx={{ '& .MuiAutocomplete-tag': { maxWidth: 'calc(100% - 56px)' } }}
    />
  );
}

export function DraftProductsInput({ onChange }) {
  const { id, products, unconfirmedProducts, waitingCount } = useRecordContext();
  if (waitingCount > 0) {
    return (
      <Typography variant="body2">
        Named in an import for {formatCount(waitingCount, 'product or part', 'products or parts')}
      </Typography>
    );
  }
  return (
    <>
      <ProductsAutocomplete onChange={onChange} />
      {products.length === 0 &&
        unconfirmedProducts.map((product) => (
          <Button
            key={product.materialNumber}
            size="small"
            onClick={() => onChange(id, { products: [product] })}
            sx={{ textAlign: 'left' }}
          >
            Confirm {formatProduct(product)}
          </Button>
        ))}
    </>
  );
}

export function DraftKindInput({ onChange }) {
  const { id, kind, waitingCount } = useRecordContext();
  if (waitingCount > 0) {
    return null;
  }
  return (
    <TextField
      select
      margin="none"
      value={kind ?? ''}
      error={!kind}
      helperText={!kind && 'Required'}
      onChange={({ target }) => onChange(id, { kind: target.value })}
      slotProps={{
        select: { SelectDisplayProps: { 'aria-label': 'Type', 'aria-labelledby': undefined } },
      }}
    >
      {FILE_KIND_CHOICES.map((choice) => (
        <MenuItem key={choice.id} value={choice.id}>
          {choice.name}
        </MenuItem>
      ))}
    </TextField>
  );
}

export function DraftTitleInput({ onChange }) {
  const { id, kind, title, waitingCount } = useRecordContext();
  if (kind === 'image' || waitingCount > 0) {
    return null;
  }
  const isMissing = !title.trim();
  // Uncontrolled, because the table passes a changed draft on one render later.
  return (
    <TextField
      margin="none"
      defaultValue={title}
      error={isMissing}
      helperText={isMissing && 'Required'}
      onChange={({ target }) => onChange(id, { title: target.value })}
      slotProps={{ htmlInput: { 'aria-label': 'Title', maxLength: MAX_TITLE_LENGTH } }}
    />
  );
}
