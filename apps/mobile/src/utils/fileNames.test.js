import { createReadableFileName, getMimeType } from './fileNames';

describe('createReadableFileName', () => {
  it.each([
    ['Maßzeichnung Spülkasten', 'Maßzeichnung Spülkasten.pdf'],
    ['Angle valve 1/2": manual', 'Angle valve 1-2 manual.pdf'],
    ['../../library', '-..-library.pdf'],
    ['Manual.PDF', 'Manual.PDF'],
    ['???', 'a1.pdf'],
    ['ä'.repeat(300), `${'ä'.repeat(80)}.pdf`],
  ])('converts the title %j', (title, expectedName) => {
    expect(createReadableFileName(title, '/files/a1.pdf')).toBe(expectedName);
  });
});

describe('getMimeType', () => {
  it('ignores the query of a signed URL', () => {
    expect(getMimeType('/private-files/a1.pdf?expires=1&signature=a.b')).toBe('application/pdf');
  });

  it('returns the generic type for a BIM file', () => {
    expect(getMimeType('/files/a1.rfa')).toBe('application/octet-stream');
  });
});
