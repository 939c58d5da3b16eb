import type { ChimeSound } from '@/domain/settings';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  atMs: number;
  title: string;
  body: string;
  /** Null for a silent notification. */
  sound: ChimeSound | null;
}

/** Local notifications, which are presented only while the app is not in the foreground. */
export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /**
   * Removes every pending and delivered notification, then schedules `notifications`, which are in
   * time order. Of overlapping calls, the last one determines the result.
   */
  replaceAll(notifications: readonly LocalNotification[]): Promise<void>;
}
