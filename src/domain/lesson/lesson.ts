import { z } from 'zod';
import {
  createIntegerSchema,
  createLineSchema,
  createMinutesInputSchema,
  idSchema,
  nameSchema,
  paragraphSchema,
  timestampSchema,
} from '../fieldSchemas';
import { MAX_TEXT_LENGTH, TARGET_MINUTES_RANGE } from '../limits';
import type { CalendarDate } from '../time';

export const LESSON_STATUSES = ['draft', 'taught', 'reflected'] as const;
export type LessonStatus = (typeof LESSON_STATUSES)[number];

/** What the teacher enters about a lesson. Optional text is the empty string when unset. */
export const lessonDetailsSchema = z.object({
  title: createLineSchema(MAX_TEXT_LENGTH.lessonTitle).min(1),
  className: nameSchema,
  subject: nameSchema,
  date: z.iso.date(),
  learningIntentions: paragraphSchema,
  targetMinutes: createIntegerSchema(TARGET_MINUTES_RANGE),
});
export type LessonDetails = z.infer<typeof lessonDetailsSchema>;

export const lessonFormSchema = lessonDetailsSchema.extend({
  targetMinutes: createMinutesInputSchema(TARGET_MINUTES_RANGE),
});
export type LessonFormValues = z.input<typeof lessonFormSchema>;

export const reflectionSummarySchema = z.object({
  strengthsSummary: paragraphSchema,
  actionStep: paragraphSchema,
});
export type ReflectionSummary = z.infer<typeof reflectionSummarySchema>;

export const lessonSchema = z.object({
  id: idSchema,
  ...lessonDetailsSchema.shape,
  ...reflectionSummarySchema.shape,
  status: z.enum(LESSON_STATUSES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Lesson = z.infer<typeof lessonSchema>;

export function getLessonDetails(lesson: Lesson): LessonDetails {
  const { title, className, subject, date, learningIntentions, targetMinutes } = lesson;
  return { title, className, subject, date, learningIntentions, targetMinutes };
}

/** Returns the initial details of a copy of `lesson`: no class, and a date that is not past. */
export function getCopyDetails(lesson: Lesson, today: CalendarDate): LessonDetails {
  const date = lesson.date > today ? lesson.date : today;
  return { ...getLessonDetails(lesson), className: '', date };
}
