import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';

import { formatCount } from './format-number';

type Time = Date | string;

const AGE_UNITS = [
  { name: 'day', symbol: 'd', minutes: minutesInDay },
  { name: 'hour', symbol: 'h', minutes: minutesInHour },
  { name: 'minute', symbol: 'm', minutes: 1 },
];

/** Returns "2h ago" in the short style, and "2 hours ago" in the long style. */
export function formatRelativeTime(time: Time, now: Time, style: 'short' | 'long'): string {
  const ageMinutes = differenceInMinutes(now, time);
  const unit = AGE_UNITS.find(({ minutes }) => ageMinutes >= minutes);
  if (!unit) return 'just now';
  const unitCount = Math.floor(ageMinutes / unit.minutes);
  return `${style === 'short' ? `${unitCount}${unit.symbol}` : formatCount(unitCount, unit.name)} ago`;
}

/** Returns "Jan 5", with the year if it differs from that of `now`. */
export function formatDate(time: Time, now: Date): string {
  return format(time, isSameYear(time, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "Today", "Yesterday" or the date. */
export function formatDay(time: Time, now: Date): string {
  if (isSameDay(time, now)) return 'Today';
  return isSameDay(time, subDays(now, 1)) ? 'Yesterday' : formatDate(time, now);
}

/** Returns "Today, 7:34 AM". */
export function formatDayAndTime(time: Time, now: Date): string {
  return `${formatDay(time, now)}, ${format(time, 'p')}`;
}

/** Returns "9:12 AM" on the day of `now`, and "Jan 5, 9:12 AM" on any other day. */
export function formatTimestamp(time: Time, now: Date): string {
  const clockTime = format(time, 'p');
  return isSameDay(time, now) ? clockTime : `${formatDate(time, now)}, ${clockTime}`;
}
