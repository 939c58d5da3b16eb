import type { PlanDestination } from '@/domain/lesson';
import type { Database } from '../Database';
import { createLesson } from './lessonMutations';
import { addSegments } from './segmentMutations';
import type { PlanAddition } from './updatePlan';

export interface SavePlanInput extends PlanAddition {
  destination: PlanDestination;
}

/** Saves `segments`, creating the lesson if it is not yet stored. Returns the lesson's id. */
export async function savePlan(
  database: Database,
  { destination, segments, mode }: SavePlanInput,
): Promise<string> {
  if ('details' in destination) {
    return createLesson(database, { details: destination.details, segments });
  }
  await addSegments(database, { lessonId: destination.lessonId, segments, mode });
  return destination.lessonId;
}
