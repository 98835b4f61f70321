import { Typography } from '@mui/material';
import { FunctionField, NumberField, SelectField, TextField, UrlField } from 'react-admin';
import { TimestampField } from '../../../components/DateFields';
import { DetailPage } from '../../../components/DetailPage';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { PublicationField } from '../../../components/Publication';
import { RoleGate } from '../../../components/RoleGate';
import { StateField } from '../../../components/StateField';
import { AttendancePanel } from './AttendancePanel';
import { EventActions } from './EventActions';
import { EVENT_STATE_CHOICES, MODE_CHOICES } from './eventChoices';
import { formatSeats } from './formatSeats';

function EventPanel({ event }) {
  return (
    <Panel
      title="Training"
      actions={
        <RoleGate staffRole="editor">
          <EventActions event={event} />
        </RoleGate>
      }
    >
      <FieldGrid>
        <TimestampField source="startsAt" label="Start" />
        <TimestampField source="endsAt" label="End" />
        <SelectField source="mode" label="Format" choices={MODE_CHOICES} />
        {event.mode === 'online' ? (
          <UrlField
            source="joiningUrl"
            label="Joining link"
            target="_blank"
            rel="noreferrer"
            emptyText="–"
          />
        ) : (
          <TextField source="location" emptyText="–" />
        )}
        <FunctionField label="Seats taken" render={formatSeats} />
        <NumberField source="points" />
        <StateField source="state" choices={EVENT_STATE_CHOICES} />
        <PublicationField label="Publication" />
        {event.publishedAt && <TimestampField source="publishedAt" label="Visible from" />}
        {event.cancellationReason && <TextField source="cancellationReason" />}
      </FieldGrid>
      {event.description && (
        <Typography variant="body2" sx={{ mt: 2, maxWidth: 760, whiteSpace: 'pre-wrap' }}>
          {event.description}
        </Typography>
      )}
    </Panel>
  );
}

export function EventDetail() {
  return (
    <DetailPage>
      {(event) => (
        <>
          <EventPanel event={event} />
          <RoleGate staffRole="service">
            <AttendancePanel event={event} />
          </RoleGate>
        </>
      )}
    </DetailPage>
  );
}
