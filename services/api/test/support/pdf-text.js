import { extractText } from 'unpdf';

/** Returns the text of each page, with every run of whitespace replaced by one space. */
export async function extractPdfPages(buffer) {
  const { text: pages } = await extractText(new Uint8Array(buffer));
  return pages.map((page) => page.replace(/\s+/g, ' '));
}

export async function extractPdfText(buffer) {
  const pages = await extractPdfPages(buffer);
  return pages.join(' ');
}
