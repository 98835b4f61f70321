import { DataTable, Link } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { CaptionedCell } from '../../../components/CaptionedCell';
import { TimestampField } from '../../../components/DateFields';
import { DownloadButton } from '../../../components/DownloadButton';
import { Panel } from '../../../components/Panel';
import { RelatedTable } from '../../../components/RelatedTable';
import { StateField } from '../../../components/StateField';
import { BookingActions } from './BookingActions';
import { BOOKING_STATE_CHOICES } from './eventChoices';

function renderParticipant({ userName, userEmail }) {
  return <CaptionedCell caption={userEmail}>{userName ?? 'Erased user'}</CaptionedCell>;
}

function renderCompany({ companyId, companyName }) {
  return <Link to={`/companies/${companyId}/show`}>{companyName}</Link>;
}

function AttendanceActions({ event }) {
  const { id, title, state, hasStarted, points } = event;

  return (
    <>
      <DownloadButton path={`/bookings/export?eventId=${id}`} fileName={title} />
      {hasStarted && ['upcoming', 'attendanceMissing'].includes(state) && (
        <ActionButton
          label="Mark all as attended"
          variant="contained"
          title="Mark all as attended?"
          message={`Everyone who is still “Booked” earns ${points} points for their company. Mark the no-shows first, since a correction does not take points back.`}
          successMessage="Attendance recorded"
          onSubmit={() => httpClient.post(`/events/${id}/mark-all-attended`)}
        />
      )}
    </>
  );
}

export function AttendancePanel({ event }) {
  return (
    <Panel title="Attendance" actions={event.seatsTaken > 0 && <AttendanceActions event={event} />}>
      <RelatedTable
        reference="bookings"
        target="eventId"
        sort={{ field: 'userName', order: 'ASC' }}
        perPage={25}
        searchLabel={event.seatsTaken > 0 && 'Participant or company'}
        emptyMessage="No bookings."
      >
        <DataTable.Col source="userName" label="Participant" render={renderParticipant} />
        <DataTable.Col source="companyName" label="Company" render={renderCompany} />
        <DataTable.Col source="bookedAt" label="Booked on" field={TimestampField} />
        <DataTable.Col source="state">
          <StateField source="state" choices={BOOKING_STATE_CHOICES} />
        </DataTable.Col>
        <DataTable.NumberCol source="pointsAwarded" label="Points" disableSort />
        <DataTable.Col>
          <BookingActions event={event} />
        </DataTable.Col>
      </RelatedTable>
    </Panel>
  );
}
