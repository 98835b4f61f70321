import {
  createBlock,
  createBoreSegment,
  createCylinder,
  createSealRing,
  createStack,
  createThreadSegments,
  createTube,
  FINISH,
} from '../geometry/solids.js';
import { getCirclePoints, Y_AXIS, Z_AXIS } from '../geometry/vectors.js';
import { defineBody, defineHiddenPart, definePart } from './components.js';

const DOWNWARD_AXIS = [0, -1, 0];

function getNozzlePoints(diameter) {
  return [1, 2, 3, 4].flatMap((ringNumber) =>
    getCirclePoints(diameter * 0.095 * ringNumber, 6 * ringNumber),
  );
}

function defineFilter(origin, axis, offset) {
  const solids = createStack(origin, axis, [
    [19, 3, 'rubber'],
    [13, 4, 'brushed steel', 8],
  ]);
  return defineHiddenPart('Filter seal G 1/2', offset, solids);
}

function defineFlowLimiter(flowRate, origin, axis, offset) {
  const solids = createStack(origin, axis, [
    [15, 6, 'white'],
    [17, 2, flowRate > 9 ? 'red' : 'blue'],
    createBoreSegment(10),
    [6, 1, 'white'],
  ]);
  return defineHiddenPart(`Flow limiter ${flowRate} l/min`, offset, solids);
}

export function buildHandShower({ series, diameter, flowRate }) {
  const center = 125 + diameter / 2;
  return {
    camera: { azimuth: 32, elevation: 10 },
    components: [
      definePart(
        'Hose cone G 1/2',
        [0, -85, 0],
        createStack([0, -24, 0], Y_AXIS, [[19, 26, FINISH, 23], [24, 6], createBoreSegment(19)]),
      ),
      defineFilter([0, 0, 0], Y_AXIS, [0, -55, 0]),
      defineFlowLimiter(flowRate, [0, 4, 0], Y_AXIS, [0, -28, 0]),
      defineBody(
        createStack([0, 6, 0], Y_AXIS, [...createThreadSegments(21, 2), [24, 135, FINISH, 31]]),
        createStack([0, center, -10], Z_AXIS, [
          [diameter - 30, 14, FINISH, diameter],
          [diameter, 12],
        ]),
      ),
      definePart(
        `${series} spray selector`,
        [0, 0, 80],
        createBlock([0, 98, 14], [0, 98, 18], [13, 26], 7, 'gray'),
      ),
      definePart(
        `${series} spray plate ${diameter} mm`,
        [0, 0, diameter * 1.9],
        createCylinder([0, center, 16], [0, center, 18], diameter - 10, 'white'),
        getNozzlePoints(diameter).map(([x, y]) =>
          createCylinder([x, center + y, 18], [x, center + y, 19], 3.4, 'gray'),
        ),
      ),
    ],
  };
}

export function buildOverheadShower({ series, diameter, cornerRadius, flowRate }) {
  const createPlate = (top, bottom, width, material) =>
    createBlock([0, top, 350], [0, bottom, 350], [width, width], cornerRadius, material);
  return {
    camera: { azimuth: 52, elevation: -22 },
    components: [
      definePart(
        `${series} wall escutcheon`,
        [0, 0, -70],
        createBlock([0, 130, 0], [0, 130, 10], [64, 64], cornerRadius),
        createStack([0, 130, 10], Z_AXIS, [createBoreSegment(22)]),
      ),
      definePart(
        'Shower arm 350 mm',
        [0, 0, 0],
        createTube(
          [
            [0, 50, 350],
            [0, 75, 350],
            [0, 130, 350],
            [0, 130, 290],
            [0, 130, 250],
            [0, 130, 10],
          ],
          22,
        ),
      ),
      defineFilter([0, 55, 350], DOWNWARD_AXIS, [0, -30, 0]),
      defineFlowLimiter(flowRate, [0, 50, 350], DOWNWARD_AXIS, [0, -60, 0]),
      definePart(
        'Ball joint G 1/2',
        [0, -95, 0],
        createStack([0, 55, 350], DOWNWARD_AXIS, [
          [28, 18],
          [18, 8],
          [26, 16, FINISH, 42],
          createBoreSegment(20),
        ]),
      ),
      defineHiddenPart('Ball joint seal 30 mm', [0, -120, 0], createSealRing([0, 12, 350], 30)),
      definePart(
        `${series} shower head ${diameter} mm`,
        [0, -210, 0],
        createPlate(12, 0, diameter),
        createPlate(0, -1, diameter - 16, 'gray'),
        getNozzlePoints(diameter).map(([x, z]) =>
          createCylinder([x, -1, 350 + z], [x, -3, 350 + z], 6, 'white'),
        ),
      ),
    ],
  };
}
