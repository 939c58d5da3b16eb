import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type CalendarDate, toCalendarDate } from '@/domain/time';

function getToday(): CalendarDate {
  return toCalendarDate(Date.now());
}

function subscribeToDateChanges(onChange: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  function scheduleMidnightUpdate(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(handleUpdate, startOfTomorrow().getTime() - Date.now());
  }
  function handleUpdate(): void {
    onChange();
    scheduleMidnightUpdate();
  }

  scheduleMidnightUpdate();
  const subscription = AppState.addEventListener('change', handleUpdate);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Returns the local date. It updates at midnight and when the app returns to the foreground. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToDateChanges, getToday);
}
