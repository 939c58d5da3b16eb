import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '@/services/notifications/NotificationScheduler';

export class FakeNotificationScheduler implements NotificationScheduler {
  permission: NotificationPermission = 'undetermined';
  /** What the teacher answers in the system prompt. */
  promptResult: NotificationPermission = 'granted';
  scheduledNotifications: readonly LocalNotification[] = [];

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.getPermission();
  }

  replaceAll(notifications: readonly LocalNotification[]): Promise<void> {
    this.scheduledNotifications = notifications;
    return Promise.resolve();
  }
}
