import { useEffect } from 'react';
import { getBoundaryCues, type RunState } from '@/domain/run';
import { i18n } from '@/services/i18n';
import { joinDetails } from '@/services/i18n/formatters';
import type {
  LocalNotification,
  NotificationScheduler,
} from '@/services/notifications/NotificationScheduler';
import { useServices } from '@/services/ServicesContext';
import { useNotificationPermission } from '@/state/useNotificationPermission';
import { useSettings } from '@/state/useSettings';
import { formatCue, formatPosition, type RunTitles } from '../runText';

function createNotifications(
  state: RunState,
  titles: RunTitles,
  sound: LocalNotification['sound'],
): LocalNotification[] {
  return getBoundaryCues(state).map((cue) => ({
    atMs: cue.atMs,
    sound,
    title: formatCue(cue, titles),
    body: joinDetails([
      titles.lessonTitle,
      cue.type === 'overrun'
        ? i18n.t('teaching.notifications.overrunBody')
        : i18n.t('teaching.notifications.transitionBody', {
            position: formatPosition(state, cue.segmentIndex),
          }),
    ]),
  }));
}

function replaceNotifications(
  scheduler: NotificationScheduler,
  notifications: readonly LocalNotification[],
): void {
  // The run does not depend on notifications, and its next change schedules them again.
  scheduler.replaceAll(notifications).catch(() => undefined);
}

/** Keeps a notification scheduled for each boundary of `state`. Returns false if they are off. */
export function useRunNotifications(state: RunState, titles: RunTitles): boolean {
  const { notificationScheduler } = useServices();
  const { notificationsOn, chimeOn, chimeSound } = useSettings();
  const { permission } = useNotificationPermission();
  const isEnabled = notificationsOn && permission === 'granted';
  const sound = chimeOn ? chimeSound : null;

  useEffect(() => {
    const notifications = isEnabled ? createNotifications(state, titles, sound) : [];
    replaceNotifications(notificationScheduler, notifications);
  }, [notificationScheduler, isEnabled, state, titles, sound]);

  return isEnabled;
}

/** Removes every notification when no run is unfinished, including at launch. */
export function useNotificationCleanup(hasActiveRun: boolean): void {
  const { notificationScheduler } = useServices();
  useEffect(() => {
    if (!hasActiveRun) replaceNotifications(notificationScheduler, []);
  }, [notificationScheduler, hasActiveRun]);
}
