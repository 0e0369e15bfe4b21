import { getContrastRatio } from './contrast';

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#000000', 21],
  ['#2453E6', '#2453e6', 1],
  ['#767676', '#FFFFFF', 4.54],
  ['#FF0000', '#FFFFFF', 4],
  ['#00FF00', '#FFFFFF', 1.37],
  ['#0000FF', '#FFFFFF', 8.59],
])('returns the ratio of %s on %s as %d', (foregroundHex, backgroundHex, expectedRatio) => {
  expect(getContrastRatio(foregroundHex, backgroundHex)).toBeCloseTo(expectedRatio, 2);
});

test.each(['#FFF', 'FFFFFF', '#FFFFFF80', 'white'])('rejects the color %s', (color) => {
  expect(() => getContrastRatio(color, '#000000')).toThrow(`received "${color}"`);
});
