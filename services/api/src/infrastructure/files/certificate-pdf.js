import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { BOLD_FONT, REGULAR_FONT, selectPrintableText } from './certificate-fonts.js';

const MIN_FONT_SIZE = 6;

const COLORS = {
  primary: '#2563EB',
  primarySoft: '#DBEAFE',
  onPrimary: '#FFFFFF',
  surface: '#F8FAFC',
  border: '#E2E8F0',
  text: '#0F172A',
  muted: '#475569',
};

const TEXT_STYLES = {
  wordmark: { font: BOLD_FONT, size: 20, color: COLORS.onPrimary },
  manufacturer: { font: REGULAR_FONT, size: 13, color: COLORS.primarySoft },
  title: { font: BOLD_FONT, size: 36, color: COLORS.onPrimary },
  introduction: { font: REGULAR_FONT, size: 14, color: COLORS.muted },
  holderName: { font: BOLD_FONT, size: 32, color: COLORS.text },
  statement: { font: REGULAR_FONT, size: 14, color: COLORS.text },
  label: { font: REGULAR_FONT, size: 11, color: COLORS.muted },
  value: { font: BOLD_FONT, size: 12, color: COLORS.text },
  appendixTitle: { font: BOLD_FONT, size: 20, color: COLORS.text },
  appendix: { font: REGULAR_FONT, size: 11, color: COLORS.text },
};

// Lengths are in points.
const MARGIN = 56;
const HEADER_HEIGHT = 250;
const FOOTER_TOP = 772;
const FACT_PADDING = 20;
const FACT_LABEL_WIDTH = 140;
const MAX_FACT_HEIGHT = 46;

/** Fitterly's logo mark, 400 units wide, with the origin at the center of its nut. */
const LOGO_PATH =
  'M0 -334c9 0 17 4 23 11 58 69 177 205 177 323a200 200 0 0 1-400 0c0-118 119-254 177-323 6-7 14-11 23-11z' +
  'M-60 -104l-60 104 60 104h120l60-104-60-104z' +
  'M-48 0a48 48 0 0 0 96 0a48 48 0 0 0-96 0z';

function getContentWidth(document) {
  return document.page.width - 2 * MARGIN;
}

/** Writes `text` in the largest font size that fits `height`, and returns the y below it. */
function drawText(document, text, style, box) {
  const { x = MARGIN, y, width = getContentWidth(document), height, isCentered = false } = box;
  const { font, text: paragraph } = selectPrintableText(text.replace(/\s+/g, ' '), style.font);
  let size = style.size;
  const getOptions = () => ({ width, lineGap: size / 5 });
  const measureHeight = () => document.font(font, size).heightOfString(paragraph, getOptions());
  while (measureHeight() > height && size > MIN_FONT_SIZE) {
    size -= 1;
  }

  const textHeight = Math.min(measureHeight(), height);
  const top = isCentered ? y + (height - textHeight) / 2 : y;
  // With `height`, PDFKit truncates overflowing text instead of adding a page.
  document.fillColor(style.color).text(paragraph, x, top, { ...getOptions(), height });
  return top + textHeight;
}

function drawLogo(document, { x, y, width, opacity }) {
  document.save().translate(x, y);
  document.scale(width / 400).fillOpacity(opacity);
  document.path(LOGO_PATH).fill(COLORS.onPrimary, 'even-odd').restore();
}

function drawHeader(document, { manufacturerName, title }) {
  const { width } = document.page;
  document.rect(0, 0, width, HEADER_HEIGHT).fill(COLORS.primary);
  drawLogo(document, { x: width - 90, y: 200, width: 220, opacity: 0.1 });
  drawLogo(document, { x: MARGIN + 11, y: 68, width: 22, opacity: 1 });
  drawText(document, 'Fitterly', TEXT_STYLES.wordmark, { x: MARGIN + 32, y: 54, height: 30 });
  const titleBottom = drawText(document, title, TEXT_STYLES.title, { y: 136, height: 56 });
  drawText(document, manufacturerName, TEXT_STYLES.manufacturer, { y: titleBottom, height: 38 });
}

function drawStatement(document, { introduction, holderName, statement }) {
  let y = HEADER_HEIGHT + 56;
  y = drawText(document, introduction, TEXT_STYLES.introduction, { y, height: 40 }) + 8;
  y = drawText(document, holderName, TEXT_STYLES.holderName, { y, height: 72 }) + 6;
  return drawText(document, statement, TEXT_STYLES.statement, { y, height: 80 });
}

function drawFacts(document, facts, top) {
  const width = getContentWidth(document);
  const height = Math.min(MAX_FACT_HEIGHT, (FOOTER_TOP - FACT_PADDING - top) / facts.length);
  const left = MARGIN + FACT_PADDING;
  const right = MARGIN + width - FACT_PADDING;
  const valueLeft = left + FACT_LABEL_WIDTH;
  document
    .roundedRect(MARGIN, top, width, height * facts.length, 14)
    .fillAndStroke(COLORS.surface, COLORS.border);

  facts.forEach(({ label, value }, index) => {
    const row = { y: top + index * height, height, isCentered: true };
    if (index > 0) {
      document.moveTo(left, row.y).lineTo(right, row.y).stroke(COLORS.border);
    }
    drawText(document, label, TEXT_STYLES.label, { ...row, x: left, width: FACT_LABEL_WIDTH - 8 });
    drawText(document, value, TEXT_STYLES.value, {
      ...row,
      x: valueLeft,
      width: right - valueLeft,
    });
  });
}

function drawFooter(document, { manufacturerName }) {
  const { width, height } = document.page;
  drawText(document, `Fitterly · ${manufacturerName}`, TEXT_STYLES.label, {
    y: FOOTER_TOP,
    height: 36,
    isCentered: true,
  });
  document.rect(0, height - 10, width, 10).fill(COLORS.primary);
}

/** Continues on further pages as needed. */
function drawAppendix(document, { title, text }) {
  document.addPage({ size: 'A4', margin: MARGIN });
  drawText(document, title, TEXT_STYLES.appendixTitle, { y: MARGIN, height: 36 });
  const { font, size, color } = TEXT_STYLES.appendix;
  document.moveDown(0.5).fillColor(color);
  for (const line of text.split('\n')) {
    const printable = selectPrintableText(line.replace(/\s+/g, ' '), font);
    document.font(printable.font, size).text(printable.text || ' ', { lineGap: size / 3 });
  }
}

/**
 * Renders a certificate on one A4 page, and resolves to its `Buffer`. `introduction`, `holderName`
 * and `statement` read as one sentence, above a table of `facts` (`{label, value}`). All are plain
 * strings in `language`. `issuedAt` is the file's creation time; a date to print is one of `facts`.
 * An optional `appendix` (`{title, text}`) starts on a second page.
 */
export async function renderCertificatePdf(certificate) {
  const { language, manufacturerName, title, facts, appendix, issuedAt } = certificate;
  const document = new PDFDocument({
    size: 'A4',
    margin: 0,
    font: REGULAR_FONT,
    lang: language,
    displayTitle: true,
    info: {
      Title: title,
      Author: manufacturerName,
      Creator: 'Fitterly',
      CreationDate: new Date(issuedAt),
    },
  });

  drawHeader(document, certificate);
  const statementBottom = drawStatement(document, certificate);
  drawFacts(document, facts, statementBottom + 32);
  drawFooter(document, certificate);
  if (appendix) {
    drawAppendix(document, appendix);
  }
  document.end();
  return buffer(document);
}
