import { IconButton } from '@mui/material';

export function EditorIconButton({ label, icon: Icon, ...buttonProps }) {
  return (
    <IconButton aria-label={label} title={label} {...buttonProps}>
      <Icon fontSize="small" />
    </IconButton>
  );
}
