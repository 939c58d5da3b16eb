import type { AppServices } from '@/services/AppServices';
import { DeviceChimePlayer } from '@/services/audio/DeviceChimePlayer';
import { FakeNotificationScheduler } from './fakes/FakeNotificationScheduler';

export function createDevRunServices(): Pick<AppServices, 'chimePlayer' | 'notificationScheduler'> {
  return {
    chimePlayer: new DeviceChimePlayer(),
    notificationScheduler: new FakeNotificationScheduler(),
  };
}
