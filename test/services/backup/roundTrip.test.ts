import fc from 'fast-check';
import { FINDING_TYPES, analysisSchema } from '@/domain/ai/analysis';
import { INTENTS } from '@/domain/lesson';
import { LEARNING_EVIDENCE_LEVELS, RATING_VALUES } from '@/domain/reflection';
import { CHECKPOINTS } from '@/domain/udl';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { createId } from '@/services/database/createId';
import { deleteAllData } from '@/services/database/mutations/deleteAllData';
import { analysisTable } from '@/services/database/repositories/analysisRepository';
import { createInputFile } from '../../fakes/FakeBackupFileStore';
import { createBackupText } from '../../support/backupActions';
import { createTestDatabase } from '../../support/createTestDatabase';
import { storeLesson } from '../../support/factories';

const text = fc.string({
  maxLength: 12,
  unit: fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'"\\{}[],\'\n\t '),
  ),
});
const requiredText = text.map((suffix) => `A${suffix}`);
const checkpointId = fc.constantFrom(...CHECKPOINTS.map(({ id }) => id));
const checkpointIds = fc.uniqueArray(checkpointId, { maxLength: 3 });

const segment = fc.record({
  title: requiredText,
  plannedMinutes: fc.integer({ min: 1, max: 120 }),
  intent: fc.constantFrom(null, ...INTENTS),
  activity: text,
  materials: fc.array(text, { maxLength: 3 }),
  checkpointIds,
  teacherNotes: text,
});

const rating = fc.record({
  rating: fc.constantFrom(null, ...RATING_VALUES),
  note: text,
  learningEvidence: fc.constantFrom(null, ...LEARNING_EVIDENCE_LEVELS),
  isSkipped: fc.boolean(),
});

const barrier = fc.record({
  description: requiredText,
  segmentIndex: fc.integer({ min: -1, max: 4 }),
  learnersAffected: text,
  solution: text,
  checkpointIds,
});

const finding = fc.record({
  id: fc.uuid(),
  type: fc.constantFrom(...FINDING_TYPES),
  segmentId: fc.option(fc.uuid()),
  explanation: text,
  suggestions: fc.array(fc.record({ checkpointId, strategy: text }), { maxLength: 2 }),
  state: fc.constantFrom('open', 'accepted', 'dismissed'),
});

const analysis = fc.record({
  createdAt: fc.nat(),
  modelStatus: fc.constantFrom('ok', 'unavailable', 'failed'),
  findings: fc.array(finding, { maxLength: 2 }),
  failedSegmentIds: fc.array(fc.uuid(), { maxLength: 1 }),
});

const lesson = fc.record({
  title: requiredText,
  className: text,
  subject: text,
  date: fc.constantFrom('2024-02-29', '2026-12-31', '2027-01-11'),
  learningIntentions: text,
  targetMinutes: fc.integer({ min: 10, max: 480 }),
  summary: fc.record({ strengthsSummary: text, actionStep: text }),
  segments: fc.array(segment, { maxLength: 5 }),
  actualMinutes: fc.array(fc.double({ min: 0, max: 150, noNaN: true }), { maxLength: 5 }),
  ratings: fc.array(fc.option(rating), { maxLength: 5 }),
  barriers: fc.array(barrier, { maxLength: 3 }),
  analyses: fc.array(analysis, { maxLength: 2 }),
});

async function storeGeneratedLesson(database, { analyses, actualMinutes, ratings, ...options }) {
  const isTaught = options.segments.length > 0 && actualMinutes.length > 0;
  const { lessonId } = await storeLesson(database, {
    ...options,
    actualMinutes: isTaught ? actualMinutes : undefined,
    // Only a segment that an ended run did not reach can be skipped.
    ratings: ratings.map((changes, index) =>
      isTaught && index >= actualMinutes.length
        ? changes
        : changes && { ...changes, isSkipped: false },
    ),
  });
  const records = analyses.map((fields) =>
    analysisSchema.parse({ ...fields, id: createId(), lessonId }),
  );
  await database.runTransaction((sql) => analysisTable.insert(sql, records));
}

it('gives back equal data after a backup, Delete all data and a restore', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(lesson, { maxLength: 5 }), async (lessons) => {
      const { database, connection } = await createTestDatabase();
      for (const options of lessons) await storeGeneratedLesson(database, options);
      const expectedTables = connection.dumpTables();

      const backupText = await createBackupText(database);
      await deleteAllData(database);
      const counts = await restoreBackup(database, createInputFile(backupText));

      expect(counts).toEqual({ addedCount: lessons.length, existingCount: 0 });
      expect(connection.dumpTables()).toEqual(expectedTables);
    }),
    { seed: 1, numRuns: 60 },
  );
});
