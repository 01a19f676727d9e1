import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import { getCalendarDay, getDayStart } from '@/quiz/calendarDay';

const POLL_INTERVAL_MS = 60_000;

/** Returns the local calendar day and its start. Re-renders after midnight and after a time zone change. */
export function useToday(): { today: number; todayStart: Date } {
  const { getNow } = useServices();
  const today = useSyncExternalStore(subscribeToClock, () => getCalendarDay(getNow()));
  return useMemo(() => ({ today, todayStart: getDayStart(today) }), [today]);
}

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
