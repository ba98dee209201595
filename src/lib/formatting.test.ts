import { formatDateRange, formatFileSize, formatInitials, formatTime } from './formatting';

test("a time is shown in its location's time zone", () => {
  expect(formatTime('2027-05-10T04:30Z', 'Europe/Berlin')).toBe('06:30');
});

test('the hour after midnight is 00', () => {
  expect(formatTime('2027-05-09T22:05Z', 'Europe/Berlin')).toBe('00:05');
});

test.each([
  ['2027-05-12', '2027-05-16', 'en', '12 – 16 May'],
  ['2027-05-12', '2027-05-16', 'de', '12. – 16. Mai'],
  ['2027-05-28', '2027-06-02', 'en', '28 May – 2 June'],
  ['2027-05-12', '2027-05-12', 'en', '12 May'],
])('%s to %s in %s is "%s"', (start, end, language, expectedText) => {
  expect(formatDateRange(start, end, language)).toBe(expectedText);
});

test.each([
  [83_200, 'en', '84 KB'],
  [12_400_000, 'de', '12,4 MB'],
])('%d bytes in %s is "%s"', (sizeBytes, language, expectedText) => {
  expect(formatFileSize(sizeBytes, language)).toBe(expectedText);
});

test('initials come from the first and the last word', () => {
  expect(formatInitials('Ingrid van der Berg')).toBe('IB');
});
