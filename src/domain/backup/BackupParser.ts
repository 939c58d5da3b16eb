import { z } from 'zod';
import { lessonSchema } from '../lesson';
import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION } from './backupFile';
import { BackupFileError, type BackupProblem } from './BackupFileError';
import { type BackupLesson, backupLessonSchema, getRecordIds } from './backupLesson';
import { JsonSplitter } from './JsonSplitter';

/** Several times the length of a lesson whose every segment has every field at its limit. */
const MAX_BUFFERED_LENGTH = 10_000_000;

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerVersionSchema = z.object({ formatVersion: z.int().gt(BACKUP_FORMAT_VERSION) });
const envelopeSchema = z.object({
  formatVersion: z.int().positive(),
  lessons: z.array(z.object({})),
});
const lessonTitleSchema = lessonSchema.pick({ title: true });

/** Returns undefined, which no JSON text encodes, if `text` has a syntax error. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Parses one backup file from chunks of bytes. Its lessons are valid only if `finish` returns. */
export class BackupParser {
  private readonly decoder = new TextDecoder('utf-8', { fatal: true });
  private readonly splitter = new JsonSplitter();
  private readonly recordIds = new Set<string>();
  private lessonCount = 0;
  /** Reported by `finish`, because a foreign or newer file has invalid lessons too. */
  private lessonProblem: BackupProblem | null = null;

  /** Returns the lessons that end in `bytes`. May throw a `BackupFileError`. */
  push(bytes: Uint8Array): BackupLesson[] {
    const lessonTexts = this.splitter.push(this.decodeBytes(bytes));
    if (this.splitter.bufferedLength > MAX_BUFFERED_LENGTH) {
      throw new BackupFileError(this.getSyntaxProblem('invalidStructure'));
    }
    return lessonTexts.flatMap((lessonText) => this.parseLesson(lessonText) ?? []);
  }

  /** Throws a `BackupFileError` unless the pushed bytes are a complete, valid backup. */
  finish(): void {
    const problem = this.findProblem();
    if (problem) throw new BackupFileError(problem);
  }

  private decodeBytes(bytes: Uint8Array): string {
    try {
      return this.decoder.decode(bytes, { stream: true });
    } catch {
      throw new BackupFileError({ kind: 'invalidEncoding' });
    }
  }

  private parseLesson(lessonText: string): BackupLesson | null {
    this.lessonCount += 1;
    if (this.lessonProblem) return null;
    const value = parseJson(lessonText);
    const lesson = backupLessonSchema.safeParse(value).data;
    if (lesson && this.addUniqueIds(getRecordIds(lesson))) return lesson;

    const title = lessonTitleSchema.safeParse(value).data?.title ?? null;
    this.lessonProblem = { kind: 'invalidLesson', lessonNumber: this.lessonCount, title };
    return null;
  }

  /** Returns false if any of `ids` is repeated or was added before. */
  private addUniqueIds(ids: readonly string[]): boolean {
    const expectedSize = this.recordIds.size + ids.length;
    for (const id of ids) this.recordIds.add(id);
    return this.recordIds.size === expectedSize;
  }

  private findProblem(): BackupProblem | null {
    const { envelopeText, hasUnclosedContainer } = this.splitter;
    if (envelopeText === '') return { kind: 'truncated' };
    const envelope = parseJson(envelopeText);
    if (envelope === undefined) {
      return this.getSyntaxProblem(hasUnclosedContainer ? 'truncated' : 'invalidStructure');
    }
    if (!formatSchema.safeParse(envelope).success) return { kind: 'foreign' };
    if (newerVersionSchema.safeParse(envelope).success) return { kind: 'newerFormat' };
    if (envelopeSchema.safeParse(envelope).data?.lessons.length !== this.lessonCount) {
      return { kind: 'invalidStructure' };
    }
    return this.lessonProblem;
  }

  /** Returns the most specific problem of a file whose envelope cannot be parsed. */
  private getSyntaxProblem(defaultKind: 'truncated' | 'invalidStructure'): BackupProblem {
    if (!this.splitter.envelopeText.includes(`"${BACKUP_FORMAT}"`)) return { kind: 'foreign' };
    return this.lessonProblem ?? { kind: defaultKind };
  }
}
