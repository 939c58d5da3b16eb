import type { RatingContent, RatingValue } from '@/domain/reflection';
import type { SampleLesson, SampleSegment } from './SampleLesson';

function createDetails(
  title: string,
  className: string,
  learningIntentions: string,
  targetMinutes = 50,
): SampleLesson['details'] {
  return { title, className, subject: 'Science', learningIntentions, targetMinutes };
}

function createRatings(...values: RatingValue[]): Partial<RatingContent>[] {
  return values.map((rating) => ({ rating }));
}

const DIFFUSION_SEGMENTS: SampleSegment[] = [
  [
    'Mystery bottle',
    5,
    'motivate',
    'Put your hand up when the smell reaches you.',
    { materials: ['Scented oil', 'Bottle'] },
  ],
  [
    'How particles move',
    10,
    'explain',
    'Watch the marbles in the tray, then name the key terms.',
    { materials: ['Marble tray'], checkpointIds: ['2.1'] },
  ],
  [
    'Diffusion stations',
    20,
    'explore',
    'In threes, time how fast the dye spreads in cold, warm and hot water.',
    {
      materials: ['Beakers', 'Food dye', 'Stopwatches', 'Results sheet'],
      checkpointIds: ['7.1', '2.5'],
      teacherNotes: 'Pour the hot water yourself. Start with the table by the window.',
    },
  ],
  [
    'Compare results',
    10,
    'collaborate',
    'Join another group. Do your results agree?',
    { materials: ['Results sheet'] },
  ],
  [
    'Exit ticket',
    8,
    'assess',
    'Draw the particles in hot and cold water. Explain the difference in one sentence.',
    { materials: ['Exit slips'], checkpointIds: ['6.4'] },
  ],
];

const FOOD_WEB_SEGMENTS: SampleSegment[] = [
  ['Food chain recap', 6, 'recall', 'Write one food chain from memory.'],
  [
    'From chains to webs',
    18,
    'explain',
    'Follow the arrows as we join three chains.',
    { checkpointIds: ['3.2'] },
  ],
  ['Copy the pond web', 8, 'explain', 'Add the pond web to your book.'],
  [
    'Remove a species',
    12,
    'independentPractice',
    'Choose a species. What changes if it disappears?',
    { materials: ['Species cards'], checkpointIds: ['7.1'] },
  ],
  [
    'Whiteboard check',
    6,
    'assess',
    'Answer three questions on your whiteboard.',
    { materials: ['Mini whiteboards'] },
  ],
];

const FORCES_SEGMENTS: SampleSegment[] = [
  ['Tug of war', 5, 'motivate', 'Predict which way the rope will move.', { materials: ['Rope'] }],
  [
    'Measuring forces',
    25,
    'explore',
    'Balance the ring with three newton meters.',
    { materials: ['Newton meters'], checkpointIds: ['8.3'] },
  ],
  [
    'Share your diagram',
    15,
    'collaborate',
    'Explain your force diagram to a partner.',
    { checkpointIds: ['8.3', '5.1'] },
  ],
  ['Resultant force', 8, 'explain', 'Follow two worked examples.'],
  ['What changed?', 7, 'reflect', 'Revisit your prediction.', { checkpointIds: ['9.3'] }],
];

function createPracticeSegments(topic: string): SampleSegment[] {
  return [
    ['Do now', 6, 'recall', 'Answer five questions from last week.', { checkpointIds: ['3.1'] }],
    [topic, 14, 'explain', 'Watch the model, and note the key words.', { checkpointIds: ['2.1'] }],
    [
      'Work it through together',
      22,
      'guidedPractice',
      'Try each step with your partner before we check it.',
      { materials: ['Worksheet'], checkpointIds: ['5.3'] },
    ],
    [
      'Quick quiz',
      8,
      'assess',
      'Answer on your own, with books closed.',
      { checkpointIds: ['6.4'] },
    ],
  ];
}

