import { parsePlanText } from '@/domain/plan-import';

/** Returns the segments of `text` as "Starter=5; Quiz=10". */
export function summarizePlan(text: string) {
  return parsePlanText(text)
    .segments.map(({ title, plannedMinutes }) => `${title}=${plannedMinutes}`)
    .join('; ');
}

export function getActivities(text: string) {
  return parsePlanText(text).segments.map(({ activity }) => activity);
}
