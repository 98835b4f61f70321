import {
  FRONT_CAMERA,
  fitView,
  getShapeBounds,
  measureSolids,
  projectPoint,
  projectSolids,
  SIDE_CAMERA,
} from '../geometry/projection.js';
import {
  addVectors,
  getBounds,
  interpolateVectors,
  normalizeVector,
  subtractVectors,
} from '../geometry/vectors.js';
import { getVisibleSolids } from '../models/components.js';
import { ANNOTATION_COLOR, drawOutlines, drawText, renderSheet } from './lineArt.js';
import { drawPolygon, drawPolyline } from './svg.js';

const CENTER = [480, 440];
const MAX_WIDTH = 720;
const MAX_HEIGHT = 680;
const VIEW_GAP = 130;
const DIMENSION_GAP = 46;

function drawArrowhead(tip, oppositeEnd) {
  const [dx, dy] = normalizeVector(subtractVectors(oppositeEnd, tip));
  const corners = [-4, 4].map((distance) =>
    addVectors(addVectors(tip, [dx, dy], 14), [-dy, dx], distance),
  );
  return drawPolygon([tip, ...corners], { fill: ANNOTATION_COLOR });
}

/** Dimensions the distance of two `points`, on the vertical line `x` or the horizontal line `y`. */
function drawDimension(value, points, { x, y }) {
  const [start, end] = points.map((point) => [x ?? point[0], y ?? point[1]]);
  const transform = `translate(${interpolateVectors(start, end, 0.5)}) rotate(${x ? -90 : 0})`;
  return [
    drawPolyline([points[0], start, end, points[1]], { stroke: ANNOTATION_COLOR }),
    drawArrowhead(start, end),
    drawArrowhead(end, start),
    drawText(value, [0, -9], { fill: ANNOTATION_COLOR, 'text-anchor': 'middle', transform }),
  ];
}

/** A model's own order holds only for its own camera. */
function sortBackToFront(solids, camera) {
  const depthCamera = { ...camera, azimuth: camera.azimuth - 90 };
  return projectSolids(solids, depthCamera)
    .map(({ points, outline }, index) => ({
      solid: solids[index],
      depth: points ? getBounds(points).center[0] : getBounds(outline).max[0],
    }))
    .sort((first, second) => first.depth - second.depth)
    .map(({ solid }) => solid);
}

/** Puts the two views in a row or in a column, whichever shows them larger. */
function arrangeViews({ width, height, depth }) {
  const rowScale = Math.min((MAX_WIDTH - VIEW_GAP) / (width + depth), MAX_HEIGHT / height);
  const columnScale = Math.min(
    MAX_WIDTH / Math.max(width, depth),
    (MAX_HEIGHT - VIEW_GAP) / (2 * height),
  );
  const [scale, axis, frontLength, sideLength] =
    rowScale > columnScale
      ? [rowScale, [1, 0], width, depth]
      : [columnScale, [0, 1], height, height];
  return {
    scale,
    frontCenter: addVectors(CENTER, axis, -(VIEW_GAP + sideLength * scale) / 2),
    sideCenter: addVectors(CENTER, axis, (VIEW_GAP + frontLength * scale) / 2),
  };
}

function layOutView(solids, camera, center, height) {
  const view = fitView(solids, camera, center, [Infinity, height]);
  const shapes = projectSolids(sortBackToFront(solids, camera), view);
  const { min, max } = getShapeBounds(shapes);
  return { view, shapes, left: min[0], top: min[1], right: max[0], bottom: max[1] };
}

function drawOverallWidth(value, { left, right, bottom }) {
  return drawDimension(
    value,
    [
      [left, bottom],
      [right, bottom],
    ],
    { y: bottom + DIMENSION_GAP },
  );
}

function drawOverallHeight(value, { left, top, bottom }) {
  return drawDimension(
    value,
    [
      [left, top],
      [left, bottom],
    ],
    { x: left - DIMENSION_GAP },
  );
}

function drawOutletDimensions(outlet, { view, left, top }) {
  const points = [[0, 0, 0], outlet].map((point) => projectPoint(point, view));
  return [
    drawDimension(outlet[1], points, { x: left - DIMENSION_GAP / 2 }),
    drawDimension(outlet[2], points, { y: top - DIMENSION_GAP / 2 }),
  ];
}

/** Resolves to a PNG with the front and side views of `design`. */
export function renderDimensionedDrawing({ name, model }) {
  const solids = getVisibleSolids(model);
  const { width, height, depth } = measureSolids(solids);
  const { scale, frontCenter, sideCenter } = arrangeViews({ width, height, depth });
  const front = layOutView(solids, FRONT_CAMERA, frontCenter, height * scale);
  const side = layOutView(solids, SIDE_CAMERA, sideCenter, height * scale);
  return renderSheet(name, 'Front and side views · Dimensions in mm', [
    drawOutlines([...front.shapes, ...side.shapes]),
    drawOverallHeight(height, front),
    drawOverallWidth(width, front),
    drawOverallWidth(depth, side),
    model.outlet ? drawOutletDimensions(model.outlet, side) : [],
  ]);
}
