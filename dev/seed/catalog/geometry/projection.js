import {
  addVectors,
  getBounds,
  getConvexHull,
  getDotProduct,
  interpolateVectors,
  subtractVectors,
} from './vectors.js';

export const FRONT_CAMERA = { azimuth: 0, elevation: 0 };
export const SIDE_CAMERA = { azimuth: 90, elevation: 0 };

const CORNER_STEP_COUNT = 12;
const CONVEX_FRACTIONS = [0, 0.03, 0.08, 0.15, 0.23, 0.32, 0.42, 0.53, 0.65, 0.8, 1];
const CORNER_SIGNS = [
  [1, 1],
  [-1, 1],
  [-1, -1],
  [1, -1],
];

/** The samples of a rounded rectangle: the corner of each one, and its outward normal. */
const PROFILE_SAMPLES = CORNER_SIGNS.flatMap((signs, cornerIndex) =>
  Array.from({ length: CORNER_STEP_COUNT + 1 }, (_, stepIndex) => {
    const angle = ((cornerIndex + stepIndex / CORNER_STEP_COUNT) * Math.PI) / 2;
    return { signs, normal: [Math.cos(angle), Math.sin(angle)] };
  }),
);

/** Projects orthographically to `[right, down, towardCamera]`. Angles are in degrees. */
export function projectVector(vector, { azimuth, elevation }) {
  const [yaw, pitch] = [azimuth, elevation].map((angle) => (angle * Math.PI) / 180);
  const depth = getDotProduct(vector, [Math.sin(yaw), 0, Math.cos(yaw)]);
  return [
    getDotProduct(vector, [Math.cos(yaw), 0, -Math.sin(yaw)]),
    depth * Math.sin(pitch) - vector[1] * Math.cos(pitch),
    depth * Math.cos(pitch) + vector[1] * Math.sin(pitch),
  ];
}

/** A view is a camera with a `scale` in pixels per millimeter and the pixel of the `origin`. */
export function projectPoint(point, { scale = 1, origin = [0, 0], ...camera }) {
  const [x, y] = projectVector(point, camera);
  return [origin[0] + x * scale, origin[1] + y * scale];
}

function projectProfile(block, fraction, [widthAxis, heightAxis], view) {
  const taper = block.isConvex ? Math.sqrt(1 - (1 - fraction) ** 2) : fraction;
  const [width, height] = interpolateVectors(block.size, block.endSize, taper);
  const radius = Math.min(block.cornerRadius, width / 2, height / 2);
  // An oblique block shifts sideways with its taper, and advances along its normal with `fraction`.
  const length = getDotProduct(subtractVectors(block.end, block.start), block.axes[2]);
  const shiftedCenter = interpolateVectors(block.start, block.end, taper);
  const center = addVectors(shiftedCenter, block.axes[2], (fraction - taper) * length);
  const [x, y] = projectPoint(center, view);
  return PROFILE_SAMPLES.map(({ signs, normal }) => {
    const u = (signs[0] * (width / 2 - radius) + normal[0] * radius) * view.scale;
    const v = (signs[1] * (height / 2 - radius) + normal[1] * radius) * view.scale;
    return [x + u * widthAxis[0] + v * heightAxis[0], y + u * widthAxis[1] + v * heightAxis[1]];
  });
}

function projectBlock(block, view) {
  const axes = block.axes.map((axis) => projectVector(axis, view));
  const [widthAxis, heightAxis, lengthAxis] = axes;
  const profiles = (block.isConvex ? CONVEX_FRACTIONS : [0, 1]).map((fraction) =>
    projectProfile(block, fraction, axes, view),
  );
  return {
    material: block.material,
    outline: getConvexHull(profiles.flat()),
    face: lengthAxis[2] > 0 ? profiles.at(-1) : profiles[0],
    lengthAxis,
    normals: PROFILE_SAMPLES.map(({ normal: [u, v] }) =>
      widthAxis.map((value, index) => u * value + v * heightAxis[index]),
    ),
  };
}

function projectTube({ path, diameter, material }, view) {
  const points = path.map((point) => projectPoint(point, view));
  const radius = (diameter * view.scale) / 2;
  const outline = points.flatMap(([x, y]) => [
    [x - radius, y - radius],
    [x + radius, y + radius],
  ]);
  return { material, outline, points, radius };
}

/** Returns one flat shape per solid. The shape of a tube has `points`, that of a block a `face`. */
export function projectSolids(solids, view) {
  return solids.map((solid) =>
    (solid.path ? projectTube : projectBlock)(solid, { scale: 1, ...view }),
  );
}

export function getShapeBounds(shapes) {
  return getBounds(shapes.flatMap(({ outline }) => outline));
}

/** Returns the view that centers `solids` on the pixel `center`, within `maxSize` pixels. */
export function fitView(solids, camera, center, maxSize) {
  const bounds = getShapeBounds(projectSolids(solids, camera));
  const scale = Math.min(maxSize[0] / bounds.size[0], maxSize[1] / bounds.size[1]);
  const origin = center.map((value, index) => value - bounds.center[index] * scale);
  return { ...camera, scale, origin };
}

export function measureSolids(solids) {
  const [[width, height], [depth]] = [FRONT_CAMERA, SIDE_CAMERA].map((camera) =>
    getShapeBounds(projectSolids(solids, camera)).size.map(Math.round),
  );
  return { width, height, depth };
}
