import { Chip, Typography } from '@mui/material';
import { DataTable, ListBase, Pagination, useRecordContext } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { TimestampField } from '../../../components/DateFields';
import { Panel } from '../../../components/Panel';

function formatChange(previousPoints, points) {
  const values = previousPoints === points ? [points] : [previousPoints, points];
  return values.map((value) => value.toLocaleString('en-GB')).join(' → ');
}

function RevertButton() {
  const change = useRecordContext();
  if (!change.isRevertible) {
    return change.revertedAt && <Chip size="small" label="Undone" />;
  }
  return (
    <ActionButton
      label="Undo"
      color="error"
      title="Undo this change and all later ones?"
      message={`The thresholds return to ${change.previousSilverMinPoints} and ${change.previousGoldMinPoints} points. Companies lose a status that they reached only through the changed thresholds, and are notified.`}
      successMessage="Change undone"
      onSubmit={() => httpClient.post(`/status-thresholds/changes/${change.id}/revert`)}
    />
  );
}

export function ThresholdChangePanel() {
  return (
    <Panel title="Changes" sx={{ mt: 2, maxWidth: 920 }}>
      <ListBase
        resource="status-thresholds/changes"
        sort={{ field: 'changedAt', order: 'DESC' }}
        disableSyncWithLocation
      >
        <DataTable
          bulkActionButtons={false}
          rowClick={false}
          empty={
            <Typography color="text.secondary">
              The thresholds have not been changed yet.
            </Typography>
          }
        >
          <DataTable.Col source="changedAt" label="Time" field={TimestampField} />
          <DataTable.Col
            label="Silver"
            render={(change) =>
              formatChange(change.previousSilverMinPoints, change.silverMinPoints)
            }
          />
          <DataTable.Col
            label="Gold"
            render={(change) => formatChange(change.previousGoldMinPoints, change.goldMinPoints)}
          />
          <DataTable.NumberCol source="promotedCount" label="Companies promoted" disableSort />
          <DataTable.Col align="right">
            <RevertButton />
          </DataTable.Col>
        </DataTable>
        <Pagination rowsPerPageOptions={[]} />
      </ListBase>
    </Panel>
  );
}
