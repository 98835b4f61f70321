import { Typography } from '@mui/material';
import { tones } from '../../../theme';

/** Renders nothing unless `fileName`, which can be a URL, is that of a WebM video. */
export function WebmWarning({ fileName }) {
  return (
    /\.webm($|\?)/i.test(fileName) && (
      <Typography variant="caption" component="div" sx={{ color: tones.warning.color }}>
        WebM does not play on iOS (iPhone, iPad). Use MP4.
      </Typography>
    )
  );
}
