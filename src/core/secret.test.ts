import { base32nopad } from '@scure/base';
import fc from 'fast-check';

import { decodeSecret, formatSecret, MAX_INPUT_LENGTH, parseSecret } from './secret';

const SECRET = 'JBSWY3DPEHPK3PXP';

describe('parseSecret', () => {
  test('converts lower case to upper case', () => {
    expect(parseSecret('jbswy3dpehpk3pxp')).toEqual({ ok: true, value: SECRET });
  });

  test.each([
    ['a space', ' '],
    ['a tab', '\t'],
    ['a Windows line break', '\r\n'],
    ['a next-line character', '\u0085'],
    ['a no-break space', '\u00A0'],
    ['an ideographic space', '\u3000'],
    ['a zero-width space', '\u200B'],
    ['a word joiner', '\u2060'],
    ['a byte order mark', '\uFEFF'],
    ['a left-to-right mark', '\u200E'],
    ['a hyphen', '-'],
    ['a soft hyphen', '\u00AD'],
    ['an em dash', '\u2014'],
    ['a minus sign', '\u2212'],
  ])('removes %s', (_description, separator) => {
    expect(parseSecret(`JBSWY3DP${separator}EHPK3PXP`)).toEqual({ ok: true, value: SECRET });
  });

  test('removes trailing padding that is split into groups', () => {
    expect(parseSecret(`${SECRET} AA== ====\n`)).toEqual({ ok: true, value: `${SECRET}AA` });
  });

  test.each(['', ' \n', '====', '--'])('returns missingSecret for %j', (text) => {
    expect(parseSecret(text)).toEqual({ ok: false, error: 'missingSecret' });
  });

  // The upper-case forms of ß, ı and ſ are Base32 letters.
  test.each(['0', '1', '8', '=', '_', 'ß', 'ı', 'ſ', '😀'])(
    'names %s as the invalid character',
    (character) => {
      expect(parseSecret(`JBSWY3DP${character}EHPK3PXP`)).toEqual({
        ok: false,
        error: 'invalidSecret',
        character,
      });
    },
  );

  test('returns secretTooShort for 15 characters', () => {
    expect(parseSecret(SECRET.slice(1))).toEqual({ ok: false, error: 'secretTooShort' });
  });

  test('accepts input of the maximum length', () => {
    expect(parseSecret('A'.repeat(MAX_INPUT_LENGTH)).ok).toBe(true);
  });

  test('returns inputTooLong above the maximum length', () => {
    expect(parseSecret('A'.repeat(MAX_INPUT_LENGTH + 1))).toEqual({
      ok: false,
      error: 'inputTooLong',
    });
  });
});

describe('decodeSecret', () => {
  test('reverses Base32 encoding for any bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 10 }), (bytes) => {
        expect(decodeSecret(base32nopad.encode(bytes))).toEqual(bytes);
      }),
      { seed: 4648 },
    );
  });

  test.each([
    ['7', []],
    ['77', [0xff]],
    ['777', [0xff]],
    ['777777', [0xff, 0xff, 0xff]],
  ])('discards the bits of the suffix %s that do not complete a byte', (suffix, expectedBytes) => {
    expect(Array.from(decodeSecret(SECRET + suffix).slice(10))).toEqual(expectedBytes);
  });
});

test.each([
  [SECRET, 'JBSW Y3DP EHPK 3PXP'],
  [`${SECRET}AB`, 'JBSW Y3DP EHPK 3PXP AB'],
])('formatSecret separates %s into groups of four', (secret, expectedText) => {
  expect(formatSecret(secret)).toBe(expectedText);
});
