import {
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { DeviceNotificationScheduler } from '@/services/notifications/DeviceNotificationScheduler';
import { TEST_NOW_MS } from '../../support/testClock';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NATIVE_LATENCY_MS = 10;

let pendingRequests;
let scheduler: DeviceNotificationScheduler;

beforeEach(() => {
  pendingRequests = [];
  jest.mocked(cancelAllScheduledNotificationsAsync).mockImplementation(async () => {
    pendingRequests = [];
  });
  jest.mocked(scheduleNotificationAsync).mockImplementation(async (request) => {
    await new Promise((resolve) => setTimeout(resolve, NATIVE_LATENCY_MS));
    pendingRequests.push(request);
  });
  scheduler = new DeviceNotificationScheduler();
});

function createNotification(overrides = {}) {
  return { atMs: TEST_NOW_MS + 60_000, title: 'Now', body: '', sound: 'bell', ...overrides };
}

async function replaceAll(notifications) {
  await Promise.all([scheduler.replaceAll(notifications), jest.runAllTimersAsync()]);
}

it('schedules a time-sensitive notification at the next whole second', async () => {
  await replaceAll([createNotification({ atMs: TEST_NOW_MS + 60_400 })]);

  expect(pendingRequests).toMatchObject([
    {
      content: { sound: 'bell.wav', interruptionLevel: 'timeSensitive' },
      trigger: { date: TEST_NOW_MS + 61_000, channelId: 'transition-bell' },
    },
  ]);
});

it('schedules a silent notification', async () => {
  await replaceAll([createNotification({ sound: null })]);

  expect(pendingRequests).toMatchObject([
    { content: { sound: false }, trigger: { channelId: 'transition-silent' } },
  ]);
});

it("creates the sound's channel on Android only", async () => {
  await replaceAll([createNotification(), createNotification()]);

  const channel = ['transition-bell', expect.objectContaining({ sound: 'bell.wav' })];
  expect(jest.mocked(setNotificationChannelAsync).mock.calls).toEqual(
    Platform.OS === 'android' ? [channel] : [],
  );
});

it('skips a notification whose time has passed', async () => {
  await replaceAll([createNotification({ atMs: TEST_NOW_MS })]);

  expect(pendingRequests).toEqual([]);
});

it('schedules only the first 64', async () => {
  await replaceAll(Array.from({ length: 100 }, () => createNotification()));

  expect(pendingRequests).toHaveLength(64);
});

it('leaves nothing from a call that was still scheduling', async () => {
  void scheduler.replaceAll([createNotification(), createNotification()]);
  await jest.advanceTimersByTimeAsync(NATIVE_LATENCY_MS / 2);

  await replaceAll([createNotification({ title: 'Latest' })]);

  expect(pendingRequests.map(({ content }) => content.title)).toEqual(['Latest']);
});

it('presents nothing in the foreground', async () => {
  const [[handler]] = jest.mocked(setNotificationHandler).mock.calls;

  const behaviour = await handler.handleNotification();

  expect(behaviour).toMatchObject({ shouldPlaySound: false, shouldShowBanner: false });
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (status, expectedPermission) => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(status);

  expect(await scheduler.getPermission()).toBe(expectedPermission);
});
