import type { NotificationScheduler } from './NotificationScheduler';

export class DeviceNotificationScheduler implements NotificationScheduler {
  getPermission(): Promise<never> {
    return Promise.reject(new Error('getPermission is not implemented'));
  }
  requestPermission(): Promise<never> {
    return Promise.reject(new Error('requestPermission is not implemented'));
  }
}
