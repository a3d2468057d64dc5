const FORMAT_OPTIONS = {
  time: { hour: '2-digit', minute: '2-digit' },
  day: { day: 'numeric', month: 'short' },
  dayWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
} as const;

type FormatName = keyof typeof FORMAT_OPTIONS;

/** Created on first use, to keep the loading of locale data out of app start-up. */
const formatters: Partial<Record<FormatName, Intl.DateTimeFormat>> = {};

function formatDate(date: Date, formatName: FormatName): string {
  formatters[formatName] ??= new Intl.DateTimeFormat('en-GB', FORMAT_OPTIONS[formatName]);
  return formatters[formatName].format(date);
}

function formatDay(date: Date, now: Date): string {
  // Calendar arithmetic: the day on which the clocks change is not 24 hours long.
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return 'Today';
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  return formatDate(date, date.getFullYear() === now.getFullYear() ? 'day' : 'dayWithYear');
}

/** Formats `timestamp` in local time, as "Today, 09:12" or "6 Jan, 18:05". */
export function formatAttemptDate(timestamp: string, now: Date): string {
  const date = new Date(timestamp);
  return `${formatDay(date, now)}, ${formatDate(date, 'time')}`;
}
