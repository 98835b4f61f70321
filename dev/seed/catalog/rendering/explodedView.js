import {
  fitView,
  getShapeBounds,
  projectPoint,
  projectSolids,
  projectVector,
} from '../geometry/projection.js';
import { translateSolid } from '../geometry/solids.js';
import { addVectors, getCirclePoints, subtractVectors } from '../geometry/vectors.js';
import { listParts } from '../models/components.js';
import { ANNOTATION_COLOR, drawOutlines, drawText, renderSheet, SHEET_SIZE } from './lineArt.js';
import { createElement, drawPolyline } from './svg.js';

const CENTER = [450, 455];
const MAX_SIZE = [780, 810];
const MARKER_RADIUS = 24;
const MIN_SHAPE_DISTANCE = 48;
// Leaves room for a touch target around each marker when the sheet fills a phone's width.
const MIN_MARKER_DISTANCE = 110;

/** Offsets from a part's center, in order of preference: near before far, level before steep. */
const MARKER_OFFSETS = Array.from({ length: 20 }, (_, index) =>
  getCirclePoints(70 + 20 * index, 16),
)
  .flat()
  .sort(([ax, ay], [bx, by]) => Math.hypot(ax, 1.3 * ay) - Math.hypot(bx, 1.3 * by));

function getDistance(first, second) {
  return Math.hypot(...subtractVectors(first, second));
}

function getDistanceToBounds(point, { min, max }) {
  return Math.hypot(
    ...point.map((value, axis) => Math.max(min[axis] - value, 0, value - max[axis])),
  );
}

function findMarkerPoint(partCenter, shapeBounds, markerPoints) {
  return MARKER_OFFSETS.map((offset) => addVectors(partCenter, offset)).find(
    (point) =>
      point.every((value, axis) => Math.abs(value - CENTER[axis]) < MAX_SIZE[axis] / 2) &&
      shapeBounds.every((bounds) => getDistanceToBounds(point, bounds) > MIN_SHAPE_DISTANCE) &&
      markerPoints.every((markerPoint) => getDistance(point, markerPoint) > MIN_MARKER_DISTANCE),
  );
}

/** The center of a pair or of a bent tube lies outside the part, so this uses its first shape. */
function getLeaderTarget([firstSolid], view) {
  const [shape] = projectSolids([firstSolid], view);
  return shape.points?.[Math.floor(shape.points.length / 2)] ?? getShapeBounds([shape]).center;
}

function layOutExplodedView(model) {
  const components = model.components.map((component) => ({
    ...component,
    solids: component.solids.map((solid) => translateSolid(solid, component.offset)),
  }));
  const solids = components.flatMap((component) => component.solids);
  const view = fitView(solids, model.camera, CENTER, MAX_SIZE);
  const shapes = projectSolids(solids, view);
  const shapeBounds = shapes.map((shape) => getShapeBounds([shape]));
  const parts = [];
  for (const { position, offset, solids: partSolids } of listParts({ components })) {
    const center = getLeaderTarget(partSolids, view);
    const axisEnd = projectPoint(partSolids[0].start, view);
    const axisStart = addVectors(axisEnd, projectVector(offset, view), -view.scale);
    const markerPoint = findMarkerPoint(
      center,
      shapeBounds,
      parts.map((part) => part.markerPoint),
    );
    parts.push({ position, center, markerPoint, axis: [axisStart, axisEnd] });
  }
  return { shapes, parts };
}

function drawAssemblyAxis({ axis }) {
  return drawPolyline(axis, {
    stroke: '#94a3b8',
    'stroke-width': 1.5,
    'stroke-dasharray': '14 5 3 5',
  });
}

function drawMarker({ position, center, markerPoint }) {
  const [x, y] = markerPoint;
  const line = { stroke: ANNOTATION_COLOR, 'stroke-width': 2 };
  return [
    drawPolyline([center, markerPoint], { ...line, 'stroke-width': 1.5 }),
    createElement('circle', { cx: center[0], cy: center[1], r: 3.5, fill: ANNOTATION_COLOR }),
    createElement('circle', { cx: x, cy: y, r: MARKER_RADIUS, fill: 'white', ...line }),
    drawText(position, [x, y + 9], {
      fill: ANNOTATION_COLOR,
      'font-weight': 'bold',
      'text-anchor': 'middle',
    }),
  ];
}

/** Returns `{ position, x, y }` per spare part, in fractions of the drawing's width and height. */
export function getExplodedViewMarkers(design) {
  return layOutExplodedView(design.model).parts.map(({ position, markerPoint }) => {
    const [x, y] = markerPoint.map((value, axis) => Number((value / SHEET_SIZE[axis]).toFixed(4)));
    return { position, x, y };
  });
}

/** Resolves to a PNG. */
export function renderExplodedView(design) {
  const { shapes, parts } = layOutExplodedView(design.model);
  return renderSheet(design.name, 'Exploded view · Spare part positions', [
    parts.map(drawAssemblyAxis),
    drawOutlines(shapes),
    parts.map(drawMarker),
  ]);
}
