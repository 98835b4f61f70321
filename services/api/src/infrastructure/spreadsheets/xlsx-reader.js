import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getFormatFromId } from 'numfmt';
import { ApiError, BadRequestError, PayloadTooLargeError } from '../common/errors.js';
import { createNumberFormatter, getCellText, getStringText } from './xlsx-cells.js';
import { openXmlArchive } from './xml-archive.js';

const WORKBOOK_PATH = '/xl/workbook.xml';
const RELATIONSHIPS_PATH = '/xl/_rels/workbook.xml.rels';
// The shared strings are the only part of a workbook that is decompressed into memory.
const MAX_SHARED_STRINGS_MEGABYTES = 200;
const COLUMN_LETTERS_PATTERN = /^[A-Z]{1,3}/;

function translateReadError(error) {
  return error instanceof ApiError
    ? error
    : new BadRequestError('INVALID_FILE', `The file is not a valid XLSX file: ${error.message}`);
}

/** Returns 0 for `A1` and 26 for `AA1`. */
function getColumnIndex(cellReference) {
  const [letters] = COLUMN_LETTERS_PATTERN.exec(cellReference);
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

function readRelationships(archive) {
  return archive.listElements(RELATIONSHIPS_PATH, 'Relationship', ({ attributes }) => ({
    id: attributes.Id,
    type: path.posix.basename(attributes.Type),
    entryPath: path.posix.resolve('/xl', attributes.Target),
  }));
}

function readSharedStrings(archive, entryPath) {
  if (archive.getUncompressedSize(entryPath) > MAX_SHARED_STRINGS_MEGABYTES * 1024 * 1024) {
    throw new PayloadTooLargeError(
      `The workbook's text exceeds the limit of ${MAX_SHARED_STRINGS_MEGABYTES} MB`,
    );
  }
  return archive.listElements(entryPath, 'si', getStringText);
}

/** Returns one formatter per cell style. */
async function readNumberFormatters(archive, entryPath) {
  const [properties] = await archive.listElements(WORKBOOK_PATH, 'workbookPr');
  const [customFormats] = await archive.listElements(entryPath, 'numFmts');
  const [cellStyles] = await archive.listElements(entryPath, 'cellXfs');
  const uses1904Dates = ['1', 'true'].includes(properties?.attributes.date1904);
  const formatCodesById = new Map(
    customFormats?.children.map(({ attributes }) => [attributes.numFmtId, attributes.formatCode]),
  );

  return (cellStyles?.children ?? []).map(({ attributes: { numFmtId = '0' } }) => {
    const formatCode = formatCodesById.get(numFmtId) ?? getFormatFromId(Number(numFmtId));
    return createNumberFormatter(formatCode || 'General', uses1904Dates);
  });
}

async function* readSheetRows(archive, entryPath, workbook) {
  let lineNumber = 0;
  try {
    for await (const row of archive.readElements(entryPath, ['row'])) {
      const cells = [];
      for (const cell of row.children) {
        const { r: reference } = cell.attributes;
        cells[reference ? getColumnIndex(reference) : cells.length] = getCellText(cell, workbook);
      }
      lineNumber = Number(row.attributes.r) || lineNumber + 1;
      yield { lineNumber, cells: Array.from(cells, (cell) => cell ?? '') };
    }
  } catch (error) {
    throw translateReadError(error);
  }
}

async function createSheetReaders(archive) {
  const sheets = await archive.listElements(WORKBOOK_PATH, 'sheet');
  if (sheets.length === 0) {
    throw new Error('it has no worksheet. Save it as XLSX or CSV');
  }
  const relationships = await readRelationships(archive);
  const pathsById = new Map(relationships.map(({ id, entryPath }) => [id, entryPath]));
  const pathsByType = new Map(relationships.map(({ type, entryPath }) => [type, entryPath]));
  const workbook = {
    sharedStrings: await readSharedStrings(archive, pathsByType.get('sharedStrings')),
    numberFormatters: await readNumberFormatters(archive, pathsByType.get('styles')),
  };
  return sheets
    .filter(({ attributes: { state = 'visible' } }) => state === 'visible')
    .map(
      (sheet) => () => readSheetRows(archive, pathsById.get(sheet.attributes['r:id']), workbook),
    );
}

/** Returns one `RowReader` per visible sheet. */
export async function createXlsxReaders(filePath) {
  const buffer = await readFile(filePath);
  try {
    return await createSheetReaders(await openXmlArchive(buffer));
  } catch (error) {
    throw translateReadError(error);
  }
}
