import fc from 'fast-check';
import { BackupFileError, BackupParser } from '@/domain/backup';
import { editBackup, VERSION_1_TEXT } from '../../support/backupFiles';

const VERSION_1_BYTES = Buffer.from(VERSION_1_TEXT);
const VERSION_1_BACKUP = JSON.parse(VERSION_1_TEXT);

function parseBackup(content: string | Buffer, chunkSize = 1000) {
  const bytes = Buffer.from(content);
  const parser = new BackupParser();
  const lessons = [];
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    lessons.push(...parser.push(bytes.subarray(offset, offset + chunkSize)));
  }
  parser.finish();
  return lessons;
}

function findProblem(content: string | Buffer) {
  try {
    parseBackup(content);
    return null;
  } catch (error) {
    if (error instanceof BackupFileError) return error.problem;
    throw error;
  }
}

describe('a valid file', () => {
  it.each([1, 2, 3, 7, 100_000])('gives the same lessons in chunks of %i bytes', (chunkSize) => {
    expect(parseBackup(VERSION_1_TEXT, chunkSize)).toEqual(VERSION_1_BACKUP.lessons);
  });

  it.each([
    ['a byte order mark', `\uFEFF${VERSION_1_TEXT}`],
    ['CRLF line ends', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(VERSION_1_BACKUP, null, '\t')],
    ['no line breaks', JSON.stringify(VERSION_1_BACKUP)],
    ['blank lines around it', `\n\n${VERSION_1_TEXT}\n\n`],
    ['escaped characters', VERSION_1_TEXT.replaceAll('é', '\\u00e9')],
    ['lessons first', JSON.stringify({ lessons: VERSION_1_BACKUP.lessons, ...VERSION_1_BACKUP })],
    ['an unknown field', editBackup(({ lessons }) => (lessons[0].room = { name: 'Lab 2' }))],
  ])('gives the same lessons with %s', (_variant, text) => {
    expect(parseBackup(text)).toEqual(VERSION_1_BACKUP.lessons);
  });

  it('may have no lessons', () => {
    expect(parseBackup(editBackup((backup) => (backup.lessons = [])))).toEqual([]);
  });
});

describe('an invalid file', () => {
  it('is truncated when it ends at any byte after the format name', () => {
    const firstLength = VERSION_1_TEXT.indexOf(',');
    const lastLength = VERSION_1_BYTES.lastIndexOf('}');

    const kinds = new Set();
    for (let length = firstLength; length <= lastLength; length += 1) {
      kinds.add(findProblem(VERSION_1_BYTES.subarray(0, length))?.kind);
    }

    expect([...kinds]).toEqual(['truncated']);
  });

  it('is truncated when it is empty', () => {
    expect(findProblem('')).toEqual({ kind: 'truncated' });
  });

  it.each([
    ['plain text', 'Starter, 5 min'],
    ["another app's JSON", '{"lessons":[{"title":"Fractions"}]}'],
    ["another app's truncated JSON", '{"lessons":[{"title":"Frac'],
    ['a JSON array', '[1, 2, 3]'],
    ['JSON null', 'null'],
  ])('is foreign when it is %s', (_description, text) => {
    expect(findProblem(text)).toEqual({ kind: 'foreign' });
  });

  it('is refused before its end when it is large and has no lessons', () => {
    const parser = new BackupParser();

    expect(() => parser.push(Buffer.alloc(11_000_000, 'a'))).toThrow('foreign');
  });

  it.each([
    ['UTF-16', Buffer.from(`\uFEFF${VERSION_1_TEXT}`, 'utf16le')],
    ['Latin-1', Buffer.from(VERSION_1_TEXT, 'latin1')],
  ])('has an invalid encoding when it is saved as %s', (_encoding, bytes) => {
    expect(findProblem(bytes)).toEqual({ kind: 'invalidEncoding' });
  });

  it('is a newer format even when its lessons do not fit this version', () => {
    const text = editBackup((backup) => {
      backup.formatVersion = 2;
      backup.lessons[0].segments = 'a newer shape';
    });

    expect(findProblem(text)).toEqual({ kind: 'newerFormat' });
  });

  it.each([
    ['no version', editBackup((backup) => delete backup.formatVersion)],
    ['no lessons field', editBackup((backup) => delete backup.lessons)],
    ['a lesson that is null', editBackup(({ lessons }) => lessons.push(null))],
    ['lessons in another field', editBackup((backup) => (backup.other = [backup.lessons.pop()]))],
    [
      'a missing comma between lessons',
      JSON.stringify(VERSION_1_BACKUP).replace(']}]},{', ']}]}{'),
    ],
    ['text after its end', `${VERSION_1_TEXT}Sent from my phone`],
  ])('has an invalid structure with %s', (_description, text) => {
    expect(findProblem(text)).toEqual({ kind: 'invalidStructure' });
  });

  it('throws nothing but a BackupFileError when any one byte changes', () => {
    const index = fc.nat({ max: VERSION_1_BYTES.length - 1 });
    fc.assert(
      fc.property(index, fc.nat({ max: 255 }), (byteIndex, byte) => {
        const bytes = Buffer.from(VERSION_1_BYTES).fill(byte, byteIndex, byteIndex + 1);

        expect(() => findProblem(bytes)).not.toThrow();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('an invalid lesson', () => {
  it.each([
    ['minutes out of range', (lesson) => (lesson.segments[0].plannedMinutes = 121)],
    ['a date that does not exist', (lesson) => (lesson.date = '2027-02-30')],
    ['an unknown checkpoint', (lesson) => (lesson.barriers[0].checkpointIds = ['99.9'])],
    ['a rating on a skipped segment', (lesson) => (lesson.segments[2].engagement.rating = 3)],
    ['an AI barrier with no finding type', (lesson) => (lesson.barriers[1].findingType = null)],
    ['a barrier on an unknown segment', (lesson) => (lesson.barriers[0].segmentId = 'unknown')],
    ['a run on an unknown segment', (lesson) => (lesson.run.currentSegmentId = 'unknown')],
    ['a run that has not ended', (lesson) => (lesson.run.endedAt = null)],
    ['timings and no run', (lesson) => (lesson.run = null)],
    ['a repeated segment id', (lesson) => (lesson.segments[2].id = lesson.segments[0].id)],
  ])('is named when it has %s', (_description, editLesson) => {
    const text = editBackup(({ lessons }) => editLesson(lessons[0]));

    expect(findProblem(text)).toEqual({
      kind: 'invalidLesson',
      lessonNumber: 1,
      title: 'Forces in balance',
    });
  });

  it('is the later of two that share an id', () => {
    const text = editBackup(({ lessons }) => (lessons[2].id = lessons[0].id));

    expect(findProblem(text)).toMatchObject({ kind: 'invalidLesson', lessonNumber: 3 });
  });

  it('has only a number when its syntax is invalid', () => {
    const text = VERSION_1_TEXT.replace('"9D"', '9D');

    expect(findProblem(text)).toEqual({ kind: 'invalidLesson', lessonNumber: 2, title: null });
  });
});
