import { isInstallDateGrantable } from './installDate';
import { normalizeIdentifier } from './normalizeIdentifier';

/** Returns what the user enters, with empty text for a missing value. */
export function pickRecordFields({ serial, installDate, consumerName, consumerEmail, note }) {
  return {
    serial: serial ?? '',
    installDate,
    consumerName: consumerName ?? '',
    consumerEmail: consumerEmail ?? '',
    note: note ?? '',
  };
}

/** Each record, serial and product has its own draft. */
export function getRecordDraftKey({ record, serial, product }) {
  return `installationRecord.${record?.id ?? serial ?? product?.materialNumber ?? 'blank'}`;
}

export function isRecordExtendable({ isExtended, consumerName, installDate }) {
  return !isExtended && Boolean(consumerName) && isInstallDateGrantable(installDate);
}

/** The server's search and filter, for the records on the phone. */
export function matchesListQuery(record, { q, filter }) {
  const { serial, consumerName, consumerEmail } = pickRecordFields(record);
  const serialKey = normalizeIdentifier(q);
  const matchesSearch =
    [consumerName, consumerEmail].some((text) => text.toLowerCase().includes(q.toLowerCase())) ||
    (serialKey !== '' && serial.includes(serialKey));
  return matchesSearch && (filter === 'all' || isRecordExtendable(record));
}
