const MAX_SPAN = 50;

function listRows({ blocks = [] }) {
  return blocks.flatMap((block) => (block.tag === 'tr' ? [block] : listRows(block)));
}

function parseSpan(text) {
  return Math.min(Math.max(parseInt(text, 10) || 1, 1), MAX_SPAN);
}

/** Returns the rows of `table` with equal lengths. A merged cell is followed by null entries. */
export function createTableGrid(table) {
  const rows = listRows(table);
  const grid = rows.map(() => []);
  rows.forEach((row, rowIndex) => {
    let columnIndex = 0;
    for (const cell of row.blocks.filter((block) => block.tag)) {
      while (columnIndex in grid[rowIndex]) {
        columnIndex += 1;
      }
      const { colspan, rowspan } = cell.attributes;
      for (const gridRow of grid.slice(rowIndex, rowIndex + parseSpan(rowspan))) {
        for (let offset = 0; offset < parseSpan(colspan); offset += 1) {
          gridRow[columnIndex + offset] = null;
        }
      }
      grid[rowIndex][columnIndex] = cell;
    }
  });
  const columnCount = Math.max(0, ...grid.map((row) => row.length));
  return grid.map((row) =>
    Array.from({ length: columnCount }, (value, index) => row[index] ?? null),
  );
}
