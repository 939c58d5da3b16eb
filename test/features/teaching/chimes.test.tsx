import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import type { Settings } from '@/domain/settings';
import type { NotificationPermission } from '@/services/notifications/NotificationScheduler';
import { createSegments } from '../../support/factories';
import {
  advanceTimeTo,
  createAppWithSettings,
  getPlayedSounds,
  launchAppOnRun,
  MINUTE_MS,
  setAppState,
  skipTime,
} from '../../support/runActions';
import { TestApp } from '../../support/TestApp';
import { advanceTime, pressButton } from '../../support/userActions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const FLASH_TEXT = "Chime didn't play";

async function launchRun(plannedMinutes: number[], settings: Partial<Settings> = {}) {
  const segments = createSegments(...plannedMinutes);
  return launchAppOnRun({ segments }, await createAppWithSettings(settings));
}

it('chimes at the exact boundary, between two ticks', async () => {
  const { app, startedAtMs } = await launchRun([5, 1, 5]);
  await advanceTimeTo(startedAtMs + 400);
  const chimeTimesMs = [];
  app.chimePlayer.play.mockImplementation(async () => void chimeTimesMs.push(Date.now()));

  await pressButton('Next segment');
  await advanceTime(MINUTE_MS + 1000);

  expect(chimeTimesMs).toEqual([chimeTimesMs[0], chimeTimesMs[0] + MINUTE_MS]);
});

it('plays the chosen sound at the chosen volume on Next', async () => {
  const { app } = await launchRun([5, 5], { chimeSound: 'bowl', chimeVolume: 0.3 });

  await pressButton('Next segment');

  expect(app.chimePlayer.play.mock.calls).toEqual([['bowl', 0.3]]);
});

it.each([
  [{}, ['warning', 'bell']],
  [{ warnChime: false }, ['bell']],
  [{ chimeOn: false }, []],
])('with settings %j, a two-minute segment plays %j', async (settings, expectedSounds) => {
  const { app } = await launchRun([2, 5], settings);

  await advanceTime(2 * MINUTE_MS);

  expect(getPlayedSounds(app)).toEqual(expectedSounds);
});

it('chimes and overruns when "Wait for me" is on', async () => {
  const { app } = await launchRun([1, 5], { autoAdvance: false });

  await advanceTime(MINUTE_MS + 10_000);

  expect(getPlayedSounds(app)).toEqual(['bell']);
  expect(screen.getByRole('timer', { name: '+00:10 over' })).toBeOnTheScreen();
});

it('chimes after Live teach is closed', async () => {
  const { app } = await launchRun([1, 5]);
  await pressButton('Back');

  await advanceTime(MINUTE_MS);

  expect(getPlayedSounds(app)).toEqual(['bell']);
});

it('chimes once for several overdue transitions', async () => {
  const { app } = await launchRun([1, 1, 1, 10]);

  skipTime(4 * MINUTE_MS);
  await advanceTime(1000);

  expect(getPlayedSounds(app)).toEqual(['bell']);
});

it('loads the chosen sound and the warning when the run starts', async () => {
  const { app } = await launchRun([5], { chimeSound: 'bowl' });

  expect(app.chimePlayer.load).toHaveBeenCalledWith(['bowl', 'warning']);
});

describe('on returning after a transition in the background', () => {
  async function returnAfterTransition(permission: NotificationPermission, delayMs: number) {
    const app = new TestApp();
    app.notificationScheduler.permission = permission;
    await launchAppOnRun({ segments: createSegments(1, 5) }, app);
    await setAppState('background');
    await advanceTime(MINUTE_MS + delayMs);
    app.notificationScheduler.permission = 'granted';
    await setAppState('active');
    await advanceTime(2000);
    return app;
  }

  it('does not chime if a notification has marked it', async () => {
    const app = await returnAfterTransition('granted', 500);

    expect(screen.getByText('Now · 2 of 2')).toBeOnTheScreen();
    expect(getPlayedSounds(app)).toEqual([]);
  });

  it("chimes once if it had no notification, as under Android's permission prompt", async () => {
    const app = await returnAfterTransition('undetermined', 500);

    expect(getPlayedSounds(app)).toEqual(['bell']);
  });

  it('does not chime a minute late', async () => {
    const app = await returnAfterTransition('denied', MINUTE_MS);

    expect(getPlayedSounds(app)).toEqual([]);
  });
});

it('signals a transition by haptic and announcement when chimes are off', async () => {
  await launchRun([1, 5], { chimeOn: false });

  await advanceTime(MINUTE_MS);

  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Now: Segment 2');
});

describe('when sound fails', () => {
  async function launchRunWithFailingSound() {
    const { app } = await launchRun([1, 5]);
    app.chimePlayer.play.mockRejectedValue(new Error('Injected audio failure'));
  }

  it('flashes the current card', async () => {
    await launchRunWithFailingSound();

    await pressButton('Next segment');

    expect(screen.getByText(FLASH_TEXT)).toBeOnTheScreen();
  });

  it('flashes the projection', async () => {
    await launchRunWithFailingSound();
    await pressButton('Project');

    await advanceTime(MINUTE_MS);

    expect(screen.getByText(FLASH_TEXT)).toBeOnTheScreen();
  });

  it('stops flashing within three seconds', async () => {
    await launchRunWithFailingSound();
    await pressButton('Next segment');

    await advanceTime(3000);

    expect(screen.queryByText(FLASH_TEXT)).toBeNull();
  });
});
