// A time may lie in the future, because it comes from another phone's clock. It then counts as now.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfDay } from 'date-fns/startOfDay';

const DAYS_PER_WEEK = 7;
const HOURS_PER_DAY = 24;

/** Returns "today", "yesterday", "3 days ago" or "2 years ago". */
export function formatRelativeDay(timeMs, nowMs = Date.now()) {
  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return formatDistanceStrict(startOfDay(timeMs), startOfDay(nowMs), { addSuffix: true });
}

/** Returns "12 Dec", or "12 Dec 2024" in another year. */
export function formatShortDate(timeMs, nowMs = Date.now()) {
  const pastTimeMs = Math.min(timeMs, nowMs);
  return format(pastTimeMs, isSameYear(pastTimeMs, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "now", "12 min", "2 h", "Tue" or "12 Dec". */
export function formatShortTime(timeMs, nowMs = Date.now()) {
  const minuteCount = differenceInMinutes(nowMs, timeMs);
  const hourCount = differenceInHours(nowMs, timeMs);
  if (minuteCount < 1) return 'now';
  if (hourCount < 1) return `${minuteCount} min`;
  if (hourCount < HOURS_PER_DAY) return `${hourCount} h`;
  if (differenceInCalendarDays(nowMs, timeMs) < DAYS_PER_WEEK) return format(timeMs, 'EEE');
  return formatShortDate(timeMs, nowMs);
}

/** Returns "Today", "Yesterday", "Tuesday" or "12 Dec". */
export function formatDayHeading(timeMs, nowMs = Date.now()) {
  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return dayCount < DAYS_PER_WEEK ? format(timeMs, 'EEEE') : formatShortDate(timeMs, nowMs);
}
