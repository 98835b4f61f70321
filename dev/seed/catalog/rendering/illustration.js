import { fitView, getShapeBounds, projectSolids } from '../geometry/projection.js';
import { FINISH } from '../geometry/solids.js';
import {
  addVectors,
  getDotProduct,
  normalizeVector,
  subtractVectors,
} from '../geometry/vectors.js';
import { getSideColor, getToneColor, MATERIALS } from './materials.js';
import { createElement, drawPolygon, drawPolyline, rasterizeElements } from './svg.js';

const TUBE_BAND_COUNT = 24;

function createStop(offset, color, opacity = 1) {
  return createElement('stop', { offset, 'stop-color': color, 'stop-opacity': opacity });
}

/** Colors each visible point of the profile by its normal, as a studio's lights would. */
function createSideGradient(id, { outline, face, normals, lengthAxis }, material) {
  const sign = lengthAxis[0] > lengthAxis[1] ? 1 : -1;
  const direction = normalizeVector([-sign * lengthAxis[1], sign * lengthAxis[0]]);
  const [[faceMin, faceMax], outlineRange] = [face, outline].map((points) => {
    const distances = points.map((point) => getDotProduct(direction, point));
    return [Math.min(...distances), Math.max(...distances)];
  });
  const stops = normals
    .map((normal, index) => ({
      normal,
      offset: (getDotProduct(direction, face[index]) - faceMin) / (faceMax - faceMin),
    }))
    .filter(({ normal }) => normal[2] >= 0)
    .sort((first, second) => first.offset - second.offset)
    .map(({ normal, offset }) => {
      // The share of `offset` keeps a flat side from having a single color.
      const fraction = 0.4 * (getDotProduct(direction, normal) + 1) + 0.2 * offset;
      return createStop(offset.toFixed(3), getSideColor(material, fraction));
    });
  const [[x1, y1], [x2, y2]] = outlineRange.map((value) => addVectors([0, 0], direction, value));
  const attributes = { id, gradientUnits: 'userSpaceOnUse', x1, y1, x2, y2 };
  return createElement('linearGradient', attributes, stops);
}

function shadeBlock(shape, material, id) {
  const faceStops = material.faceTones.map((tone, index, tones) =>
    createStop(index / (tones.length - 1), getToneColor(material, tone)),
  );
  return [
    createSideGradient(`side${id}`, shape, material),
    createElement('linearGradient', { id: `face${id}`, x2: 0.7, y2: 1 }, faceStops),
    drawPolygon(shape.outline, {
      fill: `url(#side${id})`,
      stroke: getToneColor(material, 0.2),
      'stroke-opacity': 0.6,
    }),
    drawPolygon(shape.face, {
      fill: `url(#face${id})`,
      stroke: getToneColor(material, 0.35),
      'stroke-opacity': 0.6,
    }),
  ];
}

/** SVG has no gradient that follows a path, so a tube is drawn as parallel bands. */
function shadeTube({ points, radius }, material) {
  const normals = points.map((point, index) => {
    const [dx, dy] = subtractVectors(points[index + 1] ?? point, points[index - 1] ?? point);
    return normalizeVector([-dy, dx]);
  });
  return Array.from({ length: TUBE_BAND_COUNT }, (_, bandIndex) => {
    const distance = ((2 * bandIndex + 1) / TUBE_BAND_COUNT - 1) * radius;
    return drawPolyline(
      points.map((point, index) => addVectors(point, normals[index], distance)),
      {
        stroke: getSideColor(material, bandIndex / (TUBE_BAND_COUNT - 1)),
        'stroke-width': (2 * radius) / TUBE_BAND_COUNT + 0.8,
      },
    );
  });
}

function drawShadow(shapes) {
  const { max, size } = getShapeBounds(shapes);
  const baseShapes = shapes.filter(({ outline }) =>
    outline.some(([, y]) => y > max[1] - 0.2 * size[1]),
  );
  const base = getShapeBounds(baseShapes);
  const rx = Math.min(0.9 * base.size[0], 0.35 * base.size[0] + 0.22 * Math.max(...size));
  const ry = Math.min(0.2 * rx, 0.1 * size[1] + 8);
  const [cx] = base.center;
  const stops = [0.26, 0.2, 0.1, 0.03, 0].map((opacity, index) =>
    createStop(index / 4, '#1e293b', opacity),
  );
  return [
    createElement('radialGradient', { id: 'shadow' }, stops),
    createElement('ellipse', { cx, cy: max[1] - 0.3 * ry, rx, ry, fill: 'url(#shadow)' }),
  ];
}

/** `solids` are ordered from back to front. Several scenes in one SVG each need an `idPrefix`. */
export function drawScene({ solids, camera, finish }, center, maxSize, idPrefix = '') {
  const shapes = projectSolids(solids, fitView(solids, camera, center, maxSize));
  const elements = shapes.map((shape, index) => {
    const material = MATERIALS[shape.material === FINISH ? finish : shape.material];
    return shape.face ? shadeBlock(shape, material, idPrefix + index) : shadeTube(shape, material);
  });
  return { shapes, elements };
}

/** Resolves to a JPEG of `size` pixels. */
export function renderIllustration(scene, size) {
  const center = size.map((length) => length / 2);
  const maxSize = size.map((length) => length * 0.8);
  const { shapes, elements } = drawScene(scene, center, maxSize);
  return rasterizeElements(size, [drawShadow(shapes), elements])
    .jpeg({ quality: 92 })
    .toBuffer();
}
