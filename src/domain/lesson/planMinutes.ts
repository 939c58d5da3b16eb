import { sumBy } from '../collections';
import { clampToRange, SEGMENT_MINUTES_RANGE } from '../limits';

interface TimedSegment {
  plannedMinutes: number;
}

export function getTotalPlannedMinutes(segments: readonly TimedSegment[]): number {
  return sumBy(segments, (segment) => segment.plannedMinutes);
}

/** Returns the minute of the lesson at which each segment is planned to start. */
export function getStartMinutes(segments: readonly TimedSegment[]): number[] {
  let totalMinutes = 0;
  return segments.map((segment) => {
    const startMinute = totalMinutes;
    totalMinutes += segment.plannedMinutes;
    return startMinute;
  });
}

/**
 * Scales `segments` in proportion so that their minutes add up to `targetMinutes`. Every segment
 * stays within `SEGMENT_MINUTES_RANGE`, so an unreachable target gives the nearest reachable total.
 */
export function fitSegmentsToTarget<Item extends TimedSegment>(
  segments: readonly Item[],
  targetMinutes: number,
): Item[] {
  const scale = targetMinutes / getTotalPlannedMinutes(segments);
  const allocations = segments.map((segment) => {
    const exactMinutes = segment.plannedMinutes * scale;
    const minutes = clampToRange(Math.round(exactMinutes), SEGMENT_MINUTES_RANGE);
    return { segment, exactMinutes, minutes };
  });

  // Each remaining minute is assigned to the segment with the largest rounding error.
  const differenceMinutes = targetMinutes - sumBy(allocations, ({ minutes }) => minutes);
  const step = Math.sign(differenceMinutes);
  for (let stepIndex = 0; stepIndex < Math.abs(differenceMinutes); stepIndex += 1) {
    const [allocation] = allocations
      .filter(({ minutes }) => clampToRange(minutes + step, SEGMENT_MINUTES_RANGE) !== minutes)
      .sort((a, b) => step * (b.exactMinutes - b.minutes - (a.exactMinutes - a.minutes)));
    if (!allocation) break;
    allocation.minutes += step;
  }

  return allocations.map(({ segment, minutes }) => ({ ...segment, plannedMinutes: minutes }));
}
