export type BackupProblem =
  | { kind: 'tooLarge'; sizeBytes: number }
  | { kind: 'invalidEncoding' | 'foreign' | 'newerFormat' | 'truncated' | 'invalidStructure' }
  /** `lessonNumber` counts from 1 in file order. `title` is null if it cannot be read. */
  | { kind: 'invalidLesson'; lessonNumber: number; title: string | null };

/** The reason that a file cannot be restored. */
export class BackupFileError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`The backup file is invalid: ${JSON.stringify(problem)}`);
  }
}
