import { DataTable, SelectField, SelectInput } from 'react-admin';
import { CaptionedCell } from '../../../components/CaptionedCell';
import { TimestampField } from '../../../components/DateFields';
import { ListPage } from '../../../components/ListPage';
import { PublicationField, publicationFilter } from '../../../components/Publication';
import { StateField } from '../../../components/StateField';
import { useRoleCheck } from '../../../hooks/useStaffRole';
import { EVENT_STATE_CHOICES, MODE_CHOICES } from './eventChoices';
import { formatSeats } from './formatSeats';

const FILTERS = [
  <SelectInput key="state" source="state" choices={EVENT_STATE_CHOICES} emptyText="All" alwaysOn />,
  <SelectInput
    key="mode"
    source="mode"
    label="Format"
    choices={MODE_CHOICES}
    emptyText="All"
    alwaysOn
  />,
  publicationFilter,
];

function renderTitle({ title, location }) {
  return <CaptionedCell caption={location}>{title}</CaptionedCell>;
}

export function EventList() {
  const hasRole = useRoleCheck();

  return (
    <ListPage
      sort={{ field: 'startsAt', order: 'DESC' }}
      searchLabel="Title or location"
      filters={FILTERS}
      canCreate={hasRole('editor')}
      createLabel="New training"
      emptyMessage="No trainings yet. Add one that installers can book."
      rowClick="show"
    >
      <DataTable.Col source="startsAt" label="Start" field={TimestampField} />
      <DataTable.Col source="title" render={renderTitle} />
      <DataTable.Col source="mode" label="Format">
        <SelectField source="mode" choices={MODE_CHOICES} />
      </DataTable.Col>
      <DataTable.Col source="seatsTaken" label="Seats taken" align="right" render={formatSeats} />
      <DataTable.NumberCol source="points" />
      <DataTable.Col label="State">
        <StateField source="state" choices={EVENT_STATE_CHOICES} />
      </DataTable.Col>
      <DataTable.Col label="Publication">
        <PublicationField />
      </DataTable.Col>
    </ListPage>
  );
}
