import { formatCount, formatDate, formatDaysLeft, formatEntryCount } from './format';

test.each([
  { count: 0, expected: '0 entries' },
  { count: 1, expected: '1 entry' },
  { count: 2, expected: '2 entries' },
])('formatEntryCount returns "$expected"', ({ count, expected }) => {
  expect(formatEntryCount(count)).toBe(expected);
});

test.each([
  { daysLeft: 1, expected: '1 day left' },
  { daysLeft: 30, expected: '30 days left' },
])('formatDaysLeft returns "$expected"', ({ daysLeft, expected }) => {
  expect(formatDaysLeft(daysLeft)).toBe(expected);
});

test('formatCount groups digits as the locale does', () => {
  expect(formatCount(12_040, 'change')).toBe(`${new Intl.NumberFormat().format(12_040)} changes`);
});

test.each([0, 23])('formatDate gives the local date of the local hour %d', (hour) => {
  const localFormat = new Intl.DateTimeFormat(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });

  expect(formatDate(new Date(2026, 2, 2, hour).toISOString())).toBe(
    localFormat.format(new Date(2026, 2, 2, 12)),
  );
});