export const TYPICAL_LESSONS: SampleLesson[] = [
  {
    dayOffset: 0,
    details: createDetails(
      'Particles and diffusion',
      '7B',
      'Explain diffusion using the particle model.',
    ),
    segments: DIFFUSION_SEGMENTS,
  },
  {
    dayOffset: 0,
    details: createDetails('Food webs', '8A', 'Predict how one change spreads through a food web.'),
    segments: FOOD_WEB_SEGMENTS,
    actualMinutes: [6, 22, 9, 11, 2],
  },
  {
    dayOffset: 1,
    details: createDetails(
      'Series circuits',
      '8C',
      'Build a series circuit and measure its current.',
    ),
    segments: createPracticeSegments('What is current?'),
  },
  {
    dayOffset: 3,
    details: createDetails(
      'Energy stores',
      '10 Physics',
      'Describe how energy moves between stores.',
      60,
    ),
    segments: [],
  },
  {
    dayOffset: -3,
    details: createDetails(
      'Forces in balance',
      '10 Physics',
      'Draw force diagrams and find a resultant force.',
      60,
    ),
    segments: FORCES_SEGMENTS,
    actualMinutes: [6, 28, 13, 9, 4],
    ratings: createRatings(5, 5, 4, 3, 3),
    summary: {
      strengthsSummary: 'Every group had a prediction to defend.',
      actionStep: 'Give a two-minute warning before packing away.',
    },
  },
  {
    dayOffset: -3,
    details: createDetails(
      'Diffusion in liquids',
      '8C',
      'Explain diffusion using the particle model.',
    ),
    segments: DIFFUSION_SEGMENTS,
    actualMinutes: [4, 14, 21, 9, 3],
    ratings: [
      { rating: 5, learningEvidence: 'unchecked' },
      {
        rating: 2,
        learningEvidence: 'minority',
        note: 'The back row lost the thread at "concentration".',
      },
      { rating: 5, learningEvidence: 'unchecked' },
      { rating: 4, learningEvidence: 'majority' },
      { rating: 3, learningEvidence: 'minority' },
    ],
    barriers: [
      {
        segmentIndex: 1,
        description: 'New vocabulary arrived faster than the class could use it.',
        learnersAffected: 'Students new to English',
        solution: 'Picture cards for the key terms, explained in pairs.',
        checkpointIds: ['2.1'],
      },
    ],
    summary: {
      strengthsSummary: 'The bottle got everyone predicting straight away.',
      actionStep: 'Cap the explanation at 8 minutes to protect the exit ticket.',
    },
  },
  {
    dayOffset: -4,
    details: createDetails(
      'States of matter',
      '7B',
      'Compare the particles in solids, liquids and gases.',
    ),
    segments: createPracticeSegments('Three states'),
    actualMinutes: [7, 18, 20, 6],
    ratings: createRatings(4, 2, 4, 4),
    barriers: [
      {
        segmentIndex: 1,
        description: 'The diagrams were hard to read from the back.',
        learnersAffected: '',
        solution: 'Print one copy for each table.',
        checkpointIds: ['1.1', '1.2'],
      },
    ],
    summary: { actionStep: 'Stop after each new word and have pairs use it in a sentence.' },
  },
  {
    dayOffset: -5,
    details: createDetails('Photosynthesis', '8A', 'Write and explain the word equation.'),
    segments: createPracticeSegments('Inside a leaf'),
    actualMinutes: [8, 17, 25],
    ratings: createRatings(3, 3),
  },
  {
    dayOffset: -7,
    details: createDetails('Speed and distance', '10 Physics', 'Calculate speed from a graph.'),
    segments: createPracticeSegments('Reading a gradient'),
    actualMinutes: [6, 15, 22, 8],
    ratings: createRatings(3, 3, 4, 4),
  },
  {
    dayOffset: -11,
    details: createDetails('Using a microscope', '7B', 'Focus a microscope and draw what you see.'),
    segments: createPracticeSegments('Parts of a microscope'),
    actualMinutes: [5, 16, 24, 5],
    ratings: createRatings(4, 3, 5, 3),
  },
  {
    dayOffset: -14,
    details: createDetails(
      'Acids and alkalis',
      '8C',
      'Use the pH scale to sort household liquids.',
    ),
    segments: createPracticeSegments('The pH scale'),
    actualMinutes: [6, 19, 19, 7],
    ratings: createRatings(3, 2, 4, 3),
  },
  {
    dayOffset: -18,
    details: createDetails('Cells', '7B', 'Label a plant cell and an animal cell.'),
    segments: createPracticeSegments('Inside a cell'),
    actualMinutes: [9, 20, 16, 5],
    ratings: createRatings(3, 2, 3, 3),
  },
];
