import { Typography } from '@mui/material';

export function CaptionedCell({ caption, children }) {
  return (
    <>
      {children}
      <Typography variant="caption" component="div" color="text.secondary" sx={{ maxWidth: 260 }}>
        {caption}
      </Typography>
    </>
  );
}
