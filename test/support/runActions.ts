import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { launchAppOnLesson, TestApp } from './TestApp';
import type { LessonOptions } from './factories';
import { advanceTime, pressButton } from './userActions';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;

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
