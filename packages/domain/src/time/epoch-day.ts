import { millisecondsInDay } from 'date-fns/constants';

/** Returns the number of whole UTC days in `time`, which is in epoch milliseconds. */
export function getEpochDay(time: number): number {
  return Math.floor(time / millisecondsInDay);
}
