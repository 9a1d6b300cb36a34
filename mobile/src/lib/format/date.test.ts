import { getDateInTimeZone } from './date';

test('00:30 IST on 1 February is in February', () => {
  expect(getDateInTimeZone(new Date('2027-01-31T19:00:00Z'), 'Asia/Kolkata')).toBe('2027-02-01');
});
