import sharp from 'sharp';

export function createElement(tagName, attributes, children = []) {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${value}"`)
    .join('');
  return `<${tagName}${attributeText}>${[children].flat(Infinity).join('')}</${tagName}>`;
}

function formatPoints(points) {
  return points.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

export function drawPolygon(points, attributes) {
  return createElement('polygon', { points: formatPoints(points), ...attributes });
}

export function drawPolyline(points, attributes) {
  return createElement('polyline', { points: formatPoints(points), fill: 'none', ...attributes });
}

/** Returns a sharp pipeline with `elements` on a white background. */
export function rasterizeElements([width, height], elements) {
  const svg = createElement(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', width, height, 'stroke-linejoin': 'round' },
    [createElement('rect', { width, height, fill: 'white' }), elements],
  );
  return sharp(Buffer.from(svg)).removeAlpha();
}
