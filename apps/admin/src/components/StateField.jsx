import { Chip } from '@mui/material';
import { useFieldValue } from 'react-admin';
import { tones } from '../theme';

/** `choices` are `{id, name, tone}`, and also fit a `SelectInput`. */
export function StateField({ choices, ...fieldProps }) {
  const value = useFieldValue(fieldProps);
  const choice = choices.find(({ id }) => id === value);
  return choice ? (
    <Chip size="small" label={choice.name} sx={{ ...tones[choice.tone], fontWeight: 600 }} />
  ) : null;
}
