import { MAX_COLUMN_COUNT, MAX_ROW_LENGTH, RowLimitError } from './limits.js';
import { readCell } from './xlsx-cells.js';
import { ElementLimitError } from './xml-archive.js';

const MAX_MERGED_RANGE_COUNT = 500_000;
const CELL_REFERENCE_PATTERN = /^\$?([A-Z]{1,3})\$?(\d*)$/i;

/** Returns the `columnIndex` 0 for `A1`, and 26 for `AA1`. */
function parseCellReference(reference) {
  const match = CELL_REFERENCE_PATTERN.exec(reference);
  if (!match) {
    throw new Error(`${reference} is not a cell reference`);
  }
  const columnNumber = [...match[1]].reduce(
    (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
    0,
  );
  return { columnIndex: columnNumber - 1, lineNumber: Number(match[2]) };
}

function parseMergedRange({ attributes }) {
  const [start, end = start] = attributes.ref.split(':').map(parseCellReference);
  return { ...start, lastLineNumber: end.lineNumber };
}

/** A merged range stores its value in its first cell. Each later row gets it in the same column. */
class MergedCells {
  openRangesByColumn = new Map();

  constructor(ranges) {
    this.laterRanges = ranges.sort((first, second) => second.lineNumber - first.lineNumber);
  }

  /** Takes the rows in ascending order, each as a Map of its non-empty cells by column index. */
  fillRow(lineNumber, cellsByIndex) {
    while (this.laterRanges.at(-1)?.lineNumber <= lineNumber) {
      const range = this.laterRanges.pop();
      this.openRangesByColumn.set(range.columnIndex, {
        ...range,
        cell: cellsByIndex.get(range.columnIndex),
      });
    }
    for (const [columnIndex, { cell, lastLineNumber }] of this.openRangesByColumn) {
      if (!cell || lastLineNumber < lineNumber) {
        this.openRangesByColumn.delete(columnIndex);
      } else if (cellsByIndex.size > 0) {
        cellsByIndex.set(columnIndex, cell);
      }
    }
  }
}

/** The ranges follow the rows in a sheet, so they need a pass of their own. */
async function readMergedCells(archive, entryPath) {
  const ranges = (await archive.containsText(entryPath, 'mergeCell'))
    ? await archive.listElements(entryPath, 'mergeCells/mergeCell', {
        mapElement: parseMergedRange,
        maxCount: MAX_MERGED_RANGE_COUNT,
      })
    : [];
  return new MergedCells(ranges);
}

function readNonEmptyCells(rowElement, workbook) {
  const cellsByIndex = new Map();
  let columnIndex = -1;
  for (const element of rowElement.children.filter(({ name }) => name === 'c')) {
    const { r: reference } = element.attributes;
    columnIndex = reference ? parseCellReference(reference).columnIndex : columnIndex + 1;
    const cell = readCell(element, workbook);
    if (cell.text.trim()) {
      cellsByIndex.set(columnIndex, cell);
    }
  }
  return cellsByIndex;
}

function createRow(lineNumber, cellsByIndex) {
  const cells = [];
  const decimalIndexes = [];
  let rowLength = 0;
  for (const [columnIndex, { text, isDecimal }] of cellsByIndex) {
    rowLength += text.length;
    if (columnIndex >= MAX_COLUMN_COUNT || rowLength > MAX_ROW_LENGTH) {
      throw new RowLimitError(lineNumber);
    }
    cells[columnIndex] = text;
    if (isDecimal) {
      decimalIndexes.push(columnIndex);
    }
  }
  return { lineNumber, cells: Array.from(cells, (cell) => cell ?? ''), decimalIndexes };
}

export async function* readSheetRows(archive, entryPath, workbook) {
  let lineNumber = 0;
  try {
    const mergedCells = await readMergedCells(archive, entryPath);
    for await (const rowElement of archive.readElements(entryPath, 'sheetData/row')) {
      lineNumber = Number(rowElement.attributes.r) || lineNumber + 1;
      const cellsByIndex = readNonEmptyCells(rowElement, workbook);
      mergedCells.fillRow(lineNumber, cellsByIndex);
      yield createRow(lineNumber, cellsByIndex);
    }
  } catch (error) {
    throw error instanceof ElementLimitError ? new RowLimitError(lineNumber + 1) : error;
  }
}
