import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import { groupBy, sumBy } from '../collections';
import { type CalendarDate, parseCalendarDate, toCalendarDate } from '../time';
import type { DailyRatings, RatingTotals } from './insightTotals';

/** Ten years of quarters, and the most that a 320 pt screen can show apart. */
export const MAX_TREND_POINT_COUNT = 41;

/** Shortest first. */
const PERIODS = ['day', 'week', 'month', 'quarter', 'year'] as const;
export type TrendPeriod = (typeof PERIODS)[number];

const PERIOD_START_FUNCTIONS: Record<TrendPeriod, (date: Date) => Date> = {
  day: (date) => date,
  week: startOfISOWeek,
  month: startOfMonth,
  quarter: startOfQuarter,
  year: startOfYear,
};

export interface TrendPoint {
  /** The first day of the period. */
  date: CalendarDate;
  /** The position of `date` from the first point (0) to the last (1). */
  timeFraction: number;
  meanRating: number;
  ratingCount: number;
}

export interface EngagementTrend {
  period: TrendPeriod;
  /** One for each period that has a rating, in ascending date order. */
  points: TrendPoint[];
}

interface DatedRatings extends RatingTotals {
  date: Date;
}

/** Groups `days` by the timestamp of the start of their period. */
function groupByPeriod(
  days: readonly DatedRatings[],
  period: TrendPeriod,
): Map<number, DatedRatings[]> {
  return groupBy(days, ({ date }) => PERIOD_START_FUNCTIONS[period](date).getTime());
}

/** Averages by the shortest period that gives at most `MAX_TREND_POINT_COUNT` points. */
export function getEngagementTrend(ratingsByDate: readonly DailyRatings[]): EngagementTrend {
  const days = ratingsByDate.map((day) => ({ ...day, date: parseCalendarDate(day.date) }));
  const period =
    PERIODS.find((candidate) => groupByPeriod(days, candidate).size <= MAX_TREND_POINT_COUNT) ??
    'year';
  const groups = groupByPeriod(days, period);
  const firstStartMs = Math.min(...groups.keys());
  const spanMs = Math.max(...groups.keys()) - firstStartMs;

  const points = [...groups].map(([startMs, group]) => {
    const ratingCount = sumBy(group, (day) => day.ratingCount);
    return {
      date: toCalendarDate(startMs),
      timeFraction: spanMs === 0 ? 0 : (startMs - firstStartMs) / spanMs,
      meanRating: sumBy(group, (day) => day.ratingSum) / ratingCount,
      ratingCount,
    };
  });
  return { period, points };
}
