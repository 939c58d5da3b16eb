import type { PlanDestination } from '@/domain/lesson';

/** The lesson that a template is fitted and saved to. */
export interface TemplateTarget {
  destination: PlanDestination;
  targetMinutes: number;
  storedSegmentCount: number;
}
