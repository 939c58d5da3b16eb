import { screen } from '@testing-library/react-native';
import type { Settings } from '@/domain/settings';
import {
  createAppWithSettings,
  endLessonEarly,
  launchAppOnRun,
  MINUTE_MS,
  setAppState,
} from '../../support/runActions';
import { TestApp } from '../../support/TestApp';
import { performAccessibilityAction, pressButton } from '../../support/userActions';

const OFFER_TEXT = 'Get alerts when your phone is locked?';

async function launchRunWithPermission(settings: Partial<Settings> = {}) {
  const app = await createAppWithSettings(settings);
  app.notificationScheduler.permission = 'granted';
  return launchAppOnRun({}, app);
}

function getNotifications(app: TestApp) {
  return app.notificationScheduler.scheduledNotifications;
}

it('schedules a notification for each boundary', async () => {
  const { app, startedAtMs } = await launchRunWithPermission();

  expect(getNotifications(app)).toMatchObject([
    { atMs: startedAtMs + 5 * MINUTE_MS, title: 'Now: Segment 2' },
    { atMs: startedAtMs + 15 * MINUTE_MS, title: 'Now: Segment 3' },
    { atMs: startedAtMs + 20 * MINUTE_MS, title: "Time's up: Segment 3" },
  ]);
});

it.each([
  [{ chimeSound: 'marimba' }, ['marimba', 'marimba', 'marimba']],
  [{ chimeOn: false }, [null, null, null]],
  [{ notificationsOn: false }, []],
])('with settings %j, schedules the sounds %j', async (settings, expectedSounds) => {
  const { app } = await launchRunWithPermission(settings);

  expect(getNotifications(app).map(({ sound }) => sound)).toEqual(expectedSounds);
});

it('reschedules after an extension', async () => {
  const { app, startedAtMs } = await launchRunWithPermission();

  await pressButton('+1 min');

  expect(getNotifications(app)[0].atMs).toBe(startedAtMs + 6 * MINUTE_MS);
});

it('cancels on Pause', async () => {
  const { app } = await launchRunWithPermission();

  await pressButton('Pause');

  expect(getNotifications(app)).toEqual([]);
});

it('cancels on End lesson', async () => {
  const { app } = await launchRunWithPermission();

  await endLessonEarly();

  expect(getNotifications(app)).toEqual([]);
});

it('cancels when the running lesson is deleted', async () => {
  const { app } = await launchRunWithPermission();
  await pressButton('Back');
  await pressButton('Back');

  await performAccessibilityAction(/^Particles and diffusion,/, 'delete');
  await pressButton(/^Delete/);

  expect(getNotifications(app)).toEqual([]);
  expect(screen.queryByRole('button', { name: /^Lesson in progress/ })).toBeNull();
});

describe('permission', () => {
  it('is not requested by Start', async () => {
    const { app } = await launchAppOnRun();

    expect(await screen.findByText(OFFER_TEXT)).toBeOnTheScreen();
    expect(app.notificationScheduler.permission).toBe('undetermined');
  });

  it('schedules when the offer is accepted', async () => {
    const { app } = await launchAppOnRun();

    await pressButton('Turn on');

    expect(getNotifications(app)).toHaveLength(3);
  });

  it('is not offered again after No thanks', async () => {
    const { app } = await launchAppOnRun();
    await pressButton('No thanks');

    await app.restart();
    await pressButton('Resume');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    expect(screen.queryByText(OFFER_TEXT)).toBeNull();
  });

  it('still chimes after a refusal', async () => {
    const { app } = await launchAppOnRun();
    app.notificationScheduler.promptResult = 'denied';
    await pressButton('Turn on');

    await pressButton('Next segment');

    expect(app.chimePlayer.play).toHaveBeenCalledTimes(1);
  });

  it("schedules when it is granted later in the system's settings", async () => {
    const { app } = await launchAppOnRun();
    await setAppState('background');

    app.notificationScheduler.permission = 'granted';
    await setAppState('active');

    expect(getNotifications(app)).toHaveLength(3);
  });
});
