import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import type { Settings } from '@/domain/settings';
import { roundToMinutes } from '@/domain/time';
import { updateSettings } from '@/services/database/mutations/settingsMutations';
import { type LessonOptions, readLesson } from './factories';
import { launchAppOnLesson, TestApp } from './TestApp';
import { advanceTime, pressButton } from './userActions';

export { MINUTE_MS, SECOND_MS } from './runStates';

afterEach(() => {
  AppState.currentState = 'active';
});

export async function createAppWithSettings(settings: Partial<Settings>) {
  const app = new TestApp();
  await app.database.open();
  await updateSettings(app.database, settings);
  return app;
}

/** Launches the app and starts a lesson. `startedAtMs` is the instant at which the run began. */
export async function launchAppOnRun(options: LessonOptions = {}, app = new TestApp()) {
  const launched = await launchAppOnLesson(options, app);
  await pressButton('Start lesson');
  await screen.findByRole('button', { name: 'Pause' });
  const [{ startedAt }] = await app.connection.getAllAsync(
    "SELECT startedAt FROM teachRuns WHERE state = 'running'",
  );
  return { ...launched, startedAtMs: startedAt };
}

export function advanceTimeTo(timeMs: number) {
  return advanceTime(timeMs - Date.now());
}

/** Moves the wall clock without running timers, as happens while the app is suspended or closed. */
export function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Ends the run from Live teach while segments remain. */
export async function endLessonEarly() {
  await pressButton('End lesson');
  await screen.findByText('End the lesson now?');
  await pressButton('End lesson');
}

export function getElapsedText() {
  return screen.getByRole('timer', { name: /^Elapsed time/ }).props.children;
}

export async function readActualMinutes(app: TestApp, lessonId: string) {
  const { timings } = await readLesson(app.database, lessonId);
  return timings.map(({ actualSeconds }) => roundToMinutes(actualSeconds));
}

export function getPlayedSounds(app: TestApp) {
  return app.chimePlayer.play.mock.calls.map(([sound]) => sound);
}

/** Sends `appState` to the listeners of the preset's `AppState` mock that are still subscribed. */
export async function setAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index].value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  AppState.currentState = appState;
  act(() => listeners.forEach((listener) => listener(appState)));
  await advanceTime(0);
}
