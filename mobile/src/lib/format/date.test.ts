import { formatDateRange, getDateInTimeZone } from './date';

test('00:30 IST on 1 February is in February', () => {
  expect(getDateInTimeZone(new Date('2027-01-31T19:00:00Z'), 'Asia/Kolkata')).toBe('2027-02-01');
});

test.each([
  ['2027-01-23', '2027-01-23', '23 Jan 2027'],
  ['2027-01-23', '2027-01-26', '23–26 Jan 2027'],
  ['2027-01-30', '2027-02-02', '30 Jan – 2 Feb 2027'],
  ['2026-01-30', '2027-01-02', '30 Jan 2026 – 2 Jan 2027'],
])('the range from %s to %s is formatted as %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});
