import { appendRatingNote } from '@/services/database/mutations/appendRatingNote';
import {
  correctActualMinutes,
  markAsTaught,
  saveRun,
  startRun,
} from '@/services/database/mutations/runMutations';
import { findActiveRun } from '@/services/database/queries/findActiveRun';
import { createTestDatabase } from '../../../support/createTestDatabase';
import { readLesson, storeLesson } from '../../../support/factories';
import { applySteps } from '../../../support/runStates';

async function createStoredLesson(options = {}) {
  const { database } = await createTestDatabase();
  return { database, ...(await storeLesson(database, options)) };
}

describe('startRun and saveRun', () => {
  it('reloads the state that was saved', async () => {
    const { database, lessonId } = await createStoredLesson();
    const run = await startRun(database, { lessonId, nowMs: 0 });
    const extension = { type: 'extend', minutes: 1 } as const;
    const state = applySteps(run.state, [6, extension], [7, 'previous'], [8, 'pause']);

    await saveRun(database, { ...run, state });

    expect(await database.runQuery(findActiveRun)).toEqual({ ...run, state });
  });

  it('rejects a second unfinished run', async () => {
    const { database, lessonId } = await createStoredLesson();
    const otherLesson = await storeLesson(database);
    await startRun(database, { lessonId, nowMs: 0 });

    await expect(startRun(database, { ...otherLesson, nowMs: 0 })).rejects.toThrow(/UNIQUE/);
  });

  it('rejects a late write after the run has ended', async () => {
    const { database, lessonId } = await createStoredLesson();
    const run = await startRun(database, { lessonId, nowMs: 0 });
    await saveRun(database, { ...run, state: applySteps(run.state, [1, 'end']) });

    await expect(saveRun(database, run)).rejects.toThrow(/not the unfinished run/);
  });

  it('keeps the previous timings until the new run ends', async () => {
    const { database, lessonId } = await createStoredLesson({ actualMinutes: [6] });

    await startRun(database, { lessonId, nowMs: 0 });

    expect((await readLesson(database, lessonId)).timings).toMatchObject([{ actualSeconds: 360 }]);
  });
});

describe('markAsTaught', () => {
  it('makes the lesson taught, with no timings', async () => {
    const { database, lessonId } = await createStoredLesson();

    await markAsTaught(database, { lessonId, nowMs: 0 });

    expect(await readLesson(database, lessonId)).toMatchObject({
      lesson: { status: 'taught' },
      timings: [],
    });
  });

  it('rejects a lesson that has been taught', async () => {
    const { database, lessonId } = await createStoredLesson({ actualMinutes: [6] });

    await expect(markAsTaught(database, { lessonId, nowMs: 0 })).rejects.toThrow(/UNIQUE/);
  });

  it('rejects a running lesson', async () => {
    const { database, lessonId } = await createStoredLesson();
    await startRun(database, { lessonId, nowMs: 0 });

    await expect(markAsTaught(database, { lessonId, nowMs: 0 })).rejects.toThrow(/unfinished/);
  });
});

describe('correctActualMinutes', () => {
  async function correctSegment(segmentIndex: number, actualMinutes: number) {
    const { database, lessonId, segmentIds } = await createStoredLesson({ actualMinutes: [6] });
    const segmentId = segmentIds[segmentIndex];
    await correctActualMinutes(database, { lessonId, segmentId, actualMinutes });
    return (await readLesson(database, lessonId)).timings[segmentIndex];
  }

  it('changes the reported duration and keeps the measured one', async () => {
    expect(await correctSegment(0, 4)).toMatchObject({ actualSeconds: 240, durationMs: 360_000 });
  });

  it('adds a timing for a segment that the run did not reach', async () => {
    expect(await correctSegment(1, 9)).toMatchObject({ actualSeconds: 540, plannedMinutes: 10 });
  });

  it('rejects a segment that is marked as not taught', async () => {
    const { database, lessonId, segmentIds } = await createStoredLesson({
      actualMinutes: [6],
      ratings: [null, { isSkipped: true }],
    });

    const correction = correctActualMinutes(database, {
      lessonId,
      segmentId: segmentIds[1],
      actualMinutes: 9,
    });

    await expect(correction).rejects.toThrow('has isSkipped set');
  });

  it.each([-1, 1.5, 481])('rejects %d minutes', async (actualMinutes) => {
    await expect(correctSegment(0, actualMinutes)).rejects.toThrow();
  });
});

describe('appendRatingNote', () => {
  it('keeps the rating and both of two overlapping notes', async () => {
    const { database, lessonId, segmentIds } = await createStoredLesson({
      ratings: [{ rating: 4 }],
    });
    const input = { lessonId, segmentId: segmentIds[0] };

    await Promise.all(['One', 'Two'].map((text) => appendRatingNote(database, { ...input, text })));

    const { ratings } = await readLesson(database, lessonId);
    expect(ratings).toMatchObject([{ rating: 4, note: 'One\nTwo' }]);
  });
});
