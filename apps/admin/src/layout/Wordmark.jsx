import { Stack, Typography } from '@mui/material';
import logoUrl from './logo.svg';

export function Wordmark({ sx }) {
  return (
    <Stack direction="row" spacing={1} sx={{ alignItems: 'center', ...sx }}>
      <img src={logoUrl} alt="" width={28} height={28} />
      <Typography variant="h6" component="span">
        Fitterly
      </Typography>
      <Typography variant="body2" color="text.secondary">
        Back office
      </Typography>
    </Stack>
  );
}
