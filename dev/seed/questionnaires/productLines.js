export const PRODUCT_LINES = [
  {
    name: 'Thermostats and showers',
    description: 'Installing, calibrating and servicing exposed and concealed thermostats.',
  },
  {
    name: 'Basin and kitchen mixers',
    description: 'Single-lever mixers, from the connection to the cartridge change.',
  },
  {
    name: 'Concealed cisterns',
    description: 'Muralis frames, fill and flush valves, and flush plates.',
  },
  { name: 'Ceramics', description: 'Fitting and sealing washbasins and wall-hung toilets.' },
];
