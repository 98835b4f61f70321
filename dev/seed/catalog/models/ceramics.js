import {
  createBlock,
  createBoreSegment,
  createSealRing,
  createStack,
  createThreadSegments,
} from '../geometry/solids.js';
import { Y_AXIS, Z_AXIS } from '../geometry/vectors.js';
import { defineBody, defineHiddenPart, definePart } from './components.js';

function defineWallFixing(thread, y, offset) {
  const segments = [
    ...createThreadSegments(thread, 24, 'brushed steel'),
    [32, 4, 'white'],
    [20, 12, 'brushed steel'],
    [thread, 8, 'brushed steel'],
  ];
  const solids = [-30, 30].flatMap((x) => createStack([x, y, -50], Z_AXIS, segments));
  return defineHiddenPart(`Fixing bolts M${thread}, pair`, offset, solids);
}

export function buildWashbasin({ width, depth, cornerRadius, ledgeDepth = 0 }) {
  const center = depth / 2;
  const bowlCenter = center + ledgeDepth / 2;
  const drain = [0, 120, bowlCenter + depth * 0.2];
  const tapHole = createStack([0, 120, ledgeDepth / 2 + 6], Y_AXIS, [createBoreSegment(35)]);
  return {
    camera: { azimuth: 14, elevation: 30 },
    components: [
      ...(ledgeDepth ? [defineWallFixing(10, 80, [0, 0, -220])] : []),
      defineHiddenPart('Waste seal 62 mm', [0, -170, 0], createSealRing([0, 0, drain[2]], 62, 7)),
      defineBody(
        createBlock(
          [0, 0, center],
          [0, 120, center],
          [width * 0.7, depth * 0.7],
          cornerRadius,
          'white',
          { endSize: [width, depth], isConvex: true },
        ),
        createBlock(
          [0, 120, bowlCenter],
          [0, 120.1, bowlCenter],
          [width - 24, depth - 24 - ledgeDepth],
          cornerRadius - 10,
          'bowl',
        ),
        ledgeDepth ? tapHole : [],
        createStack(drain, Y_AXIS, [createBoreSegment(60)]),
      ),
      definePart(
        'Waste cover 64 mm',
        [0, 290, 0],
        createStack(drain, Y_AXIS, [
          [56, 2, 'rubber'],
          [64, 3, 'chrome'],
        ]),
      ),
    ],
  };
}

export function buildToilet({ series, depth, cornerRadius }) {
  const createSlab = (bottom, top, inset, material) =>
    createBlock(
      [0, bottom, depth / 2 + 25],
      [0, top, depth / 2 + 25],
      [360 - inset, depth - 50 - inset],
      cornerRadius,
      material,
    );
  return {
    camera: { azimuth: 50, elevation: 20 },
    components: [
      defineHiddenPart(
        'WC connection set DN 90',
        [0, 0, -330],
        createStack([0, 70, -60], Z_AXIS, [
          [90, 110, 'rubber'],
          [112, 30, 'rubber'],
          createBoreSegment(92),
        ]),
      ),
      defineWallFixing(12, 240, [0, 0, -330]),
      defineBody(
        createBlock([0, 0, 120], [0, 290, 120], [200, 240], 60, 'white', {
          endSize: [350, 240],
          isConvex: true,
        }),
        createBlock([0, 0, 150], [0, 290, depth / 2], [220, 300], cornerRadius, 'white', {
          endSize: [360, depth],
          isConvex: true,
          normal: Y_AXIS,
        }),
        createSlab(290, 290.1, 80, 'bowl'),
      ),
      definePart(
        'Soft-close hinges, pair',
        [0, 70, 0],
        [-60, 60].flatMap((x) =>
          createStack([x, 290, 34], Y_AXIS, [
            [38, 6, 'chrome'],
            [22, 20, 'chrome'],
          ]),
        ),
      ),
      definePart(
        `${series} seat ring ${depth} mm`,
        [0, 225, 0],
        createSlab(290, 295, 14, 'gray'),
        createSlab(295, 308, 0, 'white'),
        createSlab(308, 308.1, 120, 'bowl'),
      ),
      definePart(
        `${series} lid ${depth} mm`,
        [0, 420, 0],
        createSlab(308, 311, 8, 'gray'),
        createSlab(311, 328, 0, 'white'),
      ),
    ],
  };
}
