import { FormControlLabel, FormHelperText, Switch } from '@mui/material';
import { useState } from 'react';
import { required, SelectInput, useInput, ValidationError } from 'react-admin';
import { StateField } from './StateField';
import { TimestampInput } from './TimestampInput';

const PUBLICATION_CHOICES = [
  { id: 'draft', name: 'Draft', tone: 'neutral' },
  { id: 'scheduled', name: 'Scheduled', tone: 'warning' },
  { id: 'published', name: 'Published', tone: 'success' },
];

export const publicationFilter = (
  <SelectInput
    key="publicationState"
    source="publicationState"
    label="Publication"
    choices={PUBLICATION_CHOICES}
    alwaysOn
  />
);

export function PublicationField() {
  return <StateField source="publicationState" choices={PUBLICATION_CHOICES} />;
}

/** Edits `publishedAt`: null for a draft, or the time from which the app shows the record. */
export function PublicationInput() {
  const [hasTimeInput, setHasTimeInput] = useState(null);
  const { field, fieldState } = useInput({ source: 'publishedAt' });
  const isPublished = hasTimeInput ?? Boolean(field.value);

  function togglePublication(event, isChecked) {
    setHasTimeInput(isChecked);
    field.onChange(isChecked ? new Date().toISOString() : null);
  }

  return (
    <>
      <FormControlLabel
        control={<Switch checked={isPublished} onChange={togglePublication} />}
        label="Publish in the app"
        sx={{ mb: 1 }}
      />
      {!isPublished && fieldState.error && (
        <FormHelperText error>
          <ValidationError error={fieldState.error.message} />
        </FormHelperText>
      )}
      <TimestampInput
        source="publishedAt"
        label="Visible from"
        helperText="A time in the future schedules the publication."
        validate={isPublished ? required() : undefined}
        onFocus={() => setHasTimeInput(true)}
        sx={{ maxWidth: 340, display: isPublished ? undefined : 'none' }}
      />
    </>
  );
}
