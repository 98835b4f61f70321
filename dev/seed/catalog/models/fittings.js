import {
  createBlock,
  createBoreSegment,
  createSealRing,
  createStack,
  createThreadSegments,
  FINISH,
} from '../geometry/solids.js';
import { Y_AXIS, Z_AXIS } from '../geometry/vectors.js';
import { defineBody, defineHiddenPart, definePart } from './components.js';
import { defineHeadwork } from './thermostats.js';

function defineRosette(diameter, y, boreDiameter, distance) {
  const solids = createStack([0, y, 0], Z_AXIS, [[diameter, 8], createBoreSegment(boreDiameter)]);
  return definePart(`Wall rosette ${diameter} mm`, [0, 0, -distance], solids);
}

export function buildBottleTrap() {
  return {
    camera: { azimuth: 56, elevation: 14 },
    components: [
      defineRosette(72, 62, 32, 90),
      definePart(
        'Wall pipe 32 mm',
        [0, 0, -45],
        createStack([0, 62, 8], Z_AXIS, [[32, 160], createBoreSegment(29)]),
      ),
      definePart(
        'Trap cup',
        [0, -55, 0],
        createStack([0, 0, 205], Y_AXIS, [[58, 30], createBoreSegment(53)]),
      ),
      defineHiddenPart('Trap cup seal 52 mm', [0, -26, 0], createSealRing([0, 30, 205], 52)),
      defineBody(
        createStack([0, 62, 162], Z_AXIS, [
          [42, 14],
          [36, 12],
        ]),
        createStack([0, 31, 205], Y_AXIS, [[58, 62], [44, 12], createBoreSegment(33)]),
      ),
      definePart(
        'Dip tube G 1 1/4',
        [0, 40, 0],
        createStack([0, 105, 205], Y_AXIS, [[32, 70], [47, 16], createBoreSegment(40)]),
      ),
    ],
  };
}

export function buildPushWaste() {
  return {
    camera: { azimuth: 30, elevation: 20 },
    components: [
      definePart(
        'Lock nut G 1 1/4',
        [0, -62, 0],
        createStack([0, 0, 0], Y_AXIS, [[46, 14], [58, 4], createBoreSegment(41)]),
      ),
      defineHiddenPart('Waste seal 62 mm', [0, -30, 0], createSealRing([0, 18, 0], 62, 7)),
      defineBody(
        createStack([0, 18, 0], Y_AXIS, [
          ...createThreadSegments(42, 11),
          [40, 24],
          [48, 5, 'rubber', 58],
          [63, 2],
          createBoreSegment(44),
        ]),
      ),
      defineHiddenPart(
        'Push mechanism',
        [0, 52, 0],
        createStack([0, 44, 0], Y_AXIS, [
          ...createThreadSegments(9, 3, 'brushed brass'),
          [18, 18, 'brushed brass'],
          [9, 9, 'brushed steel'],
        ]),
      ),
      definePart(
        'Waste plug 66 mm',
        [0, 80, 0],
        createStack([0, 71, 0], Y_AXIS, [
          [40, 8, 'rubber'],
          [66, 4],
          [66, 2, FINISH, 58],
        ]),
      ),
    ],
  };
}

export function buildAngleValve() {
  return {
    camera: { azimuth: 54, elevation: 16 },
    components: [
      defineBody(createStack([0, 0, -26], Z_AXIS, createThreadSegments(21, 13, 'brushed brass'))),
      defineRosette(54, 0, 21, 65),
      defineBody(
        createStack([0, 0, 8], Z_AXIS, [
          [20, 16],
          [25, 32],
        ]),
        createStack([0, 10, 40], Y_AXIS, [[15, 8], ...createThreadSegments(17, 3)]),
      ),
      definePart(
        'Compression nut G 3/8',
        [0, 24, 0],
        createStack([0, 24, 40], Y_AXIS, [[21, 12], createBoreSegment(11)]),
      ),
      defineHeadwork('G 3/8', [0, 0, 25], Z_AXIS, [0, 0, 50]),
      definePart(
        'Angle valve handle',
        [0, 0, 88],
        createBlock([0, 0, 57], [0, 0, 80], [33, 33], 11),
      ),
    ],
  };
}
