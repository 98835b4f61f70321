import { Typography } from '@mui/material';
import { useFieldValue } from 'react-admin';

export const LANGUAGE_NAMES = { en: 'English', de: 'German' };

export function LanguageField(fieldProps) {
  return <Typography variant="body2">{LANGUAGE_NAMES[useFieldValue(fieldProps)]}</Typography>;
}
