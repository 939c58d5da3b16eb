import type { LessonDetails } from './lesson';

/** Where a drafted, pasted or template plan is saved: a stored lesson, or one not yet created. */
export type PlanDestination = { lessonId: string } | { details: LessonDetails };
