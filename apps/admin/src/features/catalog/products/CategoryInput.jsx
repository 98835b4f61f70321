import { Autocomplete, TextField } from '@mui/material';
import { useInput } from 'react-admin';
import { useSuggestions } from '../../../hooks/useSuggestions';

const CATEGORY_SORT = { field: 'name', order: 'ASC' };

/** Suggests the categories in use. With `freeSolo`, any typed text becomes the value. */
export function CategoryInput({ source, freeSolo, helperText, sx }) {
  const { field, fieldState } = useInput({ source });
  const { suggestions, isLoading, setSearchText } = useSuggestions(
    'product-categories',
    CATEGORY_SORT,
  );

  function handleInputChange(event, text, reason) {
    setSearchText(reason === 'input' ? text : '');
    if (freeSolo && reason === 'input') {
      field.onChange(text);
    }
  }

  return (
    <Autocomplete
      fullWidth
      forcePopupIcon
      freeSolo={freeSolo}
      value={field.value || null}
      options={suggestions.map(({ name }) => name)}
      loading={isLoading}
      noOptionsText="No category matches"
      onChange={(event, name) => field.onChange(name ?? '')}
      onInputChange={handleInputChange}
      onBlur={field.onBlur}
      renderInput={(inputProps) => (
        <TextField
          {...inputProps}
          label="Category"
          size="small"
          error={fieldState.invalid}
          helperText={fieldState.error?.message ?? helperText}
        />
      )}
      sx={sx}
    />
  );
}
