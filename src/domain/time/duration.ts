export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
export const MS_PER_MINUTE = MS_PER_SECOND * SECONDS_PER_MINUTE;

/** Returns `seconds` as the nearest whole number of minutes. */
export function roundToMinutes(seconds: number): number {
  return Math.round(seconds / SECONDS_PER_MINUTE);
}
