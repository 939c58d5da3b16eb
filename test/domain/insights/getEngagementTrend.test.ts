import { addDays } from 'date-fns/addDays';
import { getEngagementTrend, MAX_TREND_POINT_COUNT } from '@/domain/insights';
import { toCalendarDate } from '@/domain/time';

const MONDAY = new Date(2027, 0, 4);

function createDays(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: toCalendarDate(addDays(MONDAY, index)),
    ratingSum: 3,
    ratingCount: 1,
  }));
}

it.each([
  [41, 'day'],
  [42, 'week'],
  [365, 'month'],
  [3650, 'quarter'],
  [5000, 'year'],
])('averages %i days by %s, within the point limit', (dayCount, expectedPeriod) => {
  const { period, points } = getEngagementTrend(createDays(dayCount));

  expect(period).toBe(expectedPeriod);
  expect(points.length).toBeLessThanOrEqual(MAX_TREND_POINT_COUNT);
});

it('weights a period by its ratings, not by its days', () => {
  const days = createDays(42);
  days[0] = { ...days[0], ratingSum: 30, ratingCount: 6 };

  const [firstWeek] = getEngagementTrend(days).points;

  expect(firstWeek).toMatchObject({ date: '2027-01-04', meanRating: 4, ratingCount: 12 });
});

it('positions points by date, so that a holiday keeps its length', () => {
  const days = createDays(11).filter((_, index) => [0, 1, 10].includes(index));

  const { points } = getEngagementTrend(days);

  expect(points.map(({ timeFraction }) => timeFraction)).toEqual([0, 0.1, 1]);
});

it('positions a single point at the start', () => {
  expect(getEngagementTrend(createDays(1)).points).toMatchObject([{ timeFraction: 0 }]);
});

it('has no points without ratings', () => {
  expect(getEngagementTrend([]).points).toEqual([]);
});
