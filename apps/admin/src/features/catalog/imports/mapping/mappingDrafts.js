import { httpClient } from '../../../../api/httpClient';

// A draft is the mapping on the import page: `{kind, name, columns, identifierLength}`, with one
// column per header of the file, the `savedMapping` that it came from, and `needsSaving`.

function countFields(columns) {
  return columns.filter(({ field }) => field).length;
}

export function createDraft(kind, file, { columns, mapping, needsMapping }) {
  const isCovered = mapping && countFields(mapping.columns) >= countFields(columns);
  // A file whose headers name their fields does not extend the mapping of a narrower file.
  const savedMapping = isCovered || needsMapping ? mapping : null;
  return {
    kind: kind.id,
    name: savedMapping?.name ?? file.name.replace(/\.\w+$/, '').slice(0, 100),
    columns:
      mapping === savedMapping ? columns : columns.map(({ header, field }) => ({ header, field })),
    identifierLength: savedMapping?.identifierLength ?? null,
    savedMapping,
    needsSaving: needsMapping && !isCovered,
  };
}

export function getMappingFields({ kind, columns, identifierLength }) {
  return { kind, identifierLength, columns: columns.filter(({ header }) => header) };
}

/** Updates the saved mapping, or creates one if the name differs. Resolves to the saved draft. */
export async function saveDraft(draft) {
  const body = { ...getMappingFields(draft), name: draft.name };
  const savedMapping = await (draft.name.trim() === draft.savedMapping?.name
    ? httpClient.patch(`/import-mappings/${draft.savedMapping.id}`, body)
    : httpClient.post('/import-mappings', body));
  return { ...draft, savedMapping, needsSaving: false };
}

/** Gives `field` to the column at `columnIndex`. Only a file field stays in other columns too. */
export function assignField(columns, columnIndex, field) {
  return columns.map((column, index) => {
    if (index === columnIndex) {
      return { ...column, field: field?.id ?? null };
    }
    return field && column.field === field.id && !field.isFile
      ? { ...column, field: null }
      : column;
  });
}
