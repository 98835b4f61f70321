/** Each key also names the reward's picture. */
export const REWARDS = {
  mug: {
    title: 'Insulated mug',
    description:
      'Double-walled stainless steel, 450 ml. Keeps coffee hot for five hours and fits the van’s cup holder.',
    costPoints: 150,
    minStatus: 'Bronze',
  },
  workLight: {
    title: 'LED work light',
    description:
      '2,000 lumens for dark cellars, with a folding stand, magnets and a battery that lasts a working day.',
    costPoints: 400,
    minStatus: 'Bronze',
  },
  toolBag: {
    title: 'Service tool bag',
    description:
      'A waterproof base, 24 pockets and a padded compartment for cartridges and seals. Tools are not included.',
    costPoints: 650,
    minStatus: 'Bronze',
  },
  jacket: {
    title: 'Softshell jacket',
    description:
      'Windproof and embroidered with your company’s name. We call you about the size before we order it.',
    costPoints: 900,
    minStatus: 'Silver',
  },
  radio: {
    title: 'Job site radio',
    description:
      'DAB+ and Bluetooth in a housing that withstands dust, splashes and a fall from the ladder.',
    costPoints: 1400,
    minStatus: 'Bronze',
  },
  drill: {
    title: 'Cordless drill',
    description:
      '18 V and brushless, with two batteries, a charger and a set of diamond bits for porcelain tiles.',
    costPoints: 2200,
    minStatus: 'Silver',
  },
  thermalCamera: {
    title: 'Thermal camera',
    description:
      'Finds leaks and underfloor heating pipes before you open the floor. Comes with a case and a charger.',
    costPoints: 3800,
    minStatus: 'Gold',
  },
};
