import ExcelJS from 'exceljs';

/** Returns the rows of an XLSX file's first sheet as objects by header. An empty cell is null. */
export async function readWorkbookRows(content) {
  const [sheet] = (await new ExcelJS.Workbook().xlsx.load(content)).worksheets;
  const [headers, ...rows] = sheet
    .getSheetValues()
    .filter(Boolean)
    .map((values) => values.slice(1));
  return rows.map((values) =>
    Object.fromEntries(headers.map((header, index) => [header, values[index] ?? null])),
  );
}

/** Sends the supertest `request` of an export, and returns its rows. */
export async function downloadRows(request) {
  return readWorkbookRows((await request.responseType('blob').expect(200)).body);
}
