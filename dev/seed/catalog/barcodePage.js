import { toSVG } from 'bwip-js';
import { SAMPLE_LABELS } from './sampleCodes.js';

const MATRIX_SYMBOLOGIES = ['qrcode', 'gs1datamatrix'];

// In a narrower column, the bars of the GS1-128 code are too thin to decode.
const STYLES = `
  body { max-width: 1240px; margin: auto; padding: 32px 24px; background: #f1f5f9; color: #0f172a;
    font: 15px/1.5 system-ui, sans-serif; }
  h1 { margin: 0; font-size: 26px; }
  h2 { margin: 0; font-size: 16px; }
  p, code { color: #475569; }
  p { margin: 4px 0 28px; }
  main { display: grid; grid-template-columns: repeat(auto-fit, minmax(480px, 1fr)); gap: 32px; }
  section { display: grid; align-content: start; gap: 12px; padding: 20px 32px;
    border: 1px solid #e2e8f0; border-radius: 16px; background: white; text-align: center; }
  svg { width: 100%; height: 104px; }
  svg:only-of-type { height: 140px; }
  code { font-size: 12px; overflow-wrap: anywhere; }
`;

function renderBarcode({ symbology, code }) {
  // bwip-js takes a GS1 element string with its application identifiers in parentheses.
  const text = symbology.startsWith('gs1') ? code.replace(/^01(\d{14})21/, '(01)$1(21)') : code;
  const svg = toSVG({
    bcid: symbology,
    text,
    ...(!MATRIX_SYMBOLOGIES.includes(symbology) && { height: 22 }),
  });
  return `${svg}<code>${text}</code>`;
}

function renderLabel({ description, barcodes }) {
  return `<section><h2>${description}</h2>${barcodes.map(renderBarcode).join('')}</section>`;
}

export function renderBarcodePage() {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sample barcodes · Fitterly</title>
<style>${STYLES}</style>
<h1>Sample barcodes</h1>
<p>Open the Scan tab on your phone and point the camera at one label.</p>
<main>${SAMPLE_LABELS.map(renderLabel).join('')}</main>
</html>
`;
}
