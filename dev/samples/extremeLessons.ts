import { INTENTS } from '@/domain/lesson';
import { RATING_VALUES } from '@/domain/reflection';
import type { SampleLesson, SampleSegment } from './SampleLesson';

const LONG_TEXT =
  'Read the two sources, underline each claim, and decide which account is the more reliable. '.repeat(
    8,
  );

const THIRTY_SEGMENTS = Array.from({ length: 30 }, (_, index): SampleSegment => [
  `Station ${index + 1}`,
  1 + (index % 4),
  INTENTS[index % INTENTS.length] ?? null,
  'Move clockwise.',
]);

/** Lessons at the limits that every screen must lay out. */
export const EXTREME_LESSONS: SampleLesson[] = [
  {
    dayOffset: 0,
    details: {
      title:
        'Comparing primary and secondary accounts of the Industrial Revolution in northern mill towns between 1780 and about 1850',
      className: 'Year 9 History, second set (Tuesday and Thursday afternoons)',
      subject: 'History and citizenship',
      learningIntentions: LONG_TEXT,
      targetMinutes: 60,
    },
    segments: [
      [
        'Weighing the evidence in two eyewitness accounts of child labour in cotton mills',
        120,
        'independentPractice',
        LONG_TEXT,
        {
          materials: [
            'Photocopies of the 1833 factory inspection report, one for each pair',
            'Highlighters',
          ],
          teacherNotes: LONG_TEXT,
        },
      ],
      ['Register', 1, null, ''],
    ],
  },
  {
    dayOffset: -1,
    details: {
      title: 'Thirty stations',
      className: '6A',
      subject: 'PE',
      learningIntentions: '',
      targetMinutes: 75,
    },
    segments: THIRTY_SEGMENTS,
    actualMinutes: THIRTY_SEGMENTS.map((_, index) => 1 + (index % 5)),
    ratings: THIRTY_SEGMENTS.map((_, index) => ({ rating: RATING_VALUES[index % 5] ?? null })),
    barriers: Array.from({ length: 20 }, (_, index) => ({
      segmentIndex: index,
      description: `Barrier ${index + 1}. ${LONG_TEXT}`,
      learnersAffected: 'Students who joined this term',
      solution: LONG_TEXT,
      checkpointIds: ['4.2', '7.1', '8.3'],
    })),
  },
  {
    dayOffset: -2,
    details: {
      title: '水的三态 💧 حالات الماء',
      className: '五年级',
      subject: '<b>Science</b> & "more"',
      learningIntentions: 'وصف حالات الماء الثلاث\n描述水的三种状态',
      targetMinutes: 40,
    },
    segments: [
      ['复习 🧊', 10, 'recall', '写出三个例子。'],
      ['تجربة التبخر', 30, 'explore', 'سخّن الماء وسجّل ما تراه.'],
    ],
    actualMinutes: [12, 27],
  },
];
