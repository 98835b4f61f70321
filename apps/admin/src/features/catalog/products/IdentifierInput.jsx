import { required, TextInput, useRecordContext } from 'react-admin';

/** A material number, part number or serial, which only a new record can set. */
export function IdentifierInput(inputProps) {
  const isSaved = Boolean(useRecordContext()?.id);
  return (
    <TextInput
      helperText={isSaved ? undefined : 'Cannot be changed once saved.'}
      readOnly={isSaved}
      validate={required()}
      sx={{ mb: 1.25 }}
      {...inputProps}
    />
  );
}
