import { LinearProgress, Typography } from '@mui/material';

/** Shows the percentage sent, and then `processingLabel` until the server answers. */
export function UploadProgress({ percent, processingLabel }) {
  const isSent = percent === 100;
  return (
    <div>
      <Typography variant="body2" color="text.secondary" gutterBottom>
        {isSent ? processingLabel : `Uploading… ${percent}%`}
      </Typography>
      <LinearProgress
        aria-label="Upload progress"
        variant={isSent ? 'indeterminate' : 'determinate'}
        value={percent}
        sx={{ height: 6, borderRadius: 3 }}
      />
    </div>
  );
}
