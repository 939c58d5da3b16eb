import { parsePlanText } from '@/domain/plan-import';

it('reports text without durations', () => {
  expect(parsePlanText('Talk about volcanoes.')).toEqual({
    segments: [],
    unusedLines: ['Talk about volcanoes.'],
    error: 'noDurations',
  });
});

it.each([
  [50_000, null],
  [50_001, 'textTooLong'],
])('gives %i characters the error %s', (length, expectedError) => {
  expect(parsePlanText('Starter (5 min)'.padEnd(length)).error).toBe(expectedError);
});

it.each([
  [100, null],
  [101, 'tooManySegments'],
])('gives %i segments the error %s', (segmentCount, expectedError) => {
  expect(parsePlanText('Task (1 min)\n'.repeat(segmentCount)).error).toBe(expectedError);
});

it('refuses a table of 101 rows that has no header', () => {
  expect(parsePlanText('Task\t5\n'.repeat(101)).error).toBe('tooManySegments');
});

it.each([
  ['3 hours', 120, 180],
  ['1,000 min', 120, 1000],
  ['0 min', 1, 0],
  ['120 min', 120, null],
])('plans %s as %i minutes and flags %s', (duration, plannedMinutes, outOfRangeMinutes) => {
  expect(parsePlanText(`Trip (${duration})`).segments).toMatchObject([
    { plannedMinutes, outOfRangeMinutes },
  ]);
});

it('continues an over-long title in the activity, between two words', () => {
  const [segment] = parsePlanText(`${'fraction '.repeat(10)}(5 min)\nFold`).segments;

  expect(segment).toMatchObject({
    title: 'fraction '.repeat(9).trim(),
    activity: 'fraction\nFold',
    isTitleSplit: true,
  });
});

it('splits an over-long title after its first phrase', () => {
  const description = 'fold '.repeat(20).trim();

  const [segment] = parsePlanText(`5 min - Starter: ${description}`).segments;

  expect(segment).toMatchObject({ title: 'Starter', activity: description });
});

it('does not split a title inside an emoji', () => {
  const [segment] = parsePlanText(`a${'🌋'.repeat(41)} (5 min)`).segments;

  expect(segment.activity).toBe('🌋🌋');
});

it('lists the text that an activity cannot hold as unused', () => {
  const plan = parsePlanText(`Starter (5 min)\n${'a'.repeat(4998)}\nFold`);

  expect(plan.unusedLines).toEqual(['Fold']);
});
