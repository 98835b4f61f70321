import { decodeCell, parseText } from '../../infrastructure/spreadsheets/cells.js';

const MAX_SOURCE_LENGTH = 1000;
// A comma or a space can be part of a name, so it separates only before a URL.
const SEPARATOR_PATTERN = /[;|]|[, ](?=https?:\/\/)/;

/** Returns the title of a column's files whose names are only numbers, or null for the default. */
function getTitle({ header, field, title }) {
  if (title) {
    return title;
  }
  if (header.toLowerCase() === field.toLowerCase() || field === 'explodedDrawing') {
    return null;
  }
  return header[0].toUpperCase() + header.slice(1).replaceAll('_', ' ');
}

/** Returns `{field, source, title}` for each URL or file name in the cell of a file column. */
export function parseFileReferences(cell, column) {
  const { field, valueMap } = column;
  return decodeCell(cell.replace(/[\r\n]/g, ';'))
    .split(SEPARATOR_PATTERN)
    .map((text) => text.trim().replace(/,$/, ''))
    .map((text) => (valueMap?.has(text) ? valueMap.get(text) : text))
    .filter(Boolean)
    .map((text) => {
      const source = parseText({ [field]: text }, field, MAX_SOURCE_LENGTH);
      return { field, source, title: getTitle(column) };
    });
}
