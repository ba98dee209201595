import { addDays, getLocalDate, parseCalendarDate } from './calendar';

test.each([
  ['America/Los_Angeles', '2027-05-09'],
  ['Pacific/Auckland', '2027-05-10'],
])('the local date in %s is %s', (timeZone, expectedDate) => {
  expect(getLocalDate(Date.parse('2027-05-10T04:30Z'), timeZone)).toBe(expectedDate);
});

test('adding days crosses a month end and a daylight saving change', () => {
  expect(addDays('2027-03-27', 5)).toBe('2027-04-01');
});

test('a typed date is padded', () => {
  expect(parseCalendarDate('1954-3-3')).toBe('1954-03-03');
});

test.each(['1954-2-30', '54-3-3', '1954-13-1', '--', ''])('"%s" is not a date', text => {
  expect(parseCalendarDate(text)).toBeNull();
});
