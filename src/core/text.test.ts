import { cleanText, countCodePoints, trimInvisibleCharacters, truncateText } from './text';

describe('cleanText', () => {
  test('trims white space', () => {
    expect(cleanText('\u00A0 Shop\n')).toBe('Shop');
  });

  test.each([
    ['a line feed', '\n'],
    ['a null character', '\0'],
    ['a C1 control character', '\u0085'],
    ['a line separator', '\u2028'],
    ['a right-to-left override', '\u202E'],
    ['a right-to-left isolate', '\u2067'],
  ])('replaces %s with a space', (_description, character) => {
    expect(cleanText(`My${character}Shop`)).toBe('My Shop');
  });

  test.each(['\uD83D', '\uDE00'])('replaces the lone surrogate %j', (surrogate) => {
    expect(cleanText(`a${surrogate}b`)).toBe('a\uFFFDb');
  });

  test.each(['👩\u200D💻', '😀😀', 'می\u200Cخواهم', 'Bücher 書庫'])('keeps %s', (text) => {
    expect(cleanText(text)).toBe(text);
  });
});

test.each([
  ['\u200E\uFEFF a\u200B b\0\n', 'a\u200B b'],
  ['😀', '😀'],
  ['\u200B \u3164', ''],
  ['', ''],
])('trimInvisibleCharacters converts %j to %j', (text, expectedText) => {
  expect(trimInvisibleCharacters(text)).toBe(expectedText);
});

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('a😀')).toBe(2);
});

describe('truncateText', () => {
  test('keeps text that fits', () => {
    expect(truncateText('Shop', 4)).toBe('Shop');
  });

  test('does not split a surrogate pair', () => {
    expect(truncateText('😀😀😀', 2)).toBe('😀😀');
  });

  test('leaves no trailing space', () => {
    expect(truncateText('My Shop', 3)).toBe('My');
  });
});
