/** A row is `[text, options, correctIndex, explanation]`. */
function defineQuestions(rows) {
  return rows.map(([text, options, correctIndex, explanation]) => ({
    text,
    options,
    correctIndex,
    explanation,
  }));
}

/** A negative `ageDays` schedules the quiz. */
export const QUIZZES = {
  thermostats: {
    title: 'Shower thermostats',
    description: 'Connect, calibrate and troubleshoot a thermostat so that nobody gets scalded.',
    productLine: 'Thermostats and showers',
    points: 20,
    passMark: 80,
    ageDays: 2,
    questions: defineQuestions([
      [
        'At which temperature does the safety stop of a shower thermostat usually engage?',
        ['32 °C', '38 °C', '45 °C', '55 °C'],
        1,
        '38 °C is close to body temperature. Hotter water needs a deliberate press of the button.',
      ],
      [
        'You are facing the wall. Where does the hot water connect?',
        ['On the left', 'On the right', 'On either side'],
        0,
        'Hot is left and cold is right. With swapped supplies, a standard cartridge delivers only hot or only cold water.',
      ],
      [
        'What do the check valves in the inlets prevent?',
        [
          'Limescale in the cartridge',
          'Dripping from the shower head',
          'Crossflow between hot and cold pipes',
          'Water hammer',
        ],
        2,
        'The shut-off valve sits behind the mixing chamber, so both supplies stay connected to each other even when the shower is off.',
      ],
      [
        'What is the standard distance between the connections of an exposed thermostat?',
        ['100 mm', '120 mm', '150 mm', '180 mm'],
        2,
        'The centres are 150 mm apart. S-unions make up for small deviations.',
      ],
      [
        'You measure 42 °C at the safety stop. What do you do?',
        [
          'Turn the water heater down',
          'Throttle the hot supply',
          'Fit a flow limiter',
          'Set 38 °C by thermometer and refit the handle',
        ],
        3,
        'Pressures and temperatures on site differ from those in the factory, so the handle has to be calibrated to the measured temperature.',
      ],
    ]),
  },
  hygiene: {
    title: 'Drinking water hygiene',
    description: 'Temperatures, stagnation and backflow: what keeps drinking water safe.',
    points: 30,
    passMark: 75,
    ageDays: 9,
    questions: defineQuestions([
      [
        'In which temperature range do legionella multiply best?',
        ['5–15 °C', '25–45 °C', '60–70 °C'],
        1,
        'They thrive in lukewarm water. Keep cold water below 25 °C and circulating hot water at 55 °C or more.',
      ],
      [
        'Which temperature must a large water heater keep at its outlet?',
        ['45 °C', '50 °C', '60 °C'],
        2,
        'With 60 °C at the outlet, the circulation can return at no less than 55 °C.',
      ],
      [
        'A washbasin is removed for good. What happens to its supply pipe?',
        ['It is cut back to the branch', 'It is capped at the wall', 'Its angle valve is closed'],
        0,
        'Water stagnates in a dead leg and can contaminate the rest of the installation.',
      ],
      [
        'Which protection separates drinking water from a category 5 fluid?',
        ['A check valve', 'A fine filter', 'An air gap'],
        2,
        'Category 5 fluids carry microbes, which can pass a closed valve. They need a physical break.',
      ],
    ]),
  },
  cisterns: {
    title: 'Servicing concealed cisterns',
    description: 'Find and fix the common faults without touching a tile.',
    productLine: 'Concealed cisterns',
    points: 25,
    passMark: 75,
    ageDays: 20,
    questions: defineQuestions([
      [
        'Water trickles into the pan, and the level is below the overflow. What is the likely cause?',
        ['The flush valve seal', 'The fill valve', 'The outlet bend'],
        0,
        'Below the overflow, water can reach the pan only past the seal of the flush valve.',
      ],
      [
        'The level keeps rising until water runs into the overflow. Which part do you check?',
        ['The flush pipe', 'The fill valve', 'The push rods'],
        1,
        'The fill valve is not closing. Check that its float moves freely, and clean or replace its diaphragm.',
      ],
      [
        'How do you reach the valves in a tiled wall?',
        [
          'By removing the pan',
          'By cutting out a tile',
          'Through the opening behind the flush plate',
        ],
        2,
        'The stop valve, fill valve and flush valve can all be reached through the service opening.',
      ],
      [
        'What does the one-metre mark on the frame refer to?',
        ['The bare floor', 'The finished floor', 'The centre of the drain'],
        1,
        'Measured from the bare floor, the pan would end up too low by the thickness of screed and tiles.',
      ],
    ]),
  },
  mixers: {
    title: 'Single-lever mixers',
    description: 'The essentials of fitting and repairing basin and kitchen mixers.',
    productLine: 'Basin and kitchen mixers',
    points: 15,
    passMark: 75,
    ageDays: 34,
    questions: defineQuestions([
      [
        'Why do you flush the pipes before you connect a new mixer?',
        ['To test the pressure', 'To wash out swarf and debris', 'To warm up the seals'],
        1,
        'Particles scratch the ceramic discs of the cartridge and clog the aerator.',
      ],
      [
        'A mixer has three connection hoses. What is it typically made for?',
        ['An instantaneous heater', 'A circulation pipe', 'An open-outlet water heater'],
        2,
        'A low-pressure mixer shuts off the water before the heater, so that the tank is never under mains pressure.',
      ],
      [
        'Hot and cold flow have both become weak at one basin. What do you check first?',
        ['The aerator', 'The pressure reducer', 'The water heater'],
        0,
        'A fault at one outlet that affects both supplies points to the part they share, and the aerator scales up first.',
      ],
      [
        'The spout of a mains-pressure mixer keeps dripping. Which part do you replace?',
        ['The aerator', 'The cartridge', 'The base seal'],
        1,
        'Only the cartridge shuts the water off. Close both angle valves before you take it out.',
      ],
    ]),
  },
  drainage: {
    title: 'Traps and drainage',
    description: 'Keep the water moving and the smell in the pipe.',
    points: 15,
    passMark: 66,
    ageDays: 55,
    questions: defineQuestions([
      [
        'How deep must the water seal of a trap be under EN 12056?',
        ['At least 25 mm', 'At least 50 mm', 'At least 100 mm'],
        1,
        '50 mm leaves a reserve against evaporation and pressure changes in the pipe.',
      ],
      [
        'A basin trap gurgles whenever the toilet is flushed. What is the likely cause?',
        ['Poor venting of the pipe', 'High supply pressure', 'A loose waste plug'],
        0,
        'Without enough air, the flush creates suction that draws air through the trap and can empty it.',
      ],
      [
        'A floor drain in a cellar starts to smell in summer. What do you try first?',
        ['Sealing the grate', 'Pouring in drain cleaner', 'Refilling the trap with water'],
        2,
        'The water seal of a rarely used drain evaporates and lets sewer gas through.',
      ],
    ]),
  },
  finishes: {
    title: 'Caring for coloured finishes',
    description: 'What to tell your customer about matte black and brushed brass.',
    points: 10,
    passMark: 66,
    ageDays: -7,
    questions: defineQuestions([
      [
        'Which cleaner is suitable for limescale on a mixer?',
        ['Chlorine bleach', 'A mild one based on citric acid', 'Scouring cream'],
        1,
        'Chlorine and abrasives damage the coating. Rinse with clear water afterwards.',
      ],
      [
        'Where does spray cleaner belong?',
        ['On the cloth', 'Directly on the mixer', 'Under the lever'],
        0,
        'Spray creeps into gaps, where it cannot be rinsed off and keeps attacking the material.',
      ],
      [
        'How do you tighten a coated union nut?',
        ['With water pump pliers', 'With a pipe wrench', 'With a smooth-jawed wrench'],
        2,
        'Serrated jaws cut through the coating.',
      ],
    ]),
  },
};
