import { formatPartsListCsv, formatPartsListText } from './partsListExport';

const ITEM = { partNumber: '920010', name: 'Seal', quantity: 2 };

function translateKey(key) {
  return key.split('.').at(-1);
}

function formatCsvRow(itemFields, note = '') {
  const csv = formatPartsListCsv({ items: [{ ...ITEM, ...itemFields }], note }, translateKey);
  return csv.split('\r\n')[1];
}

it('writes CSV with a byte order mark, semicolons and CRLF', () => {
  const csv = formatPartsListCsv({ items: [ITEM], note: ' Müller ' }, translateKey);

  expect(csv).toBe('\uFEFFpartNumber;quantity;name;note\r\n920010;2;Seal;Müller\r\n');
});

it.each(['08565000', '458.103', '1/2', '12-03', '12E3', '400518012345', 'MAR-5', '1OKT', '7 A'])(
  'keeps a spreadsheet from converting the part number %s',
  (partNumber) => {
    expect(formatCsvRow({ partNumber })).toBe(`"=""${partNumber}""";2;Seal;`);
  },
);

it.each(['920010', '02693AL0', 'A960-12'])('writes the part number %s unchanged', (partNumber) => {
  expect(formatCsvRow({ partNumber })).toBe(`${partNumber};2;Seal;`);
});

it.each(['=1+1', '+49 30 1234', '- by Friday', '@depot'])(
  'keeps the note %s from being a formula',
  (note) => {
    expect(formatCsvRow({}, note)).toBe(`920010;2;Seal;'${note}`);
  },
);

it('starts no formula after a comma, tab or line break', () => {
  expect(formatCsvRow({}, 'a,=1\t=2\n=3')).toBe('920010;2;Seal;"a, =1 =2 =3"');
});

it('quotes a name with a semicolon or an inch mark', () => {
  expect(formatCsvRow({ name: 'Hose 1/2"; red' })).toBe('920010;2;"Hose 1/2""; red";');
});

it('leaves a blank note out of the text', () => {
  const text = formatPartsListText({ items: [ITEM], note: ' ' }, translateKey);

  expect(text).toBe('title\n\n2 × 920010 – Seal');
});
