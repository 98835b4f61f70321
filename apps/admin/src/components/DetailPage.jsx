import { Stack } from '@mui/material';
import { RecordRepresentation, Show, WithRecord } from 'react-admin';

/** Shows one record as a column of `Panel`s. `children` is a function of the loaded record. */
export function DetailPage({ children, ...showProps }) {
  return (
    <Show title={<RecordRepresentation />} actions={false} component="div" {...showProps}>
      <Stack spacing={2}>
        <WithRecord render={children} />
      </Stack>
    </Show>
  );
}
