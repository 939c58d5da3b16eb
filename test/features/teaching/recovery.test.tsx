import { screen } from '@testing-library/react-native';
import {
  getElapsedText,
  getPlayedSounds,
  launchAppOnRun,
  MINUTE_MS,
  readActualMinutes,
  setAppState,
  skipTime,
} from '../../support/runActions';
import type { TestApp } from '../../support/TestApp';
import { advanceTime, pressButton } from '../../support/userActions';

const FORGOTTEN_TITLE = 'Did you leave the timer running?';
const NINETEEN_HOURS_MS = 19 * 60 * MINUTE_MS;

async function relaunchAfter(app: TestApp, durationMs: number) {
  app.forceQuit();
  skipTime(durationMs);
  await app.launch();
}

async function returnFromBackgroundAfter(durationMs: number) {
  await setAppState('background');
  skipTime(durationMs);
  await setAppState('active');
}

it('resumes in the segment that the run has reached, with no late chime', async () => {
  const { app } = await launchAppOnRun();
  await relaunchAfter(app, 16 * MINUTE_MS);

  await pressButton('Resume');

  expect(await screen.findByText('Now · 3 of 3')).toBeOnTheScreen();
  expect(getPlayedSounds(app)).toEqual([]);
});

it('resumes a paused run from the time of its pause', async () => {
  const { app } = await launchAppOnRun();
  await advanceTime(10_000);
  await pressButton('Pause');
  await relaunchAfter(app, NINETEEN_HOURS_MS);
  await screen.findByText('“Particles and diffusion” is paused at 00:10, in “Segment 1”.');

  await pressButton('Resume');
  await advanceTime(2000);

  expect(getElapsedText()).toBe('00:12');
});

it('keeps the time in its question running', async () => {
  const { app } = await launchAppOnRun();
  await relaunchAfter(app, 5 * MINUTE_MS - 2000);

  await advanceTime(3000);

  expect(
    screen.getByText('“Particles and diffusion” is at 05:01, in “Segment 2”.'),
  ).toBeOnTheScreen();
});

it('stores the timings on End lesson', async () => {
  const { app, lessonId } = await launchAppOnRun();
  await relaunchAfter(app, 7 * MINUTE_MS);

  await pressButton('End lesson');

  expect(await readActualMinutes(app, lessonId)).toEqual([5, 2]);
});

it('leaves the banner on Not now', async () => {
  const { app } = await launchAppOnRun();
  await relaunchAfter(app, MINUTE_MS);

  await pressButton('Not now');

  expect(screen.getByRole('button', { name: /^Lesson in progress/ })).toBeOnTheScreen();
});

describe('a forgotten run', () => {
  it.each([
    ['End at planned time', [5, 10, 5]],
    ['End now', [5, 10, 1125]],
  ])('on %s records %j minutes', async (label, expectedMinutes) => {
    const { app, lessonId } = await launchAppOnRun();
    await relaunchAfter(app, NINETEEN_HOURS_MS);

    await pressButton(label);

    expect(await readActualMinutes(app, lessonId)).toEqual(expectedMinutes);
  });

  it('is reported on returning from the background', async () => {
    await launchAppOnRun();

    await returnFromBackgroundAfter(NINETEEN_HOURS_MS);

    expect(screen.getByText(FORGOTTEN_TITLE)).toBeOnTheScreen();
  });

  it('is not reported again after Not now', async () => {
    await launchAppOnRun();
    await returnFromBackgroundAfter(NINETEEN_HOURS_MS);
    await pressButton('Not now');

    await returnFromBackgroundAfter(MINUTE_MS);

    expect(screen.queryByText(FORGOTTEN_TITLE)).toBeNull();
  });

  it('is reported by End lesson', async () => {
    await launchAppOnRun();
    skipTime(NINETEEN_HOURS_MS);
    await advanceTime(1000);

    await pressButton('End lesson');

    expect(screen.getByText(FORGOTTEN_TITLE)).toBeOnTheScreen();
  });
});
