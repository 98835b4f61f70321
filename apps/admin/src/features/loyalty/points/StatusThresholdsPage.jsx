import { Alert, Box, Stack, Typography } from '@mui/material';
import { required } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { IntegerInput } from '../../../components/IntegerInput';
import { QueryResult } from '../../../components/QueryResult';
import { SettingsPage } from '../../../components/SettingsPage';
import { useApiQuery } from '../../../hooks/useApi';
import { ThresholdChangePanel } from './ThresholdChangePanel';

const PATH = '/status-thresholds';

function renderPreview({ promotedCount, promotedToSilverCount, promotedToGoldCount }) {
  if (promotedCount === 0) {
    return <Alert severity="info">Saving these thresholds promotes no company.</Alert>;
  }
  return (
    <Alert severity="warning">
      Saving promotes and notifies {promotedCount} {promotedCount === 1 ? 'company' : 'companies'}:{' '}
      {promotedToSilverCount} to Silver and {promotedToGoldCount} to Gold.
    </Alert>
  );
}

function PromotionPreview() {
  const [silverMinPoints, goldMinPoints] = useWatch({ name: ['silverMinPoints', 'goldMinPoints'] });
  const isComplete = Boolean(silverMinPoints && goldMinPoints);
  const previewQuery = useApiQuery(
    `${PATH}/preview`,
    { silverMinPoints, goldMinPoints },
    { enabled: isComplete },
  );

  // Invalid values get their errors at the fields when they are saved.
  if (!isComplete || previewQuery.error?.status === 400) {
    return null;
  }
  return <QueryResult query={previewQuery}>{renderPreview}</QueryResult>;
}

export function StatusThresholdsPage() {
  const { data: savedThresholds } = useApiQuery(PATH);

  return (
    <>
      <SettingsPage path={PATH} title="Status thresholds">
        <Typography color="text.secondary" sx={{ mb: 2 }}>
          A lower threshold promotes companies at once. A higher one lowers no status before 1
          January.
        </Typography>
        <Stack direction="row" sx={{ width: '100%', gap: 2 }}>
          <IntegerInput source="silverMinPoints" label="Points for Silver" validate={required()} />
          <IntegerInput source="goldMinPoints" label="Points for Gold" validate={required()} />
        </Stack>
        <Box sx={{ width: '100%', minHeight: 50 }}>
          <PromotionPreview />
        </Box>
      </SettingsPage>
      {/* The key reloads the changes after a save. */}
      {savedThresholds && <ThresholdChangePanel key={JSON.stringify(savedThresholds)} />}
    </>
  );
}
