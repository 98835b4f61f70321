import {
  createBlock,
  createBoreSegment,
  createCylinder,
  createStack,
  createThreadSegments,
  FINISH,
} from '../geometry/solids.js';
import { X_AXIS, Y_AXIS, Z_AXIS } from '../geometry/vectors.js';
import { defineBody, defineHiddenPart, definePart } from './components.js';

function defineThermostaticCartridge(origin, axis, offset) {
  const solids = createStack(origin, axis, [
    [24, 14, 'brushed steel'],
    [27, 3, 'rubber'],
    [26, 14, 'brushed steel'],
    [29, 3, 'rubber'],
    [31, 18, 'brushed brass'],
    [22, 8, 'red'],
    [10, 14, 'brushed brass'],
  ]);
  return defineHiddenPart('Thermostatic cartridge', offset, solids);
}

export function defineHeadwork(thread, origin, axis, offset) {
  const solids = createStack(origin, axis, [
    [16, 3, 'blue'],
    [18, 14, 'brushed brass'],
    ...createThreadSegments(21, 4, 'brushed brass'),
    [25, 6, 'brushed brass'],
    [8, 16, 'brushed brass'],
  ]);
  return defineHiddenPart(`Ceramic headwork ${thread}`, offset, solids);
}

export function buildExposedThermostat({ series, cornerRadius, hasSpout }) {
  const createSection = (left, right, width, material) =>
    createBlock([left, 0, 70], [right, 0, 70], [width, width], cornerRadius, material);
  const createButton = (x, material) =>
    createBlock([x, 21, 70], [x, 27, 70], [16, 10], 4, material);
  const createPair = (z, segments) =>
    [-75, 75].flatMap((x) => createStack([x, 0, z], Z_AXIS, segments));
  const spout = definePart(
    `${series} bath spout`,
    [0, 0, 110],
    createBlock([0, -6, 90], [0, -14, 190], [56, 18], 7),
  );
  return {
    camera: { azimuth: 28, elevation: 22 },
    components: [
      defineHiddenPart(
        'S-unions G 1/2 × G 3/4, pair',
        [0, 0, -270],
        createPair(-30, [
          ...createThreadSegments(21, 7, 'brushed brass'),
          [30, 8, 'brushed brass'],
          ...createThreadSegments(26, 7, 'brushed brass'),
          createBoreSegment(17),
        ]),
      ),
      definePart(
        'Wall escutcheons 70 mm, pair',
        [0, 0, -130],
        createPair(0, [[70, 12], [70, 5, FINISH, 60], createBoreSegment(27)]),
      ),
      definePart(
        'Outlet nipple G 1/2',
        [0, -70, 0],
        createStack([0, -41, 70], Y_AXIS, [
          ...createThreadSegments(21, 6),
          [26, 8],
          createBoreSegment(15),
        ]),
      ),
      definePart(
        `${series} flow handle`,
        [-135, 0, 0],
        createSection(-150, -102, 46),
        createButton(-124, 'gray'),
      ),
      defineHeadwork('G 1/2', [-120, 0, 70], X_AXIS, [-70, 0, 0]),
      defineBody(
        createPair(17, [
          [34, 18],
          [28, 20],
        ]),
        createSection(-102, -100, 42, 'rubber'),
        createSection(-100, 100, 44),
        createSection(100, 102, 42, 'rubber'),
      ),
      ...(hasSpout ? [spout] : []),
      defineThermostaticCartridge([60, 0, 70], X_AXIS, [75, 0, 0]),
      definePart(
        `${series} temperature handle`,
        [140, 0, 0],
        createSection(102, 150, 46),
        createButton(124, 'red'),
      ),
    ],
  };
}

export function buildConcealedThermostat({ series, cornerRadius }) {
  const createHandle = (y) => [
    createBlock([0, y, 6], [0, y, 12], [56, 56], cornerRadius, 'rubber'),
    createBlock([0, y, 12], [0, y, 52], [54, 54], cornerRadius),
    createCylinder([0, y + 26, 40], [0, y + 46, 40], 8),
  ];
  return {
    camera: { azimuth: 36, elevation: 14 },
    components: [
      defineHiddenPart(
        'Function block',
        [0, 0, -260],
        createCylinder([0, 0, -70], [0, 0, -25], 150, 'blue'),
        [-45, 45].flatMap((y) =>
          createStack([0, y, -25], Z_AXIS, [[44, 20, 'brushed brass'], createBoreSegment(32)]),
        ),
      ),
      definePart(
        `${series} cover plate`,
        [0, 0, 0],
        createBlock([0, 0, 0], [0, 0, 6], [130, 220], cornerRadius * 2),
        [-48, 42].flatMap((y) => createStack([0, y, 6], Z_AXIS, [createBoreSegment(44)])),
      ),
      defineThermostaticCartridge([0, -48, -40], Z_AXIS, [0, 0, 180]),
      defineHeadwork('G 3/4', [0, 42, -20], Z_AXIS, [0, 0, 170]),
      definePart(`${series} temperature knob`, [0, 0, 270], createHandle(-48)),
      definePart(`${series} diverter knob`, [0, 0, 270], createHandle(42)),
    ],
  };
}
