import {
  addVectors,
  getCirclePoints,
  getCrossProduct,
  interpolateVectors,
  normalizeVector,
  subtractVectors,
  X_AXIS,
  Z_AXIS,
} from './vectors.js';

/** The material of every solid that takes the finish of its product. */
export const FINISH = 'finish';

const SMOOTHING_PASS_COUNT = 3;

/**
 * Extrudes a rounded rectangle of `size` from `start` to `end`. `endSize` tapers it, `isConvex`
 * curves that taper like a bowl, and `normal` sets the profile's plane for an oblique extrusion.
 */
export function createBlock(start, end, size, cornerRadius, material = FINISH, options = {}) {
  const { endSize = size, normal = normalizeVector(subtractVectors(end, start)) } = options;
  const referenceAxis = Math.abs(normal[0]) > 0.9 ? Z_AXIS : X_AXIS;
  const heightAxis = normalizeVector(getCrossProduct(normal, referenceAxis));
  const axes = [getCrossProduct(heightAxis, normal), heightAxis, normal];
  return { start, end, size, endSize, cornerRadius, material, axes, isConvex: options.isConvex };
}

export function createCylinder(start, end, diameter, material, endDiameter = diameter) {
  const endSize = [endDiameter, endDiameter];
  return createBlock(start, end, [diameter, diameter], Infinity, material, { endSize });
}

/** Lines up cylinders along `axis`. A segment is `[diameter, length, material, endDiameter]`. */
export function createStack(origin, axis, segments) {
  let end = origin;
  return segments.map(([diameter, length, material, endDiameter]) => {
    const start = end;
    end = addVectors(start, normalizeVector(axis), length);
    return createCylinder(start, end, diameter, material, endDiameter);
  });
}

export function createThreadSegments(diameter, turnCount, material) {
  return Array.from({ length: turnCount }, () => [diameter - 2, 2, material, diameter]);
}

export function createBoreSegment(diameter) {
  return [diameter, 0.1, 'bore'];
}

/** Sweeps a circle along `controlPoints`, whose corners Chaikin's algorithm rounds. */
export function createTube(controlPoints, diameter, material = FINISH) {
  let path = controlPoints;
  for (let passIndex = 0; passIndex < SMOOTHING_PASS_COUNT; passIndex += 1) {
    const innerPoints = path
      .slice(1)
      .flatMap((point, index) => [
        interpolateVectors(path[index], point, 0.25),
        interpolateVectors(path[index], point, 0.75),
      ]);
    path = [path[0], ...innerPoints.slice(1, -1), path.at(-1)];
  }
  return { start: path[0], path, diameter, material };
}

export function createSealRing([x, y, z], diameter, thickness = 3) {
  const points = getCirclePoints(diameter / 2, 48).map(([dx, dz]) => [x + dx, y, z + dz]);
  const path = [...points, ...points.slice(0, 3)];
  return { start: [x, y, z], path, diameter: thickness, material: 'rubber' };
}

export function translateSolid(solid, offset) {
  const start = addVectors(solid.start, offset);
  return solid.path
    ? { ...solid, start, path: solid.path.map((point) => addVectors(point, offset)) }
    : { ...solid, start, end: addVectors(solid.end, offset) };
}
