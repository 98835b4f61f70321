// Checks of the identifiers in an import's `StagingTable`.

export const LEADING_ZEROS_HINT = 'a spreadsheet may have removed leading zeros';

export function rejectUnknownMaterialNumbers(staging) {
  return staging.rejectRows(
    'materialNumber',
    `SELECT line_number, 'Unknown material number ' || staged.material_number || coalesce(
       '. ' || padded.material_number || ' exists: ${LEADING_ZEROS_HINT}', ''
     ) AS message
     FROM staged
     LEFT JOIN products padded ON ltrim(padded.material_key, '0') = ltrim(staged.material_key, '0')
     WHERE staged.material_key IS NOT NULL
       AND NOT EXISTS (SELECT FROM products WHERE material_key = staged.material_key)`,
  );
}

/**
 * Rejects a new identifier that differs only by leading zeros from a stored one, or from a longer
 * one of the file. `sameRecordCondition` compares the rows `staged` and `other`.
 */
export function rejectLeadingZeroVariants(
  staging,
  column,
  { tableName, keyColumn: key, numberColumn, sameRecordCondition = 'true' },
) {
  function selectVariants(otherTable, joinCondition, location) {
    return `
      SELECT staged.line_number, format(
        '%s exists in %s, and %s would duplicate it: ${LEADING_ZEROS_HINT}',
        other.${numberColumn}, ${location}, staged.${numberColumn}
      ) AS message
      FROM staged JOIN ${otherTable} other ON ${joinCondition} AND ${sameRecordCondition}
      WHERE NOT EXISTS (SELECT FROM ${tableName} WHERE ${key} = staged.${key})`;
  }

  // Separate conditions let each join use an index, or skip the rows without a leading zero.
  const isPadded = `other.${key} LIKE '0%' AND ltrim(other.${key}, '0') = ltrim(staged.${key}, '0')`;
  const isUnpadded = `staged.${key} LIKE '0%' AND other.${key} = ltrim(staged.${key}, '0')`;
  const isLonger = `${isPadded} AND length(other.${key}) > length(staged.${key})`;
  const paddedRows = `(
    SELECT DISTINCT ON (${key}) * FROM staged WHERE ${key} LIKE '0%' ORDER BY ${key}, line_number
  )`;
  return staging.rejectRows(
    column,
    [
      selectVariants(tableName, isPadded, "'the catalog'"),
      selectVariants(tableName, isUnpadded, "'the catalog'"),
      selectVariants(paddedRows, isLonger, "'line ' || other.line_number"),
    ].join(' UNION ALL '),
  );
}
