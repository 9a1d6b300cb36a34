import { formatDateRange, getDateInTimeZone } from './date';

test.each([
  ['2027-01-31T18:29:59Z', 'Asia/Kolkata', '2027-01-31'],
  ['2027-01-31T18:30:00Z', 'Asia/Kolkata', '2027-02-01'],
  ['2027-02-01T04:59:59Z', 'America/New_York', '2027-01-31'],
])('the date of %s in %s is %s', (instant, timeZone, expected) => {
  expect(getDateInTimeZone(new Date(instant), timeZone)).toBe(expected);
});

test.each([
  ['2027-01-23', '2027-01-23', '23 Jan 2027'],
  ['2027-01-23', '2027-01-26', '23–26 Jan 2027'],
  ['2027-01-30', '2027-02-02', '30 Jan – 2 Feb 2027'],
  ['2026-01-30', '2027-01-02', '30 Jan 2026 – 2 Jan 2027'],
])('the range from %s to %s is formatted as %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});
