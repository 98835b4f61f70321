import { Typography } from '@mui/material';
import { DataTable, SelectField, SelectInput, TextField } from 'react-admin';
import { TimestampField } from '../../../components/DateFields';
import { ListPage } from '../../../components/ListPage';
import { StateField } from '../../../components/StateField';
import { TICKET_STATUS_CHOICES, TOPIC_CHOICES } from './ticketChoices';

const REFRESH_INTERVAL_MS = 60_000;

const ASSIGNMENT_CHOICES = [
  { id: 'mine', name: 'Me' },
  { id: 'unassigned', name: 'Nobody' },
];

const FILTERS = [
  <SelectInput key="status" source="status" choices={TICKET_STATUS_CHOICES} alwaysOn />,
  <SelectInput key="topic" source="topic" choices={TOPIC_CHOICES} alwaysOn />,
  <SelectInput
    key="assignment"
    source="assignment"
    label="Assigned to"
    choices={ASSIGNMENT_CHOICES}
    alwaysOn
  />,
];

function SecondaryLine({ source }) {
  return (
    <Typography
      component="div"
      color="text.secondary"
      noWrap
      sx={{ maxWidth: { xs: 180, lg: 260 } }}
    >
      <TextField source={source} />
    </Typography>
  );
}

export function TicketList() {
  return (
    <ListPage
      sort={{ field: 'waitingSince', order: 'ASC' }}
      searchLabel="Number, company or person"
      filters={FILTERS}
      filterDefaultValues={{ status: 'open' }}
      queryOptions={{ refetchInterval: REFRESH_INTERVAL_MS }}
      emptyMessage="No tickets yet."
    >
      <DataTable.Col source="number" label="Ticket" render={({ number }) => `#${number}`} />
      <DataTable.Col source="topic">
        <SelectField source="topic" choices={TOPIC_CHOICES} sx={{ fontWeight: 600 }} />
        <SecondaryLine source="excerpt" />
      </DataTable.Col>
      <DataTable.Col source="companyName" label="Company">
        <TextField source="companyName" />
        <SecondaryLine source="userName" />
      </DataTable.Col>
      <DataTable.Col source="status">
        <StateField source="status" choices={TICKET_STATUS_CHOICES} />
      </DataTable.Col>
      <DataTable.Col source="assigneeName" label="Assigned to">
        <TextField source="assigneeName" emptyText="Nobody" />
      </DataTable.Col>
      <DataTable.Col source="waitingSince" field={TimestampField} />
    </ListPage>
  );
}
