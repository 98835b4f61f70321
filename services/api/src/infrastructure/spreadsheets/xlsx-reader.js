import { readFile } from 'node:fs/promises';
import path from 'node:path/posix';
import { getFormatFromId } from 'numfmt';
import { ApiError } from '../common/errors.js';
import { InvalidFileError } from './limits.js';
import { getStringText } from './xlsx-cells.js';
import { createNumberFormat } from './xlsx-numbers.js';
import { readSheetRows } from './xlsx-sheet.js';
import { openXmlArchive } from './xml-archive.js';

// No library fits. read-excel-file 9 and SheetJS hold a whole sheet in memory. The former also
// drops number formats (leading zeros) and merged cells, and assumes part names, as does the
// streaming reader of ExcelJS 4.

const DEFAULT_WORKBOOK_PATH = '/xl/workbook.xml';
// The shared strings are the only large part that is held in memory.
const SHARED_STRING_LIMITS = { maxCount: 3_000_000, maxMegabytes: 100 };
// Excel admits about 65,000 cell styles.
const MAX_DEFINITION_COUNT = 100_000;

function translateReadError(error) {
  return error instanceof ApiError
    ? error
    : new InvalidFileError(`The file is not a valid XLSX file: ${error.message}`);
}

function listAttributes(archive, entryPath, selector) {
  return archive.listElements(entryPath, selector, {
    mapElement: ({ attributes }) => attributes,
    maxCount: MAX_DEFINITION_COUNT,
  });
}

/** Returns the paths of the parts to which `sourcePath` refers. The package's own path is `/`. */
async function readRelationships(archive, sourcePath) {
  const { dir, base } = path.parse(sourcePath);
  const entryPath = path.join(dir, '_rels', `${base}.rels`);
  const relationships = archive.hasEntry(entryPath)
    ? await listAttributes(archive, entryPath, 'Relationships/Relationship')
    : [];

  const pathsById = new Map();
  const pathsByType = new Map();
  for (const { Id: id, Type: type, Target: target } of relationships) {
    pathsById.set(id, path.resolve(dir, target));
    // The strict and the transitional format differ in all but the last segment of a type.
    pathsByType.set(path.basename(type), pathsById.get(id));
  }
  return { pathsById, pathsByType };
}

function readSharedStrings(archive, entryPath) {
  return entryPath && archive.hasEntry(entryPath)
    ? archive.listElements(entryPath, 'sst/si', {
        mapElement: getStringText,
        ...SHARED_STRING_LIMITS,
      })
    : [];
}

/** Returns one number format per cell style, and at least one. */
async function readNumberFormats(archive, entryPath, uses1904Dates) {
  const hasStyles = entryPath && archive.hasEntry(entryPath);
  const cellStyles = hasStyles ? await listAttributes(archive, entryPath, 'cellXfs/xf') : [];
  if (cellStyles.length === 0) {
    return [createNumberFormat('General')];
  }
  const customFormats = await listAttributes(archive, entryPath, 'numFmts/numFmt');
  const codesById = new Map(customFormats.map((format) => [format.numFmtId, format.formatCode]));
  return cellStyles.map(({ numFmtId = '0' }) =>
    createNumberFormat(codesById.get(numFmtId) ?? getFormatFromId(Number(numFmtId)), uses1904Dates),
  );
}

/** The prefix of `r:id` is the writer's choice. */
function getSheetPath(sheet, pathsById) {
  const [, id] =
    Object.entries(sheet).find(([name, value]) => name.endsWith(':id') && pathsById.has(value)) ??
    [];
  if (!id) {
    throw new Error(`sheet ${sheet.name} has no part`);
  }
  return pathsById.get(id);
}

async function createSheetReaders(archive) {
  const packageParts = await readRelationships(archive, '/');
  const workbookPath = packageParts.pathsByType.get('officeDocument') ?? DEFAULT_WORKBOOK_PATH;
  const sheets = await listAttributes(archive, workbookPath, 'sheets/sheet');
  if (sheets.length === 0) {
    throw new Error('it has no worksheet. Save it as XLSX or CSV');
  }
  const { pathsById, pathsByType } = await readRelationships(archive, workbookPath);
  const [properties] = await listAttributes(archive, workbookPath, 'workbook/workbookPr');
  const uses1904Dates = ['1', 'true'].includes(properties?.date1904);
  const workbook = {
    sharedStrings: await readSharedStrings(archive, pathsByType.get('sharedStrings')),
    numberFormats: await readNumberFormats(archive, pathsByType.get('styles'), uses1904Dates),
  };

  async function* readRows(sheet) {
    try {
      yield* readSheetRows(archive, getSheetPath(sheet, pathsById), workbook);
    } catch (error) {
      throw translateReadError(error);
    }
  }

  return sheets
    .filter(({ state = 'visible' }) => state === 'visible')
    .map((sheet) => () => readRows(sheet));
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
