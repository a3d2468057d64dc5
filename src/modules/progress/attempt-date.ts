const LOCALE = 'en-GB';
const TIME_FORMAT = new Intl.DateTimeFormat(LOCALE, { hour: '2-digit', minute: '2-digit' });
const DAY_FORMAT = new Intl.DateTimeFormat(LOCALE, { day: 'numeric', month: 'short' });
const DAY_WITH_YEAR_FORMAT = new Intl.DateTimeFormat(LOCALE, { day: 'numeric', month: 'short', year: 'numeric' });

function formatDay(date: Date, now: Date): string {
  // Calendar arithmetic: the day on which the clocks change is not 24 hours long.
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return 'Today';
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  return (date.getFullYear() === now.getFullYear() ? DAY_FORMAT : DAY_WITH_YEAR_FORMAT).format(date);
}

/** Formats `timestamp` in local time, as "Today, 09:12" or "6 Jan, 18:05". */
export function formatAttemptDate(timestamp: string, now: Date): string {
  const date = new Date(timestamp);
  return `${formatDay(date, now)}, ${TIME_FORMAT.format(date)}`;
}
