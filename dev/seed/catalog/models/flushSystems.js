import {
  createBlock,
  createBoreSegment,
  createSealRing,
  createStack,
  createThreadSegments,
  createTube,
} from '../geometry/solids.js';
import { Y_AXIS, Z_AXIS } from '../geometry/vectors.js';
import { defineBody, defineHiddenPart, definePart } from './components.js';

function createPanel([x, y, z], size, thickness, cornerRadius, material) {
  return createBlock([x, y, z], [x, y, z + thickness], size, cornerRadius, material);
}

export function buildCistern({ height, depth }) {
  const railDepth = depth - 20;
  const openingHeight = height - 150;
  const createPost = (x) =>
    createBlock([x, 130, railDepth], [x, height, railDepth], [40, 40], 5, 'blue');
  const createRail = (y, railHeight) =>
    createBlock([-210, y, railDepth], [210, y, railDepth], [40, railHeight], 5, 'blue');
  const createFoot = (x) => [
    createBlock([x, 0, railDepth - 15], [x, 6, railDepth - 15], [40, 70], 6, 'brushed steel'),
    createBlock([x, 6, railDepth], [x, 135, railDepth], [30, 30], 4, 'brushed steel'),
  ];
  return {
    camera: { azimuth: 26, elevation: 10 },
    components: [
      definePart('Adjustable feet, pair', [0, -90, 0], createFoot(-230), createFoot(230)),
      definePart(
        `Flush pipe 45 mm, depth ${depth} mm`,
        [0, 0, 900],
        createTube(
          [
            [0, height - 440, 30],
            [0, 350, 30],
            [0, 350, depth],
          ],
          48,
          'rubber',
        ),
        createStack([0, 350, depth - 25], Z_AXIS, [[62, 25, 'rubber'], createBoreSegment(46)]),
      ),
      defineBody(
        createPost(-230),
        createRail(150, 40),
        createRail(285, 56),
        createPanel([0, height - 245, 0], [416, 420], depth - 6, 36, 'white'),
        [330, 360, 390].map((distance) =>
          createPanel([0, height - distance, depth - 6], [320, 10], 1, 5, 'bowl'),
        ),
        createPanel([0, openingHeight, depth - 6], [226, 146], 6, 12, 'bore'),
        createRail(height - 17, 34),
        createPost(230),
        [-90, 90].flatMap((x) =>
          createStack([x, 285, depth], Z_AXIS, [
            [28, 6, 'brushed steel'],
            [12, 34, 'brushed steel'],
          ]),
        ),
      ),
      definePart(
        'Outlet bend DN 90',
        [0, 0, 900],
        createTube(
          [
            [0, 70, depth - 70],
            [0, 205, depth - 70],
            [0, 205, depth - 6],
          ],
          90,
          'rubber',
        ),
        createStack([0, 205, depth - 10], Z_AXIS, [[112, 44, 'rubber'], createBoreSegment(90)]),
      ),
      defineHiddenPart(
        'Flush valve seal 63 mm',
        [0, 500, 0],
        createSealRing([40, height - 440, 50], 63, 9),
      ),
      defineHiddenPart(
        `Dual flush valve, depth ${depth} mm`,
        [0, 550, 0],
        createStack([40, height - 430, 50], Y_AXIS, [
          [76, 14, 'gray'],
          [48, 34, 'white'],
          [80, 100, 'white'],
          [84, 20, 'blue'],
          [36, 70, 'white'],
          createBoreSegment(28),
        ]),
      ),
      defineHiddenPart(
        'Fill valve G 3/8',
        [0, 480, 0],
        createStack([-140, height - 380, 50], Y_AXIS, [
          [24, 100, 'gray'],
          [64, 60, 'blue'],
          [24, 24, 'gray'],
          [52, 34, 'white'],
          ...createThreadSegments(20, 8, 'brushed brass'),
        ]),
      ),
      definePart(
        'Service opening cover',
        [0, 0, 900],
        createPanel([0, openingHeight, depth], [210, 130], 4, 8, 'gray'),
        [-40, 40].flatMap((x) =>
          createStack([x, openingHeight, depth + 4], Z_AXIS, [
            [30, 4, 'white'],
            createBoreSegment(16),
          ]),
        ),
      ),
    ],
  };
}

/** Each of `buttons` is `[x, width, height]`. */
export function buildFlushPlate({ series, buttons, cornerRadius }) {
  const createRods = (distance, y, segments) =>
    [-distance, distance].flatMap((x) => createStack([x, y, -100], Z_AXIS, segments));
  return {
    camera: { azimuth: 30, elevation: 14 },
    components: [
      defineHiddenPart(
        'Spacer bolts, pair',
        [0, -50, -720],
        createRods(30, -40, [[10, 80, 'gray'], [20, 10, 'gray'], createBoreSegment(7)]),
      ),
      defineHiddenPart(
        'Push rods, pair',
        [0, 60, -620],
        createRods(22, 20, [
          [7, 70, 'white'],
          [13, 16, 'blue'],
          [18, 4, 'blue'],
        ]),
      ),
      defineHiddenPart(
        `${series} mounting frame`,
        [0, 0, -400],
        createPanel([0, 0, -12], [232, 150], 12, 8, 'gray'),
        createPanel([0, 0, 0], [196, 114], 0.1, 6, 'bowl'),
      ),
      definePart(
        `${series} face plate`,
        [0, 0, 0],
        createPanel([0, 0, 0], [246, 164], 10, Math.min(cornerRadius, 16)),
        buttons.map(([x, width, height]) =>
          createPanel([x, 0, 10], [width + 4, height + 4], 0.1, cornerRadius + 2, 'bore'),
        ),
      ),
      definePart(
        `${series} button set`,
        [0, 0, 420],
        buttons.map(([x, ...size]) => createPanel([x, 0, 10], size, 2.5, cornerRadius)),
      ),
    ],
  };
}
