import { createInsights, type InsightTotals, type IntentTotals } from '@/domain/insights';

function createTotals(overrides: Partial<InsightTotals> = {}): InsightTotals {
  return {
    lessonCounts: { taught: 0, rated: 0, timed: 0 },
    ratingsByDate: [],
    totalsByIntent: [],
    checkpointCounts: { barriers: [], segments: [] },
    ...overrides,
  };
}

const totalsByIntent: IntentTotals[] = [
  { intent: 'explain', ratingSum: 6, ratingCount: 3, overrunSeconds: 720, timingCount: 3 },
  { intent: 'assess', ratingSum: 4, ratingCount: 1, overrunSeconds: -240, timingCount: 2 },
  { intent: 'reflect', ratingSum: 0, ratingCount: 0, overrunSeconds: 0, timingCount: 0 },
];

it('has no means from two lessons', () => {
  const totals = createTotals({ totalsByIntent, lessonCounts: { taught: 5, rated: 2, timed: 2 } });

  expect(createInsights(totals)).toMatchObject({
    meanRating: null,
    meanOverrunMinutes: null,
  });
});

it('averages engagement over segments, not over intents', () => {
  const totals = createTotals({ totalsByIntent, lessonCounts: { taught: 3, rated: 3, timed: 0 } });

  expect(createInsights(totals).meanRating).toBe(2.5);
});

it('averages the overrun over the timed lessons', () => {
  const totals = createTotals({ totalsByIntent, lessonCounts: { taught: 9, rated: 0, timed: 4 } });

  expect(createInsights(totals).meanOverrunMinutes).toBe(2);
});

it('ranks the rated intents by mean rating', () => {
  expect(createInsights(createTotals({ totalsByIntent })).ratingByIntent).toEqual([
    { intent: 'assess', mean: 4, segmentCount: 1 },
    { intent: 'explain', mean: 2, segmentCount: 3 },
  ]);
});

it('ranks the timed intents by mean overrun', () => {
  expect(createInsights(createTotals({ totalsByIntent })).overrunMinutesByIntent).toEqual([
    { intent: 'explain', mean: 4, segmentCount: 3 },
    { intent: 'assess', mean: -2, segmentCount: 2 },
  ]);
});

it('needs three lessons in each sample', () => {
  const totals = createTotals({ totalsByIntent, lessonCounts: { taught: 5, rated: 2, timed: 3 } });

  const { ratingSample, timingSample } = createInsights(totals);

  expect(ratingSample).toEqual({ lessonCount: 2, segmentCount: 4, isSufficient: false });
  expect(timingSample).toEqual({ lessonCount: 3, segmentCount: 5, isSufficient: true });
});

it('ranks the five most frequent checkpoints, with ties in the order of the guidelines', () => {
  const barriers = Object.entries({ 1.1: 1, 1.2: 1, 1.3: 1, 2.1: 2, 2.2: 1, 6.4: 5 }).map(
    ([checkpointId, count]) => ({ checkpointId, count, recordCount: 8 }),
  );

  const { checkpointRankings } = createInsights(
    createTotals({ checkpointCounts: { barriers, segments: [] } }),
  );

  expect(checkpointRankings.barriers.entries.map(({ checkpoint }) => checkpoint.id)).toEqual([
    '6.4',
    '2.1',
    '1.1',
    '1.2',
    '1.3',
  ]);
});
