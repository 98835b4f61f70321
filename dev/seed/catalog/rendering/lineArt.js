import { addVectors, getBounds, normalizeVector, subtractVectors } from '../geometry/vectors.js';
import { createElement, drawPolygon, drawPolyline, rasterizeElements } from './svg.js';

export const SHEET_SIZE = [900, 1000];
export const ANNOTATION_COLOR = '#1d4ed8';

const LINE_COLOR = '#1e293b';
const MUTED_COLOR = '#64748b';
const LINE_WIDTH = 1.4;
const FILLS_BY_MATERIAL = { rubber: '#94a3b8', bore: '#cbd5e1', bowl: '#e2e8f0', blue: '#e2e8f0' };

export function drawText(text, [x, y], attributes) {
  const font = { 'font-family': 'Helvetica, Arial, sans-serif', 'font-size': 26 };
  return createElement('text', { x, y, ...font, ...attributes }, text);
}

/** A tube's fill is shorter than the stroke below it, which leaves a line across each end. */
function shortenPolyline(points) {
  const moveInward = (end, neighbor) =>
    addVectors(end, normalizeVector(subtractVectors(neighbor, end)), LINE_WIDTH);
  return [
    moveInward(points[0], points[1]),
    ...points.slice(1, -1),
    moveInward(points.at(-1), points.at(-2)),
  ];
}

export function drawOutlines(shapes) {
  return shapes.map(({ material, outline, face, points, radius }) => {
    const fill = FILLS_BY_MATERIAL[material] ?? '#f8fafc';
    if (face) {
      // At full width, the lines of a small thread would merge.
      const strokeWidth = Math.min(LINE_WIDTH, 0.3 + Math.max(...getBounds(outline).size) / 80);
      const attributes = { fill, stroke: LINE_COLOR, 'stroke-width': strokeWidth };
      return [drawPolygon(outline, attributes), drawPolygon(face, attributes)];
    }
    return [
      drawPolyline(points, { stroke: LINE_COLOR, 'stroke-width': 2 * radius + LINE_WIDTH }),
      drawPolyline(shortenPolyline(points), {
        stroke: fill,
        'stroke-width': 2 * radius - LINE_WIDTH,
      }),
    ];
  });
}

/** Resolves to a PNG with `elements` above a title block. */
export function renderSheet(title, subtitle, elements) {
  const [width, height] = SHEET_SIZE;
  const [left, right, top] = [40, width - 40, height - 104];
  return rasterizeElements(SHEET_SIZE, [
    elements,
    drawPolyline(
      [
        [left, top],
        [right, top],
      ],
      { stroke: LINE_COLOR, 'stroke-width': 2 },
    ),
    drawText(title, [left, top + 40], { fill: LINE_COLOR, 'font-weight': 'bold' }),
    drawText(subtitle, [left, top + 72], { fill: MUTED_COLOR, 'font-size': 21 }),
    drawText('AQUELLIA', [right, top + 40], {
      fill: ANNOTATION_COLOR,
      'font-weight': 'bold',
      'letter-spacing': 3,
      'text-anchor': 'end',
    }),
  ])
    .png({ compressionLevel: 3 })
    .toBuffer();
}
