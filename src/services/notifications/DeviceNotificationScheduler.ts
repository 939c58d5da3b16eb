import { Mutex } from 'async-mutex';
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { MS_PER_SECOND } from '@/domain/time';
import { i18n } from '../i18n';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from './NotificationScheduler';

type NotificationSound = LocalNotification['sound'];

/** iOS keeps at most this many pending notifications. */
const MAX_PENDING_COUNT = 64;

/** Android reports the status `denied` before the first request, so `canAskAgain` is used. */
function toPermission(status: NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function getSoundFileName(sound: NotificationSound): string | null {
  return sound && `${sound}.wav`;
}

/** An Android channel's sound cannot be changed, so each sound has its own channel. */
function getChannelId(sound: NotificationSound): string {
  return `transition-${sound ?? 'silent'}`;
}

async function createChannel(sound: NotificationSound): Promise<void> {
  await setNotificationChannelAsync(getChannelId(sound), {
    name: i18n.t(`teaching.notifications.channel.${sound ?? 'silent'}`),
    importance: AndroidImportance.HIGH,
    sound: getSoundFileName(sound),
  });
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { atMs, title, body, sound } = notification;
  // Android would present a past notification at once, and iOS would reject it.
  if (atMs <= Date.now()) return;
  await scheduleNotificationAsync({
    content: {
      title,
      body,
      sound: getSoundFileName(sound) ?? false,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      // iOS truncates the date to whole seconds, which would be before the boundary.
      date: Math.ceil(atMs / MS_PER_SECOND) * MS_PER_SECOND,
      channelId: getChannelId(sound),
    },
  });
}

export class DeviceNotificationScheduler implements NotificationScheduler {
  private readonly mutex = new Mutex();
  private latestRequestId = 0;

  constructor() {
    // In the foreground the app plays its own chime.
    setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: false,
          shouldShowList: false,
          shouldPlaySound: false,
          shouldSetBadge: false,
        }),
    });
  }

  async getPermission(): Promise<NotificationPermission> {
    return toPermission(await getPermissionsAsync());
  }

  async requestPermission(): Promise<NotificationPermission> {
    const status = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return toPermission(status);
  }

  replaceAll(notifications: readonly LocalNotification[]): Promise<void> {
    this.latestRequestId += 1;
    const requestId = this.latestRequestId;
    return this.mutex.runExclusive(async () => {
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
      if (Platform.OS === 'android') {
        const sounds = new Set(notifications.map(({ sound }) => sound));
        await Promise.all([...sounds].map(createChannel));
      }
      for (const notification of notifications.slice(0, MAX_PENDING_COUNT)) {
        if (requestId !== this.latestRequestId) return;
        await scheduleNotification(notification);
      }
    });
  }
}
