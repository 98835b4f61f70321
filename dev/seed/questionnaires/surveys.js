export const SURVEYS = {
  trainings: {
    title: 'Help plan our trainings',
    description: 'Tell us what you would like to learn, and when it suits you.',
    points: 10,
    ageDays: 4,
    questions: [
      {
        type: 'choice',
        text: 'Which topic would help you most?',
        options: [
          'Concealed thermostats',
          'Pre-wall installation',
          'Drinking water hygiene',
          'Accessible bathrooms',
        ],
      },
      {
        type: 'scale',
        text: 'How likely are you to join an online training?',
        minLabel: 'Unlikely',
        maxLabel: 'Very likely',
      },
      { type: 'text', text: 'Which problem on site should a training cover?' },
    ],
  },
  spareParts: {
    title: 'How good is our spare parts service?',
    description: 'Your answers go straight to the team that stocks and ships the parts.',
    points: 15,
    ageDays: 25,
    questions: [
      {
        type: 'choice',
        text: 'Where do you usually get Aquellia spare parts?',
        options: [
          'At the wholesaler’s counter',
          'From the wholesaler’s online shop',
          'From Aquellia service',
        ],
      },
      {
        type: 'scale',
        text: 'How easy is it to identify the right part?',
        minLabel: 'Very hard',
        maxLabel: 'Very easy',
      },
      {
        type: 'scale',
        text: 'How satisfied are you with delivery times?',
        minLabel: 'Not at all',
        maxLabel: 'Completely',
      },
      { type: 'text', text: 'What should we improve first?' },
    ],
  },
};
