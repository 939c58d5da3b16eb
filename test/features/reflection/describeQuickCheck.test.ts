import { getQuickChecks } from '@/domain/reflection';
import { describeQuickCheck } from '@/features/reflection/describeQuickCheck';
import { createOutcomeDocument, type OutcomeOptions } from '../../support/createOutcomeDocument';

function describeFirstCheck(outcomes: OutcomeOptions[]) {
  const [check] = getQuickChecks(createOutcomeDocument(outcomes));
  const checkText = describeQuickCheck(check);
  return { ...checkText, segmentLines: checkText.segmentLines.map(({ text }) => text) };
}

it.each<[string, OutcomeOptions[], string[]]>([
  [
    'low engagement',
    [{ actualMinutes: 14, rating: 2 }, { actualMinutes: 37 }],
    [
      'Engagement was rated 1 or 2 for 27% of the teaching time (14 min of 51 min).',
      'Segment 1: 14 min, rated 2',
    ],
  ],
  [
    'engagement without evidence of learning',
    [
      { rating: 5, learningEvidence: 'unchecked' },
      { rating: 4, learningEvidence: 'minority' },
    ],
    [
      '2 segments were rated 4 or 5 with little or no evidence of learning.',
      'Segment 1: rated 5, learning not checked',
      'Segment 2: rated 4, learning seen from a few',
    ],
  ],
  [
    'a long explanation',
    [{ intent: 'explain', plannedMinutes: 18 }, { intent: 'reflect' }],
    [
      '18 min of explaining leads into “Segment 2”, with no practice, discussion or check between.',
      'Segment 1: 18 min',
    ],
  ],
  [
    'a long explanation at the end',
    [{ intent: 'explain', plannedMinutes: 18 }],
    [
      '18 min of explaining ends the lesson, with no practice, discussion or check after it.',
      'Segment 1: 18 min',
    ],
  ],
  [
    'a short check of learning',
    [{ intent: 'assess', actualMinutes: 3 }],
    ['A check of learning got under half its planned time.', 'Segment 1: 3 min of 10 min planned'],
  ],
  [
    'no check of learning',
    [{ intent: 'recall' }, { intent: 'explore' }],
    ['The plan has 20 min in 2 segments, and no check of learning.'],
  ],
])('asks a question with the figures behind %s', (_name, outcomes, expectedLines) => {
  const { question, observation, segmentLines } = describeFirstCheck(outcomes);

  expect(question).toMatch(/\?$/);
  expect([observation, ...segmentLines]).toEqual(expectedLines);
});

it('lists four segments and counts the others', () => {
  const { segmentLines } = describeFirstCheck(Array(7).fill({ actualMinutes: 5, rating: 1 }));

  expect(segmentLines.slice(3)).toEqual(['Segment 4: 5 min, rated 1', 'and 3 more']);
});
