import { Autocomplete, TextField } from '@mui/material';
import { InputHelperText, useInput } from 'react-admin';
import { useNewsTags } from './useNewsTags';

/** Suggests the tags in use, and accepts new ones. */
export function TagsInput() {
  const { field, fieldState } = useInput({ source: 'tags' });
  const tags = field.value || [];
  // The server reports a single tag's error at `tags.<index>`, which makes `error` an array.
  const error = [fieldState.error].flat().find(Boolean);

  function addTypedTag({ target }) {
    const tag = target.value.trim();
    if (tag && !tags.includes(tag)) {
      field.onChange([...tags, tag]);
    }
  }

  return (
    <Autocomplete
      multiple
      freeSolo
      fullWidth
      clearOnBlur
      filterSelectedOptions
      size="small"
      options={useNewsTags()}
      value={tags}
      onChange={(event, changedTags) => field.onChange(changedTags)}
      renderInput={(inputProps) => (
        <TextField
          {...inputProps}
          label="Tags"
          error={Boolean(error)}
          onBlur={addTypedTag}
          helperText={
            <InputHelperText
              error={error?.message}
              helperText="Installers filter the news by tag. Choose one, or type a new one and press Enter."
            />
          }
        />
      )}
    />
  );
}
