import dayjs from 'dayjs';
import { strings } from '../localization/strings';
import type { HistoryEntry } from './historySlice';

export interface DayGroup {
  title: string;
  entries: HistoryEntry[];
}

/**
 * Groups `entries`, sorted newest first, by local day. A visit with a future
 * timestamp, from a device whose clock is ahead, belongs to today.
 */
export function groupByDay(
  entries: readonly HistoryEntry[],
  now: number,
): DayGroup[] {
  const groups: DayGroup[] = [];
  let dayStartTime = Infinity;
  for (const entry of entries) {
    const time = Math.min(entry.visitedAt, now);
    if (time < dayStartTime) {
      dayStartTime = dayjs(time).startOf('day').valueOf();
      groups.push({ title: formatDay(time, now), entries: [] });
    }
    groups[groups.length - 1].entries.push(entry);
  }
  return groups;
}

export function formatDay(time: number, now: number): string {
  const day = dayjs(time);
  if (day.isSame(now, 'day')) {
    return strings.common.today;
  }
  if (day.add(1, 'day').isSame(now, 'day')) {
    return strings.common.yesterday;
  }
  return day.format(day.isSame(now, 'year') ? 'ddd D MMMM' : 'D MMMM YYYY');
}

export function formatTime(time: number): string {
  return dayjs(time).format('HH:mm');
}
