export const queryKeys = {
  settings: ['settings'],
  /** The prefix of every query that reads more than one lesson. */
  allLessons: ['allLessons'],
  /** The prefix of every query that reads one lesson. */
  lesson: (lessonId: string) => ['lesson', lessonId],
} as const;
