import type { AppServices } from '@/services/AppServices';
import { DeviceChimePlayer } from '@/services/audio/DeviceChimePlayer';
import { DeviceNotificationScheduler } from '@/services/notifications/DeviceNotificationScheduler';
import { Platform } from 'react-native';
import { FakeNotificationScheduler } from './fakes/FakeNotificationScheduler';

/** Expo Go schedules local notifications but lacks the bundled sounds. A browser schedules none. */
export function createDevRunServices(): Pick<AppServices, 'chimePlayer' | 'notificationScheduler'> {
  return {
    chimePlayer: new DeviceChimePlayer(),
    notificationScheduler:
      Platform.OS === 'web' ? new FakeNotificationScheduler() : new DeviceNotificationScheduler(),
  };
}
