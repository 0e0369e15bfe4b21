/** Shared, because `toLocaleString` constructs a formatter on every call. */
const NUMBER_FORMAT = new Intl.NumberFormat();

/** Returns `1 entry` or `1,204 entries`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? `1 ${singular}` : `${NUMBER_FORMAT.format(count)} ${plural}`;
}

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

/** Formats an ISO 8601 time as a date in the device's locale and time zone. */
export function formatDate(isoTime: string): string {
  return new Date(isoTime).toLocaleDateString(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

export function formatDaysLeft(daysLeft: number): string {
  return `${formatCount(daysLeft, 'day')} left`;
}

export function formatSecondsLeft(secondsLeft: number): string {
  return `${formatCount(secondsLeft, 'second')} left`;
}
