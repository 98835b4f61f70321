import { describe, expect, it } from 'vitest';
import { renderCertificatePdf } from '../../../src/infrastructure/files/certificate-pdf.js';
import { extractPdfPages, extractPdfText } from '../../support/pdf-text.js';

const CERTIFICATE = {
  language: 'en',
  manufacturerName: 'Aquaform GmbH',
  title: 'Certificate',
  introduction: 'This certifies that',
  holderName: 'Anna Berger',
  statement: 'is a certified installer.',
  facts: [{ label: 'Valid until', value: '1 March 2029' }],
  issuedAt: '2027-03-01T10:00:00.000Z',
};

describe('renderCertificatePdf', () => {
  it('prints the statement and the facts', async () => {
    const text = await extractPdfText(await renderCertificatePdf(CERTIFICATE));

    expect(text).toContain('This certifies that Anna Berger is a certified installer.');
    expect(text).toContain('Valid until 1 March 2029');
  });

  it.each(["Łukasz <b>O'Neil</b>", 'Ольга Παπαδοπούλου', '王伟', '山田さくら', 'A) Tj \\ (B'])(
    'keeps the name %s as text',
    async (holderName) => {
      const pdf = await renderCertificatePdf({ ...CERTIFICATE, holderName });

      expect(await extractPdfText(pdf)).toContain(holderName);
    },
  );

  it.each([
    ['김민준', 'GimMinJun'],
    ['Müller สมชาย', 'Müller smchay'],
  ])('transliterates the name %s, which no font covers', async (holderName, expectedName) => {
    const pdf = await renderCertificatePdf({ ...CERTIFICATE, holderName });

    expect(await extractPdfText(pdf)).toContain(`that ${expectedName} is`);
  });

  it('prints a long appendix completely, after the first page', async () => {
    const appendix = { title: 'Terms', text: `${'One clause.\n\n'.repeat(60)}Last clause.` };

    const pages = await extractPdfPages(await renderCertificatePdf({ ...CERTIFICATE, appendix }));

    expect(pages[1]).toContain('Terms One clause.');
    expect(pages.at(-1)).toContain('Last clause.');
  });

  it('fits the longest values on one page without truncation', async () => {
    const holderName = 'W'.repeat(200);
    const facts = [...'ABCDEGH'].map((letter) => ({ label: 'Label', value: letter.repeat(200) }));

    const pages = await extractPdfPages(
      await renderCertificatePdf({
        ...CERTIFICATE,
        holderName,
        statement: 'is certified '.repeat(50),
        facts,
      }),
    );

    expect(pages).toHaveLength(1);
    for (const value of [holderName, ...facts.map((fact) => fact.value)]) {
      expect(pages[0].replaceAll(' ', '')).toContain(value);
    }
  });

  it('prints a name that contains line breaks on one line', async () => {
    const holderName = `Anna${'\n'.repeat(90)}Berger`;

    const pages = await extractPdfPages(await renderCertificatePdf({ ...CERTIFICATE, holderName }));

    expect(pages).toEqual([expect.stringContaining('Anna Berger')]);
  });
});
