const FLUSH_PIPES_STEP = 'Shut off the water supply and flush both pipes.';
const LEAK_TEST_STEP = 'Run the water and check every joint for leaks.';

/** What the products of a category have in common. `ifcType` is the entity and predefined type. */
export const CATEGORIES = {
  'Basin mixers': {
    ifcType: ['IFCVALVE', 'FAUCET'],
    specs: {
      Cartridge: 'Ceramic, 35 mm',
      Connection: 'G 3/8',
      'Flow rate at 3 bar': '5 l/min',
      'Operating pressure': '1–5 bar',
      'Noise class': 'I',
    },
    steps: [
      FLUSH_PIPES_STEP,
      'Screw in the connection hoses by hand, without twisting them.',
      'Set the mixer with its base seal into the 35 mm tap hole, and tighten the fixing set.',
      'Connect hot water on the left and cold water on the right.',
      LEAK_TEST_STEP,
    ],
    hasCartridgeVideo: true,
  },
  'Kitchen mixers': {
    ifcType: ['IFCVALVE', 'FAUCET'],
    specs: {
      Cartridge: 'Ceramic, 28 mm',
      Connection: 'G 3/8',
      'Flow rate at 3 bar': '8 l/min',
      'Operating pressure': '1–5 bar',
    },
    steps: [
      FLUSH_PIPES_STEP,
      'Set the mixer into the 35 mm tap hole with the lever on the right.',
      'Tighten the fixing set, and connect the hoses to the angle valves.',
      'Grease the spout seals and push in the spout.',
      LEAK_TEST_STEP,
    ],
    hasCartridgeVideo: true,
  },
  Showers: {
    ifcType: ['IFCSANITARYTERMINAL', 'SHOWER'],
    specs: { Connection: 'G 1/2', 'Operating pressure': '1–5 bar', 'Maximum temperature': '60 °C' },
    steps: [
      'Flush the pipe until the water runs clear.',
      'Insert the flow limiter, then the filter seal.',
      'Tighten the connection by hand. Tools damage the surface.',
      LEAK_TEST_STEP,
    ],
  },
  Thermostats: {
    ifcType: ['IFCVALVE', 'MIXING'],
    specs: {
      'Safety stop': '38 °C',
      'Operating pressure': '1–5 bar',
      'Maximum temperature': '70 °C',
    },
    steps: [
      FLUSH_PIPES_STEP,
      'Connect hot water on the left and cold water on the right.',
      'Level the thermostat and seal it against the wall.',
      LEAK_TEST_STEP,
      'Measure the water at the safety stop, and reset the handle if it is not 38 °C.',
    ],
  },
  'Concealed cisterns': {
    ifcType: ['IFCSANITARYTERMINAL', 'CISTERN'],
    specs: {
      'Full flush': '4.5 or 6 l',
      'Reduced flush': '3 l',
      Connection: 'R 1/2',
      Outlet: 'DN 90',
      'Load capacity': '400 kg',
    },
    steps: [
      'Set the feet to the height of the finished floor.',
      'Level the frame and anchor it to the floor and the wall.',
      'Clip in the outlet bend and connect the water supply.',
      LEAK_TEST_STEP,
      'Fit the service opening cover before the wall is closed.',
    ],
  },
  'Flush plates': {
    ifcType: ['IFCDISCRETEACCESSORY', 'USERDEFINED'],
    specs: {
      Actuation: 'Dual flush, from the front',
      'Suitable for': 'Muralis concealed cisterns',
    },
    steps: [
      'Cut the service shaft flush with the tiles.',
      'Fix the mounting frame with the spacer bolts.',
      'Shorten the push rods to the wall thickness and lock them.',
      'Hook in the face plate and test both flush volumes.',
    ],
  },
  Ceramics: {
    ifcType: ['IFCSANITARYTERMINAL', 'WASHHANDBASIN'],
    specs: { Material: 'Vitreous china' },
    steps: [
      'Check the ceramic for transport damage.',
      'Set it in position, level it and fix it without tension.',
      'Connect the outlet.',
      LEAK_TEST_STEP,
      'Seal the joint with sanitary silicone.',
    ],
  },
  'Drains and valves': {
    ifcType: ['IFCWASTETERMINAL', 'WASTETRAP'],
    specs: { Material: 'Brass' },
    steps: [
      'Clean the threads and sealing faces.',
      'Fit the parts in the order of the exploded view.',
      'Tighten the nuts with a smooth-jawed wrench.',
      LEAK_TEST_STEP,
    ],
  },
};
