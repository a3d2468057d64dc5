import { formatAttemptDate } from './attempt-date';

// A date-time without an offset is local, so the table holds in every time zone.
it.each([
  ['2027-01-09T09:12', '2027-01-09T23:59', 'Today, 09:12'],
  ['2027-01-09T00:05', '2027-01-09T08:00', 'Today, 00:05'],
  ['2027-01-08T23:58', '2027-01-09T00:01', 'Yesterday, 23:58'],
  ['2026-12-31T21:40', '2027-01-01T23:00', 'Yesterday, 21:40'],
  ['2027-01-07T23:58', '2027-01-09T00:01', '7 Jan, 23:58'],
  ['2026-01-09T18:05', '2027-01-09T19:00', '9 Jan 2026, 18:05'],
])('formats %s, seen at %s, as %p', (localTime, now, expectedText) => {
  expect(formatAttemptDate(new Date(localTime).toISOString(), new Date(now))).toBe(expectedText);
});
