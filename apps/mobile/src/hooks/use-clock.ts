import { millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo } from 'react';
import { create } from 'zustand';

import { useForegroundEffect } from './use-foreground-effect';

const useClockStore = create(() => ({ now: new Date() }));

/** Derives a primitive from the current time. The component renders again only when it changes. */
export function useClock<Selection extends string | number | boolean>(
  selector: (now: Date) => Selection,
): Selection {
  return useClockStore((state) => selector(state.now));
}

/** Advances the time that `useClock` reads, every minute and on each return to the foreground. */
export function useClockUpdates(): void {
  useForegroundEffect(() => useClockStore.setState({ now: new Date() }), millisecondsInMinute);
}

/** Returns the start of the current local day. The value changes only at midnight. */
export function useToday(): Date {
  const startTime = useClock((now) => startOfDay(now).getTime());
  return useMemo(() => new Date(startTime), [startTime]);
}
