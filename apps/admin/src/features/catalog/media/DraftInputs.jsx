import { Autocomplete, MenuItem, TextField } from '@mui/material';
import { useState } from 'react';
import { useRecordContext } from 'react-admin';
import { useSuggestions } from '../../../hooks/useSuggestions';
import { PRODUCT_SORT } from '../products/ProductReferences';
import { FILE_KIND_CHOICES } from './fileKinds';

// Each input edits the draft of its table row through `onChange(draftId, changes)`.

const MAX_TITLE_LENGTH = 200;

function describeMissingProduct({ length }) {
  if (length === 0) {
    return 'The name has no known material number.';
  }
  return length === 1 ? 'Required' : `The name matches ${length} products. Choose one or more.`;
}

export function DraftProductsInput({ onChange }) {
  const { id, candidates, products } = useRecordContext();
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
      getOptionLabel={({ materialNumber, name }) => `${materialNumber} ${name}`}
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
          helperText={isMissing && describeMissingProduct(candidates)}
          slotProps={{ htmlInput: { ...inputProps, 'aria-label': 'Products' } }}
        />
      )}
      sx={{ '& .MuiAutocomplete-tag': { maxWidth: 'calc(100% - 56px)' } }}
    />
  );
}

export function DraftKindInput({ onChange }) {
  const { id, kind } = useRecordContext();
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
  const { id, kind, title } = useRecordContext();
  if (kind === 'image') {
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
