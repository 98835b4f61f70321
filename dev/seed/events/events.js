const BERLIN = 'Aquellia Academy Berlin, Spreeufer 14, 10178 Berlin';
const MUNICH = 'Aquellia Showroom München, Isarring 30, 80805 München';
const HAMBURG = 'Aquellia Forum Hamburg, Speicherkai 6, 20457 Hamburg';

// An event starts `dayOffset` days from today at `hour`, or `hourOffset` hours from now.
// `bookings` holds the state of each test login's booking.
export const EVENTS = [
  {
    title: 'Ask the service team: thermostats',
    description:
      'Bring the fault that you could not solve on site. Our technicians answer live, with the cartridge under the camera.',
    joiningUrl: 'https://meet.aquellia.example/service-hour',
    schedule: { hourOffset: 12, durationHours: 1 },
    capacity: 100,
    points: 20,
    bookings: { employee: 'booked', silverOwner: 'booked' },
  },
  {
    title: 'Concealed cisterns: hands-on workshop',
    description:
      'Mount a frame, connect the cistern and replace the fill and flush valves through the service opening. Everyone works at a wall of their own.\n\nTools and lunch are provided. Please bring safety shoes.',
    location: BERLIN,
    schedule: { dayOffset: 5, hour: 9, durationHours: 7 },
    capacity: 4,
    points: 120,
    bookings: { secondGoldOwner: 'booked', germanEmployee: 'booked', nearSilverOwner: 'booked' },
  },
  {
    title: 'Drinking water hygiene in practice',
    description:
      'Temperatures, stagnation and flushing plans: what to get right from the first pipe to the handover, and how to document it.',
    joiningUrl: 'https://meet.aquellia.example/hygiene',
    schedule: { dayOffset: 9, hour: 16, durationHours: 2 },
    capacity: 60,
    points: 50,
    bookings: { goldOwner: 'booked', employee: 'booked', silverOwner: 'booked' },
  },
  {
    title: 'Level-access showers: drains and sealing',
    description:
      'Plan the slope, set a shower channel and join it to the waterproofing, in new buildings and with little height in old ones.',
    location: MUNICH,
    schedule: { dayOffset: 18, hour: 9, durationHours: 6 },
    capacity: 16,
    points: 100,
  },
  {
    title: 'Partner days with factory tour',
    description:
      'Two days in the foundry, the test laboratory and the showroom, with a first look at next year’s products. Hotel and dinner are included.',
    location: HAMBURG,
    schedule: { dayOffset: 45, hour: 10, durationHours: 29 },
    capacity: 40,
    points: 200,
    bookings: { goldOwner: 'booked', secondGoldOwner: 'booked' },
  },
  {
    title: 'Touchless taps in public washrooms',
    description: 'Sensor ranges, power supply and automatic hygiene flushes.',
    location: HAMBURG,
    schedule: { dayOffset: 12, hour: 13, durationHours: 4 },
    capacity: 12,
    points: 80,
    bookings: { secondGoldOwner: 'booked', employee: 'booked' },
    cancellationReason: 'Our trainer is ill. We will announce a new date soon.',
  },
  {
    title: 'Servicing single-lever mixers',
    description: 'Find the cause of a drip, replace the cartridge and set the temperature limit.',
    location: BERLIN,
    schedule: { dayOffset: -21, hour: 9, durationHours: 4 },
    capacity: 12,
    points: 80,
    bookings: { goldOwner: 'attended', employee: 'attended', germanEmployee: 'noShow' },
  },
  {
    title: 'Planning bathrooms with BIM data',
    description: 'Bring our IFC models into your planning software and keep them up to date.',
    joiningUrl: 'https://meet.aquellia.example/bim',
    schedule: { dayOffset: -2, hour: 15, durationHours: 2 },
    capacity: 50,
    points: 40,
    bookings: {
      silverOwner: 'attended',
      secondGoldOwner: 'booked',
      germanEmployee: 'booked',
      employee: 'cancelled',
    },
  },
  {
    title: 'New products of the season',
    description: 'What is new, what it replaces and which spare parts stay the same.',
    schedule: { dayOffset: 60, hour: 16, durationHours: 1 },
    capacity: 200,
    points: 30,
    publicationDayOffset: 14,
  },
  {
    title: 'Accessible bathrooms',
    description: 'Clearances, heights and supports, and the grants that customers can apply for.',
    location: MUNICH,
    schedule: { dayOffset: 75, hour: 9, durationHours: 7 },
    capacity: 16,
    points: 120,
    publicationDayOffset: null,
  },
];
