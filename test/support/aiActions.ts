import { screen } from '@testing-library/react-native';
import { createSegmentContent } from '@/domain/lesson';
import { listAnalyses } from '@/services/database/repositories/analysisRepository';
import { lessonTable } from '@/services/database/repositories/lessonRepository';
import type { FakeModelMode } from '../../dev/fakes/FakeLocalModel';
import type { LessonOptions } from './factories';
import { launchAppOnLesson, TestApp } from './TestApp';
import { fillField, pressButton } from './userActions';

export const UNAVAILABLE_MESSAGE = "On-device AI isn't available on this device";
export const DRAFT_FAILED_MESSAGE = "Couldn't build a plan, try again";

/** The canned model finds a barrier in the first segment and an illusion in the second. */
export const RATED_LESSON: LessonOptions = {
  date: '2027-01-08',
  segments: [
    createSegmentContent({ title: 'How particles move', plannedMinutes: 10, intent: 'explain' }),
    createSegmentContent({ title: 'Diffusion stations', plannedMinutes: 20, intent: 'explore' }),
  ],
  actualMinutes: [14, 21],
  ratings: [{ rating: 2 }, { rating: 5, learningEvidence: 'unchecked' }],
};

export function createAppWithModel(mode: FakeModelMode) {
  const app = new TestApp();
  app.localModel.mode = mode;
  return app;
}

/** Launches a fresh install, fills in the New lesson sheet and opens the draft screen. */
export async function launchAppOnNewDraft(app = new TestApp()) {
  await app.launch();
  await pressButton('Generate with AI');
  await fillField('Title', 'Particles and diffusion');
  await fillField('Learning intentions', 'Explain diffusion using the particle model.');
  await pressButton('Generate');
  return app;
}

export async function launchAppOnStoredDraft(options?: LessonOptions, app?: TestApp) {
  const launchResult = await launchAppOnLesson(options, app);
  await pressButton('Lesson options');
  await pressButton('Draft with AI');
  return launchResult;
}

export async function launchAppOnAnalysis(options = RATED_LESSON, app?: TestApp) {
  const launchResult = await launchAppOnLesson(options, app);
  await pressButton('Analyse with AI');
  return launchResult;
}

export async function generateDraft() {
  await screen.findByRole('heading', { name: 'Draft with AI' });
  await pressButton('Generate');
}

export function readLessons(app: TestApp) {
  return app.database.runQuery((sql) => lessonTable.select(sql, '', []));
}

export function readAnalyses(app: TestApp, lessonId: string) {
  return app.database.runQuery((sql) => listAnalyses(sql, lessonId));
}
