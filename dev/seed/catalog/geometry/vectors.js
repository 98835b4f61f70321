// Lengths are in millimeters. X points right, Y up, and Z away from the wall.
export const X_AXIS = [1, 0, 0];
export const Y_AXIS = [0, 1, 0];
export const Z_AXIS = [0, 0, 1];

export function addVectors(first, second, secondFactor = 1) {
  return first.map((value, index) => value + second[index] * secondFactor);
}

export function subtractVectors(first, second) {
  return addVectors(first, second, -1);
}

export function interpolateVectors(start, end, fraction) {
  return addVectors(start, subtractVectors(end, start), fraction);
}

export function getDotProduct(first, second) {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

export function getCrossProduct([ax, ay, az], [bx, by, bz]) {
  return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
}

export function normalizeVector(vector) {
  const length = Math.hypot(...vector) || 1;
  return vector.map((value) => value / length);
}

/** Returns the axis-aligned bounding box of points with two or three coordinates. */
export function getBounds(points) {
  const axes = points[0].map((_, axisIndex) => points.map((point) => point[axisIndex]));
  const min = axes.map((values) => Math.min(...values));
  const max = axes.map((values) => Math.max(...values));
  return { min, max, size: subtractVectors(max, min), center: interpolateVectors(min, max, 0.5) };
}

function getHalfHull(sortedPoints) {
  const hull = [];
  for (const [x, y] of sortedPoints) {
    while (hull.length > 1) {
      const [[ax, ay], [bx, by]] = [hull.at(-2), hull.at(-1)];
      if ((bx - ax) * (y - ay) > (by - ay) * (x - ax)) {
        break;
      }
      hull.pop();
    }
    hull.push([x, y]);
  }
  return hull.slice(0, -1);
}

/** Andrew's monotone chain algorithm. */
export function getConvexHull(points) {
  const sortedPoints = points.toSorted(([ax, ay], [bx, by]) => ax - bx || ay - by);
  return [...getHalfHull(sortedPoints), ...getHalfHull(sortedPoints.toReversed())];
}

export function getCirclePoints(radius, pointCount) {
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
}
