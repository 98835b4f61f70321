import { z } from 'zod';
import { cleanCell, parseText } from '../../infrastructure/spreadsheets/cells.js';
import { RowError } from '../../infrastructure/spreadsheets/row-errors.js';
import { CATALOG_TEXT_LIMITS } from './products.schemas.js';

// Request fields that the import's cell parsers validate, so a form and a file have the same rules.

/** `parseCell(record, column)` is a cell parser. A blank text is an error if `isRequired`. */
function createCellSchema(column, parseCell, isRequired) {
  return z.string().transform((input, context) => {
    const text = cleanCell(input);
    if (!text) {
      if (isRequired) {
        context.addIssue(`${column} is required`);
      }
      return null;
    }
    try {
      return parseCell({ [column]: text }, column);
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      context.addIssue(error.message);
      return z.NEVER;
    }
  });
}

export function createRequiredCellSchema(column, parseCell) {
  return createCellSchema(column, parseCell, true);
}

/** Accepts a missing, null or blank value. Blank becomes null, and missing stays undefined. */
export function createOptionalCellSchema(column, parseCell) {
  return createCellSchema(column, parseCell, false).nullish();
}

export function createTextParser(maxLength) {
  return (record, column) => parseText(record, column, maxLength);
}

export const nameInputSchema = createRequiredCellSchema(
  'name',
  createTextParser(CATALOG_TEXT_LIMITS.name),
);
