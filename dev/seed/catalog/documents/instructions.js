import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { MANUFACTURER_NAME } from '../../testLogins.js';
import { CATEGORIES } from '../categories.js';
import { ANNOTATION_COLOR } from '../rendering/lineArt.js';
import { SPARE_PARTS } from '../spareParts.js';

const MARGIN = 50;
const CONTENT_WIDTH = 495;
const DRAWING_HEIGHT = 380;
const TEXT_COLOR = '#1e293b';

function writeHeading(document, text, fontSize = 13) {
  document.moveDown(0.8).font('Helvetica-Bold').fontSize(fontSize).text(text, MARGIN);
  document.font('Helvetica').fontSize(10.5).moveDown(0.5);
}

function writeRows(document, rows, columnStyles) {
  document.table({
    data: rows,
    columnStyles,
    defaultStyle: { border: [0, 0, 0.5, 0], borderColor: '#cbd5e1', padding: [5, 0, 2, 0] },
  });
}

function writeDrawing(document, image) {
  document.moveDown().image(image, { fit: [CONTENT_WIDTH, DRAWING_HEIGHT], align: 'center' });
}

function listPartRows(product) {
  return SPARE_PARTS.filter(({ successorPartNumber }) => !successorPartNumber)
    .flatMap(({ partNumber, name, fits }) =>
      fits
        .filter(
          ({ materialNumber, validTo }) => materialNumber === product.materialNumber && !validTo,
        )
        .map(({ position }) => [position, name, partNumber]),
    )
    .sort(([firstPosition], [secondPosition]) => firstPosition - secondPosition);
}

/** Resolves to a PDF of two pages. Both drawings are PNG buffers. */
export function renderInstructions(product, { dimensionedDrawing, explodedView }) {
  const info = { Title: `${product.name}: installation instructions`, Author: MANUFACTURER_NAME };
  const document = new PDFDocument({ size: 'A4', margin: MARGIN, info });
  const { steps } = CATEGORIES[product.category];

  document.font('Helvetica-Bold').fillColor(ANNOTATION_COLOR).text(MANUFACTURER_NAME);
  document.fillColor(TEXT_COLOR);
  writeHeading(document, product.name, 20);
  document.text(`Installation instructions · Material number ${product.materialNumber}`);
  writeDrawing(document, dimensionedDrawing);
  writeHeading(document, 'Technical data');
  writeRows(document, Object.entries(product.specs), [170, '*']);

  document.addPage();
  writeHeading(document, 'Installation');
  writeRows(
    document,
    steps.map((step, index) => [`${index + 1}.`, step]),
    [24, '*'],
  );
  writeDrawing(document, explodedView);
  writeHeading(document, 'Spare parts');
  writeRows(document, listPartRows(product), [24, '*', 40]);

  document.end();
  return buffer(document);
}
