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
import { addVectors, X_AXIS, Y_AXIS } from '../geometry/vectors.js';
import { defineBody, defineHiddenPart, definePart } from './components.js';

function defineCartridge(diameter, origin, axis, distance) {
  const solids = createStack(origin, axis, [
    [diameter, 7, 'blue'],
    [diameter, 24, 'white'],
    [diameter - 9, 8, 'gray'],
    [9, 14, 'brushed brass'],
  ]);
  const offset = addVectors([0, 0, 0], axis, distance);
  return defineHiddenPart(`Ceramic cartridge ${diameter} mm`, offset, solids);
}

function defineCartridgeNut(diameter, origin, axis, distance) {
  const solids = createStack(origin, axis, [
    ...createThreadSegments(diameter + 5, 4, 'brushed brass'),
    [diameter, 5, 'brushed brass'],
    createBoreSegment(diameter - 7),
  ]);
  const offset = addVectors([0, 0, 0], axis, distance);
  return defineHiddenPart(`Cartridge nut M${diameter + 5}`, offset, solids);
}

function defineMountingParts(hoseLength, baseDiameter) {
  return [
    defineHiddenPart(
      `Connection hose G 3/8, ${hoseLength} mm`,
      [0, -75, 0],
      createTube(
        [
          [0, -20, 0],
          [0, -85, 0],
          [0, -85, 100],
          [0, -25, 100],
        ],
        11,
        'brushed steel',
      ),
      createStack([0, -30, 0], Y_AXIS, [
        [14, 16, 'chrome'],
        ...createThreadSegments(10, 5, 'brushed brass'),
      ]),
      createStack([0, -34, 100], Y_AXIS, [
        [14, 16, 'chrome'],
        [21, 13, 'chrome'],
        createBoreSegment(15),
      ]),
    ),
    defineHiddenPart(
      'Fixing set M32',
      [0, -35, 0],
      createStack([0, -36, 0], Y_AXIS, [
        [42, 9, 'brushed brass'],
        [54, 2, 'brushed steel'],
        [52, 3, 'rubber'],
        ...createThreadSegments(32, 7, 'brushed brass'),
        createBoreSegment(26),
      ]),
    ),
    defineHiddenPart(
      `Base seal ${baseDiameter} mm`,
      [0, -24, 0],
      createSealRing([0, 0, 0], baseDiameter),
    ),
  ];
}

function defineAerator(thread, origin) {
  return definePart(
    `Aerator M${thread}`,
    [0, -35, 0],
    createStack(origin, Y_AXIS, [
      [thread, 10],
      ...createThreadSegments(thread - 1, 2),
      [thread - 5, 1, 'blue'],
      [thread - 10, 1, 'gray'],
    ]),
  );
}

export function buildBasinMixer({ series, spoutHeight, reach, cornerRadius }) {
  const height = spoutHeight + 39;
  const createSection = (bottom, top, width, material) =>
    createBlock(
      [0, bottom, 0],
      [0, top, 0],
      [width, width],
      cornerRadius + (width - 44) / 2,
      material,
    );
  const outlet = [0, spoutHeight, reach];
  const isRound = cornerRadius > 20;
  const spoutSize = isRound ? [29, 27] : [36, 19];
  const leverWidth = isRound ? 13 : 34;
  const front = isRound ? 18 : 21;
  return {
    camera: { azimuth: 54, elevation: 15 },
    outlet,
    components: [
      ...defineMountingParts(height > 200 ? 600 : 450, 46),
      definePart(
        `${series} base ring`,
        [0, -10, 0],
        createSection(0, 5, 52),
        createSection(5, 5.1, 38, 'bore'),
      ),
      defineAerator(24, outlet),
      defineBody(
        createSection(5, height, 44),
        createSection(height, height + 2, 39, 'bore'),
        createBlock(
          [0, height - 30, front],
          [0, height - 21, reach + 18],
          spoutSize,
          cornerRadius * 0.65,
        ),
      ),
      defineCartridge(35, [0, height - 35, 0], Y_AXIS, 55),
      defineCartridgeNut(35, [0, height, 0], Y_AXIS, 88),
      definePart(
        `${series} lever`,
        [0, 120, 0],
        createSection(height + 2, height + 32, 44),
        createBlock(
          [0, height + 26, front],
          [0, height + 38, 98],
          [leverWidth, 9],
          cornerRadius / 3,
          FINISH,
          { endSize: [leverWidth - 2, 6] },
        ),
      ),
    ],
  };
}

export function buildKitchenMixer({ series, height, reach, bendRadius, hasSpray }) {
  const outletHeight = height - bendRadius - 25;
  const bevel = bendRadius * 0.58;
  const spoutPath = [
    [110, 0],
    [height - bendRadius - 20, 0],
    [height - bevel, 0],
    [height, bevel],
    [height, bendRadius],
    [height, reach - bendRadius],
    [height, reach - bevel],
    [height - bevel, reach],
    [outletHeight, reach],
  ]
    .filter(([, z]) => 2 * z !== reach)
    .map(([y, z]) => [0, y, z]);
  const outletPart = hasSpray
    ? definePart(
        `${series} pull-out spray`,
        [0, -50, 0],
        createStack([0, outletHeight - 84, reach], Y_AXIS, [
          [33, 4, 'rubber'],
          [38, 30],
          [38, 52, FINISH, 27],
        ]),
        createBlock(
          [17, outletHeight - 55, reach],
          [20, outletHeight - 55, reach],
          [11, 26],
          6,
          'rubber',
        ),
      )
    : defineAerator(28, [0, outletHeight - 12, reach]);
  return {
    camera: { azimuth: 48, elevation: 12 },
    outlet: [0, outletHeight - (hasSpray ? 84 : 12), reach],
    components: [
      ...defineMountingParts(600, 52),
      defineBody(
        createStack([0, 0, 0], Y_AXIS, [
          [56, 6],
          [48, 104],
          [32, 4],
        ]),
      ),
      defineHiddenPart(
        'Spout seal set',
        [0, 35, 0],
        createSealRing([0, 100, 0], 26),
        createSealRing([0, 112, 0], 26),
      ),
      outletPart,
      definePart(`${series} swivel spout ${height} mm`, [0, 65, 0], createTube(spoutPath, 26)),
      defineBody(createCylinder([18, 62, 0], [46, 62, 0], 40)),
      defineCartridge(28, [10, 62, 0], X_AXIS, 70),
      defineCartridgeNut(28, [40, 62, 0], X_AXIS, 125),
      definePart(
        `${series} side lever`,
        [175, 0, 0],
        createCylinder([48, 62, 0], [76, 62, 0], 40),
        createCylinder([63, 81, 0], [76, 165, 0], 10),
      ),
    ],
  };
}
