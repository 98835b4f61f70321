import { buildToilet, buildWashbasin } from './models/ceramics.js';
import { buildAngleValve, buildBottleTrap, buildPushWaste } from './models/fittings.js';
import { buildCistern, buildFlushPlate } from './models/flushSystems.js';
import { buildBasinMixer, buildKitchenMixer } from './models/mixers.js';
import { buildHandShower, buildOverheadShower } from './models/showers.js';
import { buildConcealedThermostat, buildExposedThermostat } from './models/thermostats.js';

/** A row is `[modelNumber, name, finishes, parameters]`. A name starts with its series. */
function defineDesigns({ buildModel, getSpecs, ...fields }, rows) {
  return rows.map(([modelNumber, name, finishes, parameters]) => {
    const [series] = name.split(' ');
    const model = buildModel({ series, ...parameters });
    return { ...fields, modelNumber, name, series, finishes, model, specs: getSpecs(parameters) };
  });
}

/** A design is one geometry, which is sold as one product per finish. */
export const DESIGNS = [
  defineDesigns(
    {
      category: 'Basin mixers',
      buildModel: buildBasinMixer,
      getSpecs: ({ spoutHeight, reach }) => ({
        'Spout height': `${spoutHeight} mm`,
        'Spout reach': `${reach} mm`,
      }),
    },
    [
      [
        41010,
        'Lumera basin mixer 90',
        ['chrome', 'matte black', 'brushed brass'],
        { spoutHeight: 90, reach: 115, cornerRadius: 22 },
      ],
      [
        41020,
        'Lumera tall basin mixer 210',
        ['chrome', 'brushed copper'],
        { spoutHeight: 210, reach: 160, cornerRadius: 22 },
      ],
      [
        41110,
        'Kantis basin mixer 100',
        ['chrome', 'matte black'],
        { spoutHeight: 100, reach: 125, cornerRadius: 5 },
      ],
      [
        41210,
        'Solvea basin mixer 70',
        ['brushed steel'],
        { spoutHeight: 70, reach: 100, cornerRadius: 13 },
      ],
    ],
  ),
  defineDesigns(
    {
      category: 'Kitchen mixers',
      buildModel: buildKitchenMixer,
      getSpecs: ({ reach, hasSpray }) => ({
        'Spout reach': `${reach} mm`,
        'Swivel range': hasSpray ? '150°' : '360°',
      }),
    },
    [
      [
        42010,
        'Arvena kitchen mixer',
        ['chrome', 'brushed brass'],
        { height: 340, reach: 190, bendRadius: 95 },
      ],
      [
        42020,
        'Arvena pull-out kitchen mixer',
        ['brushed steel', 'matte black'],
        { height: 400, reach: 210, bendRadius: 105, hasSpray: true },
      ],
      [42110, 'Solvea kitchen mixer', ['chrome'], { height: 300, reach: 220, bendRadius: 45 }],
    ],
  ),
  defineDesigns(
    {
      category: 'Showers',
      buildModel: buildHandShower,
      getSpecs: ({ flowRate }) => ({
        'Flow rate at 3 bar': `${flowRate} l/min`,
        Sprays: 'Rain, soft, massage',
      }),
    },
    [[43010, 'Pluvea hand shower 120', ['chrome', 'matte black'], { diameter: 120, flowRate: 8 }]],
  ),
  defineDesigns(
    {
      category: 'Showers',
      buildModel: buildOverheadShower,
      getSpecs: ({ flowRate }) => ({ 'Flow rate at 3 bar': `${flowRate} l/min`, Sprays: 'Rain' }),
    },
    [
      [
        43110,
        'Pluvea overhead shower 260',
        ['chrome', 'brushed brass'],
        { diameter: 260, cornerRadius: 130, flowRate: 12 },
      ],
      [
        43210,
        'Kantis overhead shower 300',
        ['matte black'],
        { diameter: 300, cornerRadius: 14, flowRate: 15 },
      ],
    ],
  ),
  defineDesigns(
    {
      category: 'Thermostats',
      buildModel: buildExposedThermostat,
      getSpecs: ({ hasSpout }) => ({
        Connection: 'G 1/2, centers 150 ± 12 mm',
        'Flow rate at 3 bar': hasSpout ? '20 l/min' : '14 l/min',
      }),
    },
    [
      [44010, 'Calvia shower thermostat', ['chrome', 'matte black'], { cornerRadius: 23 }],
      [44020, 'Calvia bath thermostat', ['chrome'], { cornerRadius: 23, hasSpout: true }],
    ],
  ),
  defineDesigns(
    {
      category: 'Thermostats',
      buildModel: buildConcealedThermostat,
      getSpecs: () => ({ Connection: 'G 3/4', 'Installation depth': '75–105 mm' }),
    },
    [
      [44110, 'Calvia concealed thermostat', ['brushed brass'], { cornerRadius: 32 }],
      [44210, 'Kantis concealed thermostat', ['chrome'], { cornerRadius: 5 }],
    ],
  ),
  defineDesigns(
    {
      category: 'Concealed cisterns',
      buildModel: buildCistern,
      getSpecs: ({ depth }) => ({ 'Installation depth': `${depth} mm` }),
    },
    [
      [45010, 'Muralis concealed cistern 112', [null], { height: 1120, depth: 120 }],
      [45020, 'Muralis low concealed cistern 88', [null], { height: 880, depth: 150 }],
      [45030, 'Muralis slim concealed cistern 114', [null], { height: 1140, depth: 80 }],
    ],
  ),
  defineDesigns(
    {
      category: 'Flush plates',
      buildModel: buildFlushPlate,
      getSpecs: () => ({ 'Actuation force': 'Under 20 N' }),
    },
    [
      [
        46010,
        'Orbelle flush plate',
        ['white', 'chrome', 'brushed brass'],
        {
          buttons: [
            [-38, 96, 96],
            [56, 60, 60],
          ],
          cornerRadius: 48,
        },
      ],
      [
        46110,
        'Kantis flush plate',
        ['matte black', 'brushed steel'],
        {
          buttons: [
            [-36, 112, 76],
            [60, 64, 76],
          ],
          cornerRadius: 4,
        },
      ],
    ],
  ),
  defineDesigns(
    {
      category: 'Ceramics',
      buildModel: buildWashbasin,
      getSpecs: ({ ledgeDepth }) => ({ 'Tap hole': ledgeDepth ? '35 mm' : 'None' }),
    },
    [
      [
        47010,
        'Ovessa countertop basin 42',
        ['white'],
        { width: 420, depth: 420, cornerRadius: 210 },
      ],
      [
        47020,
        'Ovessa washbasin 60',
        ['white'],
        { width: 600, depth: 460, cornerRadius: 60, ledgeDepth: 95 },
      ],
    ],
  ),
  defineDesigns(
    {
      category: 'Ceramics',
      ifcType: ['IFCSANITARYTERMINAL', 'TOILETPAN'],
      buildModel: buildToilet,
      getSpecs: () => ({ 'Full flush': '4.5 l, rimless', Outlet: 'DN 90' }),
    },
    [
      [47110, 'Ovessa wall-hung WC', ['white'], { depth: 540, cornerRadius: 170 }],
      [47210, 'Kantis compact wall-hung WC', ['white'], { depth: 490, cornerRadius: 80 }],
    ],
  ),
  defineDesigns(
    {
      category: 'Drains and valves',
      buildModel: buildBottleTrap,
      getSpecs: () => ({ Connection: 'G 1 1/4', Outlet: '32 mm', 'Water seal': '50 mm' }),
    },
    [[48010, 'Fluvo bottle trap', ['chrome', 'matte black']]],
  ),
  defineDesigns(
    {
      category: 'Drains and valves',
      buildModel: buildPushWaste,
      getSpecs: () => ({ Connection: 'G 1 1/4', 'Suitable for': 'Basins without an overflow' }),
    },
    [[48110, 'Fluvo push-open waste', ['chrome', 'brushed copper']]],
  ),
  defineDesigns(
    {
      category: 'Drains and valves',
      ifcType: ['IFCVALVE', 'ISOLATING'],
      buildModel: buildAngleValve,
      getSpecs: () => ({ Connection: 'G 1/2', Outlet: 'G 3/8', 'Noise class': 'I' }),
    },
    [[48210, 'Fluvo angle valve', ['chrome']]],
  ),
].flat();
