// Excel in German splits at semicolons, and reads UTF-8 only after a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
const DELIMITER = ';';
const COLUMN_NAMES = ['partNumber', 'quantity', 'name', 'note'];
const HEADER_FIELDS = ['manufacturerName', 'companyName', 'projectName'];

const FORMULA_PATTERN = /^\s*[=+\-@]/;
// From 12 digits on, Excel shows an exponent.
const EXACT_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;
const MONTH_NAME_PATTERN =
  /(jan|feb|m[aä]r|mrz|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz])[a-z]*/i;
const NUMERIC_PATTERN = /^(?=.*\d)[\d .,:/%€$()e+-]+( [ap]m?)?$/i;

/** Tells whether a spreadsheet would change `text`, such as 00123, 458.103, 1/2, 12E3 or MAR-5. */
function isConvertible(text) {
  return (
    !EXACT_INTEGER_PATTERN.test(text) && NUMERIC_PATTERN.test(text.replace(MONTH_NAME_PATTERN, ''))
  );
}

/** Leaves all other text as it is, so that a wholesaler's import can read it too. */
function protectText(text) {
  if (FORMULA_PATTERN.test(text)) {
    return `'${text}`;
  }
  return isConvertible(text) ? `="${text}"` : text;
}

function formatCell(value) {
  // A spreadsheet that splits at commas or tabs would start a cell inside the text.
  const singleLine = String(value).replace(/\s+/g, ' ');
  const text = protectText(singleLine.replace(/,(?="*[=+\-@])/g, ', '));
  return /[";,]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Returns why `item` cannot be ordered, or an empty text. */
export function formatAvailability({ successor, isDeleted }, t) {
  if (successor) {
    return t('partsList.discontinued', { partNumber: successor.partNumber, name: successor.name });
  }
  return isDeleted ? t('partsList.deleted') : '';
}

export function formatPartsListCsv({ items, note, projectName }, t) {
  const rows = [
    COLUMN_NAMES.map((columnName) => t(`partsList.columns.${columnName}`)),
    ...items.map((item) => {
      const notes = [formatAvailability(item, t), projectName, note.trim()];
      return [item.partNumber, item.quantity, item.name, notes.filter(Boolean).join(' – ')];
    }),
  ];
  const lines = rows.map((row) => `${row.map(formatCell).join(DELIMITER)}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}

export function formatPartsListText(partsList, t) {
  const { items, note } = partsList;
  const headerLines = HEADER_FIELDS.filter((fieldName) => partsList[fieldName]).map(
    (fieldName) => `${t(`partsList.header.${fieldName}`)}: ${partsList[fieldName]}`,
  );
  const itemLines = items.map((item) => {
    const availability = formatAvailability(item, t);
    return `${item.quantity} × ${item.partNumber} – ${item.name}${availability && ` (${availability})`}`;
  });
  const noteLine = note.trim() && `${t('partsList.columns.note')}: ${note.trim()}`;
  return [[t('partsList.title'), ...headerLines].join('\n'), itemLines.join('\n'), noteLine]
    .filter(Boolean)
    .join('\n\n');
}
