import { Stack } from '@mui/material';
import { AutocompleteInput, Link, ReferenceInput, useRecordContext } from 'react-admin';
import { getRecordPath } from '../../../api/dataProvider';
import { StateField } from '../../../components/StateField';

export const SPARE_PART_SORT = { field: 'partNumber', order: 'ASC' };

export const AVAILABILITY_CHOICES = [
  { id: 'current', name: 'Current', tone: 'success' },
  { id: 'discontinued', name: 'Discontinued', tone: 'warning' },
];

export function SparePartLink({ partNumber, children }) {
  return (
    <Link
      to={`${getRecordPath('spare-parts', partNumber)}/show`}
      onClick={(event) => event.stopPropagation()}
    >
      {children}
    </Link>
  );
}

/** A part is discontinued if it has a successor. */
export function AvailabilityField({ hasSuccessorLink = true }) {
  const { successorPartNumber } = useRecordContext();
  const state = successorPartNumber ? 'discontinued' : 'current';
  return (
    <Stack
      direction="row"
      sx={{ gap: 1, alignItems: 'center', flexWrap: 'wrap', whiteSpace: 'nowrap' }}
    >
      <StateField record={{ state }} source="state" choices={AVAILABILITY_CHOICES} />
      {hasSuccessorLink && successorPartNumber && (
        <span>
          replaced by{' '}
          <SparePartLink partNumber={successorPartNumber}>{successorPartNumber}</SparePartLink>
        </span>
      )}
    </Stack>
  );
}

/** Searches the spare parts on the server, and holds the chosen one's part number. */
export function SparePartInput({ source, ...inputProps }) {
  return (
    <ReferenceInput source={source} reference="spare-parts" sort={SPARE_PART_SORT}>
      <AutocompleteInput noOptionsText="No spare part matches" {...inputProps} />
    </ReferenceInput>
  );
}
