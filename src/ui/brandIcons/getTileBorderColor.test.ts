import { getTileBorderColor } from './getTileBorderColor';

test.each([
  ['#000000', 'dark'],
  ['#232F3E', 'dark'],
  ['#FFFFFF', 'light'],
] as const)('returns a border for %s on the %s surface', (tileColor, colorScheme) => {
  expect(getTileBorderColor(tileColor, colorScheme)).not.toBeNull();
});

test.each([
  ['#000000', 'light'],
  ['#FFFFFF', 'dark'],
  ['#5865F2', 'light'],
  ['#5865F2', 'dark'],
] as const)('returns null for %s on the %s surface', (tileColor, colorScheme) => {
  expect(getTileBorderColor(tileColor, colorScheme)).toBeNull();
});
