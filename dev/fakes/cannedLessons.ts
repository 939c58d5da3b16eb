import { readPromptField } from './readPromptField';

type CannedSegment = [
  title: string,
  minutes: number,
  intent: string,
  activity: string,
  materials: string[],
  checkpoints: string[],
];

const DIFFUSION_LESSON: CannedSegment[] = [
  [
    'Mystery bottle',
    5,
    'hook',
    'Put your hand up when the smell reaches you. How did it cross the room?',
    ['Scented oil'],
    ['7.3'],
  ],
  [
    'How particles move',
    10,
    'explain',
    'Watch the marbles in the tray. Sketch what you see and label it with the key terms.',
    ['Marbles', 'Tray'],
    ['2.1', '2.5'],
  ],
  [
    'Diffusion stations',
    20,
    'explore',
    'In threes, time how fast the dye spreads in cold and warm water. Record it as a table or a drawing.',
    ['Beakers', 'Food dye', 'Stopwatches'],
    ['7.1'],
  ],
  [
    'Compare results',
    10,
    'discuss',
    'Join another group. Do your results agree? Use particles to explain any difference.',
    ['Results sheet'],
    ['8.3'],
  ],
  [
    'Exit ticket',
    5,
    'check',
    'Draw or write why a smell spreads faster in a warm room.',
    ['Exit slips'],
    ['6.4', '5.1'],
  ],
];

/* These two suit any subject. `{topic}` stands for the lesson's title. */

const ENQUIRY_LESSON: CannedSegment[] = [
  [
    'Notice and wonder',
    6,
    'hook',
    'Look at the example on the board. Write one thing you notice and one question about “{topic}”.',
    ['Sticky notes'],
    ['7.2'],
  ],
  [
    'The big idea',
    10,
    'explain',
    'Follow the explanation and the diagram. Put three key words in your own words.',
    ['Key word cards'],
    ['2.1', '2.5'],
  ],
  [
    'Choose a challenge',
    20,
    'explore',
    'In threes, pick a challenge card. Show your answer as a diagram, a model or a short talk.',
    ['Challenge cards', 'Large paper'],
    ['7.1', '5.2'],
  ],
  [
    'Gallery walk',
    9,
    'discuss',
    'Visit two other groups. Leave each one a strength and a question.',
    ['Sticky notes'],
    ['8.3'],
  ],
  [
    'Show what you know',
    5,
    'check',
    'On your own, explain the main idea of “{topic}” with one example.',
    ['Exit slips'],
    ['6.4'],
  ],
];

const PRACTICE_LESSON: CannedSegment[] = [
  [
    'Brain dump',
    5,
    'recall',
    'Books closed. Write or draw everything you already know about “{topic}”.',
    ['Mini whiteboards'],
    ['3.1'],
  ],
  [
    'Watch me think',
    8,
    'explain',
    'Follow the worked example. Note each step, and why it comes next.',
    ['Worked example'],
    ['3.2'],
  ],
  [
    'Try one together',
    12,
    'guided',
    'Finish the half-done example with your partner. Hold up each step before you go on.',
    ['Mini whiteboards'],
    ['5.3', '8.5'],
  ],
  [
    'Your turn',
    15,
    'practice',
    'Choose where to start on the task sheet. Take a hint card if you get stuck.',
    ['Task sheet', 'Hint cards'],
    ['8.2'],
  ],
  [
    'Spot the mistake',
    6,
    'check',
    'The answer on the board has one mistake. Find it, fix it and say why.',
    [],
    ['6.4'],
  ],
  [
    'Next steps',
    4,
    'reflect',
    'Finish these sentences: “Now I can…” and “Next I need to…”.',
    [],
    ['9.3'],
  ],
];

/** Returns a lesson that suits the intentions: the first, or the one after the rejected one. */
export function getCannedOutline(prompt: string): unknown {
  const isAboutDiffusion = /diffusion/i.test(readPromptField(prompt, 'Learning intentions'));
  const rejectedTitles = readPromptField(prompt, 'Rejected outline').split('; ');
  const lessons = [
    ...(isAboutDiffusion ? [DIFFUSION_LESSON] : []),
    ENQUIRY_LESSON,
    PRACTICE_LESSON,
  ];
  const rejectedIndex = lessons.findIndex((lesson) =>
    lesson.some(([title]) => rejectedTitles.includes(title)),
  );
  const lesson = lessons[(rejectedIndex + 1) % lessons.length] ?? [];
  return { segments: lesson.map(([title, minutes, intent]) => ({ title, minutes, intent })) };
}

export function getCannedSegment(prompt: string): unknown {
  const segmentTitle = readPromptField(prompt, 'Segment');
  const segment = [...DIFFUSION_LESSON, ...ENQUIRY_LESSON, ...PRACTICE_LESSON].find(
    ([title]) => title === segmentTitle,
  );
  if (!segment) throw new Error(`segmentTitle "${segmentTitle}" is not in a canned lesson`);
  const [, , , activity, materials, checkpoints] = segment;
  return {
    activity: activity.replace('{topic}', () => readPromptField(prompt, 'Lesson')),
    materials,
    checkpoints,
  };
}
