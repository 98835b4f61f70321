import { Typography } from '@mui/material';
import { Panel } from '../../../components/Panel';
import { EraseConsumerButton } from './EraseConsumerButton';

export function ConsumerErasurePanel() {
  return (
    <Panel
      title="Consumers"
      actions={<EraseConsumerButton label="Erase a consumer" />}
      sx={{ my: 2 }}
    >
      <Typography variant="body2" color="text.secondary">
        Consumers have no account. Their names and contact details are in warranty extensions,
        projects and customer requests, and are found by e-mail address.
      </Typography>
    </Panel>
  );
}
