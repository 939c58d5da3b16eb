import { formatOverrun, formatPeriod, formatSampleSize } from '@/features/insights/formatters';

it.each([
  [2.46, '+2.5 min'],
  [-1, '−1 min'],
  [0.04, 'On time'],
  [-0.04, 'On time'],
])('formats an overrun of %d minutes as %s', (minutes, expectedText) => {
  expect(formatOverrun(minutes)).toBe(expectedText);
});

it.each([
  ['day', '1 Jul 2024'],
  ['week', 'Week of 1 Jul 2024'],
  ['month', 'Jul 2024'],
  ['quarter', 'Jul–Sep 2024'],
  ['year', '2024'],
] as const)('names a %s as %s', (period, expectedText) => {
  expect(formatPeriod('2024-07-01', period)).toBe(expectedText);
});

it('groups the digits of a large sample', () => {
  const sample = { lessonCount: 10_000, segmentCount: 115_000, isSufficient: true };

  expect(formatSampleSize(sample)).toBe('From 115,000 segments in 10,000 lessons');
});
