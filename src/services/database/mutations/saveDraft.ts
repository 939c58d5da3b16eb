import type { DraftInputs } from '@/domain/ai/draftForm';
import type { Database } from '../Database';
import { updateLessonFields } from '../repositories/lessonRepository';
import { createLesson } from './lessonMutations';
import { runLessonTransaction } from './runLessonTransaction';
import type { SavePlanInput } from './savePlan';
import { insertSegments } from './updatePlan';

export interface SaveDraftInput extends SavePlanInput {
  changes: DraftInputs;
}

/** Like `savePlan`, and stores `changes` to the lesson in the same transaction. Returns its id. */
export async function saveDraft(
  database: Database,
  { destination, segments, mode, changes }: SaveDraftInput,
): Promise<string> {
  if ('details' in destination) {
    return createLesson(database, { details: { ...destination.details, ...changes }, segments });
  }
  const { lessonId } = destination;
  await runLessonTransaction(database, lessonId, async (sql) => {
    await updateLessonFields(sql, lessonId, changes);
    await insertSegments(sql, lessonId, { segments, mode });
  });
  return lessonId;
}
