import { Card, Stack, Typography } from '@mui/material';

export function Panel({ title, actions, children, sx }) {
  return (
    <Card component="section" aria-label={title} sx={{ p: 2.5, ...sx }}>
      <Stack direction="row" spacing={1} sx={{ mb: 1.5, alignItems: 'center' }}>
        <Typography variant="h6" component="h2" sx={{ flex: 1 }}>
          {title}
        </Typography>
        {actions}
      </Stack>
      {children}
    </Card>
  );
}
