import { toSVG } from 'bwip-js';
import { SAMPLE_BARCODES } from './sampleCodes.js';

// The wide gaps keep a second barcode out of the camera's frame.
const STYLES = `
  body { max-width: 1240px; margin: auto; padding: 32px 24px; background: #f1f5f9; color: #0f172a;
    font: 15px/1.5 system-ui, sans-serif; }
  h1 { margin: 0; font-size: 26px; }
  h2 { margin: 0; font-size: 16px; }
  p, code { color: #475569; }
  p { margin: 4px 0 28px; }
  main { display: grid; grid-template-columns: repeat(auto-fit, minmax(340px, 1fr)); gap: 48px; }
  section { display: grid; grid-template-rows: auto 160px 1fr; gap: 28px; padding: 24px;
    border: 1px solid #e2e8f0; border-radius: 16px; background: white; text-align: center; }
  svg { width: 100%; height: 100%; }
  code { font-size: 12px; overflow-wrap: anywhere; }
`;

function renderBarcode({ description, symbology, code }) {
  // bwip-js takes a GS1 element string with its application identifiers in parentheses.
  const text = symbology === 'gs1-128' ? code.replace(/^01(\d{14})21/, '(01)$1(21)') : code;
  const svg = toSVG({ bcid: symbology, text, ...(symbology !== 'qrcode' && { height: 22 }) });
  return `<section><h2>${description}</h2>${svg}<code>${text}</code></section>`;
}

export function renderBarcodePage() {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sample barcodes · Fitterly</title>
<style>${STYLES}</style>
<h1>Sample barcodes</h1>
<p>Open the Scan tab on your phone and point the camera at one code.</p>
<main>${SAMPLE_BARCODES.map(renderBarcode).join('')}</main>
</html>
`;
}
