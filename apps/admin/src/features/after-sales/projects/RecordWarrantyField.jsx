import { useRecordContext } from 'react-admin';
import { StateField } from '../../../components/StateField';

function getWarrantyState({ serial, consumerName, isExtended, warrantyId, remainingGrantDays }) {
  if (isExtended) {
    return warrantyId ? 'extended' : 'extendedByOtherCompany';
  }
  return serial && consumerName && remainingGrantDays !== null ? 'extendable' : 'unextended';
}

function formatRemainingDays(dayCount) {
  if (dayCount === 0) {
    return 'Last day to extend';
  }
  return `${dayCount} ${dayCount === 1 ? 'day' : 'days'} to extend`;
}

export function RecordWarrantyField() {
  const record = useRecordContext();
  const choices = [
    { id: 'extended', name: 'Extended', tone: 'success' },
    { id: 'extendedByOtherCompany', name: 'Extended by another company', tone: 'success' },
    { id: 'extendable', name: formatRemainingDays(record.remainingGrantDays), tone: 'primary' },
    { id: 'unextended', name: 'Not extended', tone: 'neutral' },
  ];

  return (
    <StateField record={{ state: getWarrantyState(record) }} source="state" choices={choices} />
  );
}
